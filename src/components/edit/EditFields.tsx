import noop from 'lodash/noop';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, EqualRow, FormDecimalField, FormTextField, ListRow, Section } from '@/components/ui';
import type { UnitSystem } from '@/core/records';
import { getUnitSymbol } from '@/core/units';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import type { EditFormValues } from '@/lib/measurements/edit-form';
import { QUANTITY_FIELDS, type QuantityFieldName } from '@/lib/measurements/quantity-fields';
import type { MeasurementEdits } from '@/lib/measurements/save-edits';

const LIMIT_ACTION = { type: 'editAssessment' } as const;

interface FieldsProps {
  control: Control<EditFormValues, unknown, MeasurementEdits>;
}

export function DetailFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const limitText = useWatch({ control, name: 'limitDb' });
  return (
    <Section title={t('edit.details')}>
      <Card>
        <FormTextField control={control} name="name" label={t('edit.fields.name')} />
        <FormTextField
          control={control}
          name="operator"
          label={t('edit.fields.operator')}
          autoCapitalize="words"
        />
        {isAllowed(LIMIT_ACTION) ? (
          <FormDecimalField
            control={control}
            name="limitDb"
            label={t('edit.fields.limitDb')}
            hint={t('edit.limitHint')}
            unit={t('levels.decibelSymbol')}
          />
        ) : (
          <ListRow
            title={t('edit.fields.limitDb')}
            subtitle={t('edit.limitHint')}
            value={limitText && `${limitText} ${t('levels.decibelSymbol')}`}
            isLocked
            onPress={() => runGated(LIMIT_ACTION, noop)}
          />
        )}
      </Card>
    </Section>
  );
}

export function ConditionFields({ control, units }: FieldsProps & { units: UnitSystem }) {
  const { t } = useTranslation();

  function renderQuantityField(name: QuantityFieldName) {
    const { quantity, minSi } = QUANTITY_FIELDS[name];
    return (
      <FormDecimalField
        control={control}
        name={name}
        label={t(`edit.fields.${name}`)}
        unit={getUnitSymbol(quantity, units)}
        isSigned={minSi < 0}
      />
    );
  }

  return (
    <Section title={t('edit.conditions')} footnote={t('edit.heightHint')}>
      <Card>
        <FormTextField control={control} name="weather" label={t('edit.fields.weather')} />
        <EqualRow>
          {renderQuantityField('windSpeedMps')}
          {renderQuantityField('temperatureC')}
        </EqualRow>
        <EqualRow>
          {renderQuantityField('heightM')}
          {renderQuantityField('distanceM')}
        </EqualRow>
        <FormTextField
          control={control}
          name="freeText"
          label={t('edit.fields.freeText')}
          multiline
        />
      </Card>
    </Section>
  );
}
