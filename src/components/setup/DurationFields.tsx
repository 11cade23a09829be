import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EqualRow, FormDecimalField, SegmentedControl, type SegmentOption } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { getDurationLimitS } from '@/lib/recording/duration-limit';
import {
  DURATION_PRESETS_S,
  DURATION_UNITS,
  type DurationValues,
} from '@/lib/recording/setup-form';

import type { SetupFieldsProps } from './setup-control';

export function DurationFields({ control }: SetupFieldsProps) {
  const { t } = useTranslation();
  const { tier, isAllowed, runGated } = usePremiumGate();
  const { field: choice } = useController({ control, name: 'duration.choice' });
  const { field: unit } = useController({
    control,
    name: 'duration.customUnit',
    rules: { deps: 'duration.customLength' },
  });
  const tierLimitS = getDurationLimitS({ tierAtStart: tier });

  const options: SegmentOption<DurationValues['choice']>[] = [
    { value: 'open', label: t('setup.duration.open') },
    ...DURATION_PRESETS_S.map((durationS) => ({
      value: durationS,
      label: formatDuration(durationS),
      isLocked: !isAllowed({ type: 'measureFor', durationS }),
    })),
    { value: 'custom', label: t('setup.duration.custom') },
  ];

  function getHint(): string | undefined {
    if (typeof choice.value === 'number') return undefined;
    if (tierLimitS)
      return t('setup.duration.limitedHint', { duration: formatDuration(tierLimitS) });
    return choice.value === 'open' ? t('setup.duration.openHint') : undefined;
  }

  function handleChange(value: DurationValues['choice']): void {
    const durationS = typeof value === 'number' ? value : 0;
    runGated({ type: 'measureFor', durationS }, () => choice.onChange(value));
  }

  return (
    <>
      <SegmentedControl
        label={t('setup.duration.label')}
        hint={getHint()}
        options={options}
        value={choice.value}
        onChange={handleChange}
      />
      {choice.value === 'custom' && (
        <EqualRow gap="sm">
          <FormDecimalField
            control={control}
            name="duration.customLength"
            label={t('setup.duration.length')}
            unit={unit.value}
          />
          <SegmentedControl
            label={t('setup.duration.unit')}
            options={DURATION_UNITS.map((value) => ({ value, label: value }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </EqualRow>
      )}
    </>
  );
}
