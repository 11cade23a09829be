import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { getLimitExcessDb, getLimitOutcome, type LimitOutcome } from '@/core/assessment';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import type { Tone } from '@/theme';

const OUTCOME_TONES: Record<LimitOutcome, Tone> = {
  exceeded: 'danger',
  exceededAtLeast: 'danger',
  unknown: 'warning',
  equal: 'success',
  met: 'success',
};

/** The margin between LAeq and the limit; renders nothing without either. */
export function LimitPill({ measurement: { results, limitDb } }: { measurement: Measurement }) {
  const { t } = useTranslation();
  if (limitDb === undefined || results?.laeq === undefined) return null;
  const excessDb = getLimitExcessDb(results.laeq, limitDb);
  const outcome = getLimitOutcome(excessDb, results.isLowerBound);
  const label = t(`results.limit.${outcome}`, {
    margin: formatLevel(Math.abs(excessDb)),
    limit: formatLevel(limitDb),
  });
  return <Pill tone={OUTCOME_TONES[outcome]} isUppercase={false} label={label} />;
}
