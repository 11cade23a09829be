import { useTranslation } from 'react-i18next';

import { CalibrationHistory } from '@/components/calibration/CalibrationHistory';
import { ConnectedDeviceCard } from '@/components/devices/ConnectedDeviceCard';
import { NoInputState } from '@/components/devices/NoInputState';
import { OtherMicrophones } from '@/components/devices/OtherMicrophones';
import { UnitChoiceRows } from '@/components/devices/UnitChoiceRows';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ListGroup, QueryState, Screen, SplitView } from '@/components/ui';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';

export default function DevicesRoute() {
  const { t } = useTranslation();
  const connection = useConnectedMicrophone();
  const { microphone } = connection;

  return (
    <Screen width="wide" header={<TabHeader title={t('common.tabs.devices')} />}>
      <QueryState query={connection.query}>
        {(units) => (
          <SplitView
            start={
              <>
                {units.length === 0 && <NoInputState />}
                {units.length > 1 && (
                  <ListGroup>
                    <UnitChoiceRows connection={connection} />
                  </ListGroup>
                )}
                {microphone && <ConnectedDeviceCard status={microphone} />}
              </>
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
