import Crosshair from 'lucide-react-native/icons/crosshair';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/DeviceHeader';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { isInPostCalibrationWindow } from '@/core/calibration/post-calibration';
import { formatLevel } from '@/core/format/numbers';
import { isSameConfiguration } from '@/core/microphones/device-status';
import type { CalibratorReading, Measurement } from '@/core/records';
import { useDeviceStatus } from '@/hooks/useDevices';
import { usePostCalibration } from '@/hooks/usePostCalibration';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { formatRelativeDayTime } from '@/i18n/relative-day';
import { describeOffset } from '@/lib/calibration/calibration-text';
import { describeSerialNumber } from '@/lib/devices/device-text';
import { useDependencies } from '@/providers/DependenciesProvider';

import { DriftRow } from './DriftRow';
import { openCalibration } from './open-calibration';

interface ReadingRowProps {
  stage: 'before' | 'after';
  reading: CalibratorReading;
  timeZone: string;
}

function ReadingRow({ stage, reading, timeZone }: ReadingRowProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  return (
    <ListRow
      icon={Crosshair}
      title={t(`calibration.card.${stage}`)}
      subtitle={t('calibration.card.reading', {
        time: formatRelativeDayTime(reading.at, timeZone, clock.getNow()),
        level: formatLevel(reading.measuredDb),
      })}
      value={describeOffset(reading.offsetDb)}
    />
  );
}

/** Offers the post-calibration, or says why it can no longer be made. */
function CheckRow({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { data: status } = useDeviceStatus(measurement.deviceId);
  const isBlocked = useMeasurementInProgress() !== undefined;
  const isExpired = !isInPostCalibrationWindow(measurement, clock.getNow().getTime());
  const isDeviceChanged =
    status === null || (status && !isSameConfiguration(status.device, measurement.device));

  if (isExpired || isDeviceChanged) {
    return (
      <ListRow
        icon={TriangleAlert}
        tone="warning"
        title={t('calibration.card.notChecked')}
        subtitle={t(`calibration.card.${isExpired ? 'expired' : 'deviceChanged'}`)}
      />
    );
  }
  return (
    <ListRow
      icon={Crosshair}
      tone="accent"
      title={t('calibration.checkTitle')}
      titleColor="accent"
      subtitle={t(isBlocked ? 'calibration.blocked.message' : 'calibration.card.checkHint')}
      isDisabled={isBlocked}
      onPress={() => openCalibration({ measurementId: measurement.id })}
    />
  );
}

/** The microphone of a measurement, its calibrations before and after, and the drift. */
export function CalibrationCard({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { postCalibration, isPending } = usePostCalibration(measurement);
  const { device, calibration, timeZone } = measurement;
  const isTraceable = calibration?.traceable === true;

  return (
    <Section title={t('calibration.title')}>
      <ListGroup>
        <ListRow
          icon={DEVICE_ICONS[device.kind]}
          title={device.label}
          subtitle={device.serialNumber && describeSerialNumber(device)}
        />
        {isTraceable ? (
          <ReadingRow stage="before" reading={calibration} timeZone={timeZone} />
        ) : (
          <ListRow
            icon={TriangleAlert}
            tone="warning"
            title={t(
              calibration ? 'calibration.history.manual' : 'calibration.status.uncalibrated',
            )}
            subtitle={t('calibration.card.indicative')}
            value={calibration && describeOffset(calibration.offsetDb)}
          />
        )}
        {postCalibration && (
          <ReadingRow stage="after" reading={postCalibration.reading} timeZone={timeZone} />
        )}
        {postCalibration && <DriftRow {...postCalibration} />}
        {isTraceable && !postCalibration && !isPending && <CheckRow measurement={measurement} />}
      </ListGroup>
    </Section>
  );
}
