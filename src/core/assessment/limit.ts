import round from 'lodash/round';

import { roundAsPrinted } from '@/core/format/numbers';

/** Returns laeqDb minus limitDb as both are printed, so a verdict never contradicts its figures. */
export function getLimitExcessDb(laeqDb: number, limitDb: number): number {
  return round(roundAsPrinted(laeqDb) - roundAsPrinted(limitDb), 1);
}

export function isLimitExceeded(laeqDb: number | undefined, limitDb: number | undefined): boolean {
  return laeqDb !== undefined && limitDb !== undefined && getLimitExcessDb(laeqDb, limitDb) > 0;
}

export type LimitOutcome = 'exceeded' | 'exceededAtLeast' | 'unknown' | 'equal' | 'met';

/** A lower bound can prove that a limit is exceeded, but not that it is met. */
export function getLimitOutcome(excessDb: number, isLowerBound: boolean): LimitOutcome {
  if (excessDb > 0) return isLowerBound ? 'exceededAtLeast' : 'exceeded';
  if (isLowerBound) return 'unknown';
  return excessDb === 0 ? 'equal' : 'met';
}
