import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { findRangeProblem } from '@/core/levels';
import type { ExcludedRange, Measurement } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { isActionAllowed } from '@/lib/entitlement/limits';
import { UserFacingError } from '@/lib/errors';
import { computeResults } from '@/lib/samples';

export type MeasurementEdits = Pick<
  Measurement,
  'name' | 'metadata' | 'limitDb' | 'excludedRanges'
>;

type SaveDependencies = Pick<Dependencies, 'records' | 'dataFiles' | 'clock'>;

function sortRanges(ranges: readonly ExcludedRange[]): ExcludedRange[] {
  return sortBy(ranges, 'fromS', 'toS');
}

function getRangeBounds({ excludedRanges }: Measurement): number[][] {
  return sortRanges(excludedRanges).map(({ fromS, toS }) => [fromS, toS]);
}

async function applyExclusions(
  dependencies: SaveDependencies,
  measurement: Measurement,
): Promise<Measurement> {
  const { excludedRanges, spanS } = measurement;
  if (!isActionAllowed(await readCurrentTier(dependencies), { type: 'editExclusions' })) {
    throw new UserFacingError(t('edit.ranges.needsPremium'));
  }
  if (excludedRanges.some((range) => findRangeProblem(range, spanS))) {
    throw new UserFacingError(t('edit.ranges.outside'));
  }
  const computed = await computeResults(dependencies, measurement);
  // Ranges can leave part of the span and still cover everything between the pauses.
  if (excludedRanges.length > 0 && computed.results.laeq === undefined) {
    throw new UserFacingError(t('edit.ranges.coversAll'));
  }
  return { ...measurement, ...computed };
}

/** Stores edits in one write. The sample file is read only when an excluded range has changed. */
export function saveMeasurementEdits(
  dependencies: SaveDependencies,
  measurementId: string,
  edits: MeasurementEdits,
): Promise<Measurement> {
  return dependencies.records.measurements.update(measurementId, (stored) => {
    const edited = { ...stored, ...edits, excludedRanges: sortRanges(edits.excludedRanges) };
    const hasSameRanges = isEqual(getRangeBounds(edited), getRangeBounds(stored));
    return hasSameRanges ? edited : applyExclusions(dependencies, edited);
  });
}
