import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitChoiceRows } from '@/components/devices/UnitChoiceRows';
import { ListGroup, NavBar, Notice, Screen } from '@/components/ui';
import type { DeviceSnapshot } from '@/core/records';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';
import { describeUnit } from '@/lib/devices/device-text';

interface UnitConfirmationProps {
  device: DeviceSnapshot;
  children: ReactNode;
}

/** Withholds children while the connected input could be another unit of device's model. */
export function UnitConfirmation({ device, children }: UnitConfirmationProps) {
  const { t } = useTranslation();
  const connection = useConnectedMicrophone();
  const { units, microphone } = connection;
  const isInputConnected = units.some((unit) => unit.device.id === device.id);
  if (!isInputConnected || microphone?.device.id === device.id) return children;

  return (
    <Screen header={<NavBar title={t('calibration.checkTitle')} />}>
      <ListGroup>
        <UnitChoiceRows connection={connection} />
      </ListGroup>
      {microphone && (
        <Notice message={t('calibration.otherUnit', { name: describeUnit(device) })} />
      )}
    </Screen>
  );
}
