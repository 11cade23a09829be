import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceClassBadge } from '@/components/levels';
import { ChoiceRow, Column, Divider, ListRow } from '@/components/ui';
import type { MicrophoneConnection } from '@/hooks/useConnectedMicrophone';
import { describeSerialNumber } from '@/lib/devices/device-text';

/** Asks which of the saved units of the connected model is plugged in. Goes in a ListGroup. */
export function UnitChoiceRows({ connection }: { connection: MicrophoneConnection }) {
  const { t } = useTranslation();
  const { units, microphone, selectUnit } = connection;
  const title = t('devices.unitChoice.title');

  return (
    <Column role="radiogroup" aria-label={title}>
      <ListRow
        icon={CircleQuestionMark}
        tone={microphone ? 'neutral' : 'warning'}
        title={title}
        subtitle={t('devices.unitChoice.message')}
      />
      {units.map(({ device, deviceClass }) => (
        <Fragment key={device.id}>
          <Divider />
          <ChoiceRow
            role="radio"
            title={describeSerialNumber(device)}
            subtitle={device.label}
            isChecked={device.id === microphone?.device.id}
            aria-valuetext={t(`levels.deviceClass.${deviceClass}`)}
            trailing={<DeviceClassBadge deviceClass={deviceClass} />}
            onPress={() => selectUnit(device.id)}
          />
        </Fragment>
      ))}
    </Column>
  );
}
