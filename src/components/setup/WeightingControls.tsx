import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import {
  type FreqWeighting,
  freqWeightingSchema,
  type TimeWeighting,
  timeWeightingSchema,
} from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';

interface WeightingControlProps<Weighting> {
  value: Weighting;
  onChange(value: Weighting): void;
}

/** Opens Subscription for a weighting that the tier does not include. */
export function FreqWeightingControl({ value, onChange }: WeightingControlProps<FreqWeighting>) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  return (
    <SegmentedControl
      label={t('setup.freqWeighting')}
      options={freqWeightingSchema.options.map((freqWeighting) => ({
        value: freqWeighting,
        label: freqWeighting,
        isLocked: !isAllowed({ type: 'useWeighting', freqWeighting }),
      }))}
      value={value}
      onChange={(freqWeighting) =>
        runGated({ type: 'useWeighting', freqWeighting }, () => onChange(freqWeighting))
      }
    />
  );
}

export function TimeWeightingControl({ value, onChange }: WeightingControlProps<TimeWeighting>) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('setup.timeWeighting')}
      options={timeWeightingSchema.options.map((timeWeighting) => ({
        value: timeWeighting,
        label: t(`levels.timeWeighting.${timeWeighting}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
