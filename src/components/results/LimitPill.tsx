import { Pill } from '@/components/ui';
import type { LimitOutcome } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { getLimitVerdict } from '@/lib/assessment/limit-verdict';
import type { Tone } from '@/theme';

const OUTCOME_TONES: Record<LimitOutcome, Tone> = {
  exceeded: 'danger',
  exceededAtLeast: 'danger',
  unknown: 'warning',
  equal: 'success',
  met: 'success',
};

/** The margin between LAeq and the limit; renders nothing without either. */
export function LimitPill({ measurement }: { measurement: Measurement }) {
  const verdict = getLimitVerdict(measurement);
  if (!verdict) return null;
  return <Pill tone={OUTCOME_TONES[verdict.outcome]} isUppercase={false} label={verdict.text} />;
}
