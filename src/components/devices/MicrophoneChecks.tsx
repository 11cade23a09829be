import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { openCalibration } from '@/components/calibration/open-calibration';
import { DeviceClassBadge } from '@/components/levels';
import { Button, Divider, ListRow } from '@/components/ui';
import { type DeviceStatus, isCalibratable } from '@/core/microphones/device-status';
import type { MicrophoneConnection } from '@/hooks/useConnectedMicrophone';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { summarizeCalibration } from '@/lib/calibration/calibration-text';
import { appendSerialNumber, describeConnection } from '@/lib/devices/device-text';
import { useDependencies } from '@/providers/DependenciesProvider';

import { UnitChoiceRows } from './UnitChoiceRows';

const SUMMARY_ICONS = {
  neutral: Info,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

function InputRow({ connection }: { connection: MicrophoneConnection }) {
  const { t } = useTranslation();
  const { query, units, microphone } = connection;

  if (units.length > 1) return <UnitChoiceRows connection={connection} />;
  if (microphone) {
    return (
      <ListRow
        icon={Check}
        tone="success"
        title={microphone.device.label}
        subtitle={appendSerialNumber(
          describeConnection(microphone.device, true),
          microphone.device,
        )}
        trailing={<DeviceClassBadge deviceClass={microphone.deviceClass} />}
      />
    );
  }
  if (query.isPending) return <ListRow icon={Mic} title={t('devices.detecting')} />;
  return (
    <ListRow
      icon={CircleAlert}
      tone="danger"
      title={t(query.isError ? 'devices.detectionFailed' : 'devices.noInput.title')}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}

function CalibrationRow({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const isBlocked = useMeasurementInProgress() !== undefined;
  const { device } = status;
  const { tone, title, message } = summarizeCalibration(
    status,
    region.getTimeZone(),
    clock.getNow(),
  );

  return (
    <ListRow
      icon={SUMMARY_ICONS[tone]}
      tone={tone}
      title={title}
      subtitle={message}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t(isCalibratable(device) ? 'calibration.calibrate' : 'calibration.enterOffset')}
          isDisabled={isBlocked}
          onPress={() => openCalibration({ deviceId: device.id })}
        />
      }
    />
  );
}

/** Setup's microphone and calibration rows. Goes in a ListGroup. */
export function MicrophoneChecks({ connection }: { connection: MicrophoneConnection }) {
  return (
    <>
      <InputRow connection={connection} />
      {connection.microphone && (
        <>
          <Divider />
          <CalibrationRow status={connection.microphone} />
        </>
      )}
    </>
  );
}
