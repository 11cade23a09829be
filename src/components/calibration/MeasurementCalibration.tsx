import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useMeasurement } from '@/hooks/useRecords';

import { DeviceCalibration } from './DeviceCalibration';
import { UnitConfirmation } from './UnitConfirmation';

/** Checks the device and calibration that a measurement used. */
export function MeasurementCalibration({ measurementId }: { measurementId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useMeasurement(measurementId)}
      title={t('calibration.checkTitle')}
      notFoundTitle={t('common.notFound.measurement')}
    >
      {({ device, calibration }) => (
        <UnitConfirmation device={device}>
          <DeviceCalibration deviceId={device.id} checkedCalibration={calibration} />
        </UnitConfirmation>
      )}
    </QueryScreen>
  );
}
