import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BuiltInDeviceScreen } from '@/components/devices/BuiltInDeviceScreen';
import { ExternalDeviceScreen } from '@/components/devices/ExternalDeviceScreen';
import { QueryScreen } from '@/components/ui';
import { useDeviceStatus } from '@/hooks/useDevices';

export default function DeviceRoute() {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();

  return (
    <QueryScreen
      query={useDeviceStatus(deviceId)}
      title={t('devices.detail.title')}
      notFoundTitle={t('devices.detail.notFound')}
    >
      {(status) =>
        status.device.kind === 'builtin' ? (
          <BuiltInDeviceScreen status={status} />
        ) : (
          <ExternalDeviceScreen key={deviceId} status={status} />
        )
      }
    </QueryScreen>
  );
}
