import range from 'lodash/range';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormDecimalField, FormTextField, SegmentedControl } from '@/components/ui';
import type { MicrophoneModel } from '@/core/microphones/catalogue';
import {
  type DeviceFormOutput,
  type DeviceFormValues,
  SENSITIVITY_RANGES,
} from '@/lib/devices/device-form';

interface DeviceFieldsProps {
  model: MicrophoneModel;
  control: Control<DeviceFormValues, unknown, DeviceFormOutput>;
  /** Tells a sheet's field from the same field on the screen behind it. */
  serialNumberLabel?: string;
}

/** The serial number, and the sensitivity and channel where model has them. */
export function DeviceFields({ model, control, serialNumberLabel }: DeviceFieldsProps) {
  const { t } = useTranslation();
  const { sensitivityField, channelCount } = model;
  const { field: channelField } = useController({ control, name: 'channelIndex' });
  const channelOptions = range(channelCount).map((index) => ({
    value: index,
    label: t('devices.fields.channelOption', { number: index + 1 }),
  }));

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="serialNumber"
        label={serialNumberLabel ?? t('devices.fields.serialNumber')}
        hint={t('devices.fields.serialNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {sensitivityField && (
        <FormDecimalField
          control={control}
          name={sensitivityField}
          label={t(`devices.fields.${sensitivityField}`)}
          hint={t(`devices.fields.${sensitivityField}Hint`)}
          unit={SENSITIVITY_RANGES[sensitivityField].unit}
          isSigned={SENSITIVITY_RANGES[sensitivityField].min < 0}
        />
      )}
      {channelCount > 1 && (
        <SegmentedControl
          label={t('devices.fields.channel')}
          options={channelOptions}
          value={channelField.value}
          onChange={channelField.onChange}
        />
      )}
    </Column>
  );
}
