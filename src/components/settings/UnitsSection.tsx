import { useTranslation } from 'react-i18next';

import { Card, Section, SegmentedControl } from '@/components/ui';
import { type UnitSystem, unitSystemSchema } from '@/core/records';
import { getUnitSymbol } from '@/core/units';
import { useUpdateSettings } from '@/hooks/useSettings';

export function UnitsSection({ units }: { units: UnitSystem }) {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  const hint = t('settings.units.hint', {
    speed: getUnitSymbol('speed', units),
    temperature: getUnitSymbol('temperature', units),
    length: getUnitSymbol('length', units),
  });

  return (
    <Section title={t('settings.units.title')}>
      <Card>
        <SegmentedControl
          label={t('settings.units.title')}
          isLabelHidden
          hint={hint}
          options={unitSystemSchema.options.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
          }))}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
      </Card>
    </Section>
  );
}
