import { useTranslation } from 'react-i18next';

import { Column, EqualRow, FormDecimalField, FormTextField } from '@/components/ui';
import type { CalibratorFormControl } from '@/hooks/useCalibratorForm';

interface ToneFieldsProps {
  control: CalibratorFormControl;
  isEditable: boolean;
  onChange(): void;
}

export function ToneFields({ control, isEditable, onChange }: ToneFieldsProps) {
  const { t } = useTranslation();
  const sharedProps = { control, editable: isEditable, onChangeText: onChange };
  return (
    <EqualRow>
      <FormDecimalField
        {...sharedProps}
        name="nominalDb"
        label={t('calibration.fields.nominalLevel')}
        unit={t('levels.decibelSymbol')}
      />
      <FormDecimalField
        {...sharedProps}
        name="frequencyHz"
        label={t('calibration.fields.frequency')}
        unit="Hz"
      />
    </EqualRow>
  );
}

export function CalibratorIdentityFields({ control }: { control: CalibratorFormControl }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="calibratorModel"
        label={t('calibration.fields.calibratorModel')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="calibratorSerialNumber"
        label={t('calibration.fields.calibratorSerialNumber')}
        hint={t('calibration.fields.calibratorHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Column>
  );
}
