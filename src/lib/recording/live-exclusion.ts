import isEqual from 'lodash/isEqual';

import { type ExcludedRange, isInProgress, type Measurement } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';

import { addResults } from './end-measurement';

export const LIVE_EXCLUSION_S = 10;
// RunningLevels revises the last two minutes only, and the undo needs part of that.
const MAX_PAUSE_LENGTH_S = 90;

type Storage = Pick<Dependencies, 'records' | 'dataFiles' | 'clock'>;

/** Returns true when a live exclusion would leave something to evaluate. */
export function canExcludeRecent(durationS: number, pauseLengthS: number): boolean {
  return durationS > LIVE_EXCLUSION_S && pauseLengthS <= MAX_PAUSE_LENGTH_S;
}

export function createRecentRange(toS: number): ExcludedRange {
  return { fromS: toS - LIVE_EXCLUSION_S, toS, reason: t('live.exclusion.reason') };
}

/** Adds or removes range, and recomputes the results when the measurement has ended meanwhile. */
export function saveRangeChange(
  storage: Storage,
  measurementId: string,
  range: ExcludedRange,
  isExcluded: boolean,
): Promise<Measurement> {
  return storage.records.measurements.update(measurementId, (stored) => {
    const otherRanges = stored.excludedRanges.filter((other) => !isEqual(other, range));
    const excludedRanges = isExcluded ? [...otherRanges, range] : otherRanges;
    const measurement = { ...stored, excludedRanges };
    return isInProgress(measurement) ? measurement : addResults(storage, measurement);
  });
}
