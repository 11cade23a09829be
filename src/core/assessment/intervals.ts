import type { SampleSource, TimeRange } from '@/core/levels';
import { evaluateMinutes } from '@/core/levels/evaluate-minutes';
import { toTimeRange } from '@/core/levels/excluded-ranges';
import { LevelAccumulator } from '@/core/levels/level-accumulator';
import { getMinuteBlocks, getMinuteCount, MINUTE_MS } from '@/core/levels/minute-grid';
import type { Steps } from '@/core/levels/steps';
import type { Measurement, Results } from '@/core/records';

import { createLocalMinuteLookup } from './local-minutes';

export const INTERVAL_LENGTHS_MIN = [1, 5, 15, 60] as const;
export type IntervalLengthMin = (typeof INTERVAL_LENGTHS_MIN)[number];

/** fromS and toS bound the part of the interval that lies inside the measurement. */
export interface Interval
  extends
    TimeRange,
    Pick<Results, 'laeq' | 'lmax' | 'l10' | 'l90' | 'evaluatedS' | 'isLowerBound'> {
  /** The interval's bounds on the clock, in epoch milliseconds. */
  startMs: number;
  endMs: number;
  /** evaluatedS as a fraction of the whole interval. */
  coverage: number;
}

/** Returns every interval of the site's clock that the measurement touches, in order. */
export function* evaluateIntervals(
  source: SampleSource,
  summaryFile: ArrayBuffer,
  { excludedRanges, timeZone }: Pick<Measurement, 'excludedRanges' | 'timeZone'>,
  lengthMin: IntervalLengthMin,
): Steps<Interval[]> {
  const { grid, recordCount } = source;
  const lastMinute = getMinuteCount(grid, recordCount) - 1;
  const getLocalMinute = createLocalMinuteLookup(grid, timeZone);
  const isIntervalStart = (minuteIndex: number) => getLocalMinute(minuteIndex) % lengthMin === 0;
  const accumulator = new LevelAccumulator(source.freqWeighting);
  const intervals: Interval[] = [];
  let startMinute = -(getLocalMinute(0) % lengthMin);

  function closeInterval(endMinute: number): void {
    const { laeq, lmax, evaluatedS, isLowerBound } = accumulator.getLevels();
    const { l10, l90 } = accumulator.getPercentiles();
    const { fromIndex } = getMinuteBlocks(grid, startMinute);
    const { toIndex } = getMinuteBlocks(grid, endMinute - 1, recordCount);
    const { fromS, toS } = toTimeRange({ fromIndex, toIndex });
    intervals.push({
      startMs: grid.firstMinuteMs + startMinute * MINUTE_MS,
      endMs: grid.firstMinuteMs + endMinute * MINUTE_MS,
      fromS,
      toS,
      laeq,
      lmax,
      l10,
      l90,
      evaluatedS,
      coverage: evaluatedS / ((endMinute - startMinute) * 60),
      isLowerBound,
    });
    accumulator.clear();
    startMinute = endMinute;
  }

  yield* evaluateMinutes(source, summaryFile, excludedRanges, (summary, minuteIndex) => {
    accumulator.add(summary);
    let endMinute = minuteIndex + 1;
    while (minuteIndex === lastMinute && !isIntervalStart(endMinute)) endMinute++;
    if (isIntervalStart(endMinute)) closeInterval(endMinute);
  });
  return intervals;
}
