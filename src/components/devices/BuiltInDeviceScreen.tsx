import { useTranslation } from 'react-i18next';

import { CalibrationHistory } from '@/components/calibration/CalibrationHistory';
import { openCalibration } from '@/components/calibration/open-calibration';
import { Button, NavBar, Notice, Screen } from '@/components/ui';
import type { DeviceStatus } from '@/core/microphones/device-status';

import { DeviceSummaryCard } from './DeviceSummaryCard';

export function BuiltInDeviceScreen({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const deviceId = status.device.id;
  return (
    <Screen
      header={<NavBar title={t('devices.detail.title')} />}
      footer={
        <Button
          label={t('calibration.enterOffset')}
          onPress={() => openCalibration({ deviceId })}
        />
      }
    >
      <DeviceSummaryCard status={status} />
      <Notice tone="neutral" message={t('calibration.manual.builtinMessage')} />
      <CalibrationHistory deviceId={deviceId} />
    </Screen>
  );
}
