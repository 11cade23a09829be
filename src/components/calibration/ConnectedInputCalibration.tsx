import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InputPrompt } from '@/components/devices/InputPrompt';
import { NavBar, QueryState, Screen } from '@/components/ui';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';

import { DeviceCalibration } from './DeviceCalibration';

/** Calibrates the first device that is found connected. */
export function ConnectedInputCalibration() {
  const { t } = useTranslation();
  const connection = useConnectedMicrophone();
  const [deviceId, setDeviceId] = useState<string>();
  if (!deviceId && connection.microphone && connection.query.isFetchedAfterMount) {
    setDeviceId(connection.microphone.device.id);
  }

  if (deviceId) return <DeviceCalibration deviceId={deviceId} />;
  return (
    <Screen header={<NavBar title={t('calibration.title')} />}>
      <QueryState query={connection.query}>
        {() => <InputPrompt connection={connection} />}
      </QueryState>
    </Screen>
  );
}
