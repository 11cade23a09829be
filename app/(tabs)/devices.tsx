import { useTranslation } from 'react-i18next';

import { CalibrationHistory } from '@/components/calibration/CalibrationHistory';
import { ConnectedDeviceCard } from '@/components/devices/ConnectedDeviceCard';
import { InputPrompt } from '@/components/devices/InputPrompt';
import { OtherMicrophones } from '@/components/devices/OtherMicrophones';
import { TabHeader } from '@/components/navigation/TabHeader';
import { QueryState, Screen, Section, SplitView } from '@/components/ui';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';
import { useIsWide } from '@/hooks/useIsWide';

export default function DevicesRoute() {
  const { t } = useTranslation();
  const connection = useConnectedMicrophone();
  const { microphone } = connection;
  const isWide = useIsWide();
  const currentInput = (
    <>
      <InputPrompt connection={connection} />
      {microphone && <ConnectedDeviceCard status={microphone} />}
    </>
  );

  return (
    <Screen width="wide" header={<TabHeader title={t('common.tabs.devices')} />}>
      <QueryState query={connection.query}>
        {(units) => (
          <SplitView
            start={
              isWide ? (
                <Section title={t('devices.currentInput')}>{currentInput}</Section>
              ) : (
                currentInput
              )
            }
            end={
              <>
                {microphone && <CalibrationHistory deviceId={microphone.device.id} />}
                <OtherMicrophones hiddenDeviceIds={units.map(({ device }) => device.id)} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
