import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { isCalibratable, isSameConfiguration } from '@/core/microphones/device-status';
import type { Calibration } from '@/core/records';
import { useDeviceStatus } from '@/hooks/useDevices';
import { useSettings } from '@/hooks/useSettings';

import { CalibratorScreen } from './CalibratorScreen';
import { ManualOffsetScreen } from './ManualOffsetScreen';

interface DeviceCalibrationProps {
  deviceId: string;
  checkedCalibration?: Calibration;
}

/** Calibrates one saved device, and stays with it when it is unplugged. */
export function DeviceCalibration({ deviceId, checkedCalibration }: DeviceCalibrationProps) {
  const { t } = useTranslation();
  const statusQuery = useDeviceStatus(deviceId);
  const settingsQuery = useSettings();
  const title = t('calibration.title');

  return (
    <QueryScreen query={statusQuery} title={title} notFoundTitle={t('devices.detail.notFound')}>
      {(status) => (
        <QueryScreen query={settingsQuery} title={title}>
          {(settings) =>
            isCalibratable(status.device) ? (
              <CalibratorScreen
                status={status}
                settings={settings}
                checkedCalibration={
                  checkedCalibration?.traceable &&
                  isSameConfiguration(checkedCalibration.device, status.device)
                    ? checkedCalibration
                    : undefined
                }
              />
            ) : (
              <ManualOffsetScreen status={status} settings={settings} />
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
