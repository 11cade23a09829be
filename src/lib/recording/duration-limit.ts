import type { Measurement } from '@/core/records';
import { FREE_MAX_DURATION_S, isActionAllowed } from '@/lib/entitlement/limits';

/** Returns the durationS at which a measurement stops itself; undefined when it never does. */
export function getDurationLimitS({
  plannedDurationS,
  tierAtStart,
}: Pick<Measurement, 'plannedDurationS' | 'tierAtStart'>): number | undefined {
  const durationS = plannedDurationS ?? Infinity;
  return isActionAllowed(tierAtStart, { type: 'measureFor', durationS })
    ? plannedDurationS
    : FREE_MAX_DURATION_S;
}
