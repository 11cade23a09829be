import {
  type Interval,
  INTERVAL_LENGTHS_MIN,
  type IntervalLengthMin,
  isLimitExceeded,
} from '@/core/assessment';
import { formatCoverage, formatLevel } from '@/core/format/numbers';
import { formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';

const MAX_DEFAULT_INTERVAL_COUNT = 24;

/** The level columns of the interval table on screen, in the report and in the CSV file. */
export const INTERVAL_COLUMNS = [
  { subscript: 'Aeq', field: 'laeq' },
  { subscript: 'AFmax', field: 'lmax' },
  { subscript: '10', field: 'l10' },
  { subscript: '90', field: 'l90' },
] as const;

export interface IntervalRow {
  date: string;
  time: string;
  /** One for each of INTERVAL_COLUMNS. */
  levels: string[];
  coverage: string;
  isExceeded: boolean;
}

export interface LimitComparison {
  /** 'unknown' when no interval exceeds the limit but one is only a lower bound. */
  outcome: 'exceeded' | 'unknown' | 'met';
  exceededIntervals: Interval[];
  text: string;
}

/** Returns the shortest length from minLengthMin that keeps the table within one page. */
export function chooseIntervalLength(spanS: number, minLengthMin = 1): IntervalLengthMin {
  const isSuitable = (lengthMin: number) =>
    lengthMin >= minLengthMin && spanS / 60 / lengthMin <= MAX_DEFAULT_INTERVAL_COUNT;
  return INTERVAL_LENGTHS_MIN.find(isSuitable) ?? 60;
}

/** Returns true when spanS covers at least two intervals of lengthMin. */
export function hasSeveralIntervals(spanS: number, lengthMin = 1): boolean {
  return spanS >= 2 * lengthMin * 60;
}

export function formatIntervalRow(
  interval: Interval,
  { startedAt, timeZone, limitDb }: Pick<Measurement, 'startedAt' | 'timeZone' | 'limitDb'>,
): IntervalRow {
  const { startMs, endMs, isLowerBound } = interval;
  const range = [startMs, endMs].map((instantMs) => formatTime(instantMs, timeZone, 'minute'));
  // The offset tells the two hours apart when the clocks go back.
  const offset = formatTime(startMs, timeZone, 'utcOffset');
  const isOffsetChanged = offset !== formatTime(startedAt, timeZone, 'utcOffset');
  return {
    date: formatTime(startMs, timeZone, 'dayMonth'),
    time: range.join('–') + (isOffsetChanged ? ` (${offset})` : ''),
    levels: INTERVAL_COLUMNS.map(({ field }) => formatLevel(interval[field], isLowerBound)),
    coverage: formatCoverage(interval.coverage),
    isExceeded: isLimitExceeded(interval.laeq, limitDb),
  };
}

export function compareWithLimit(intervals: readonly Interval[], limitDb: number): LimitComparison {
  const exceededIntervals = intervals.filter(({ laeq }) => isLimitExceeded(laeq, limitDb));
  const limit = formatLevel(limitDb);
  if (exceededIntervals.length > 0) {
    const counts = { exceededCount: exceededIntervals.length, count: intervals.length };
    const text = t('assessment.intervals.exceededCount', { ...counts, limit });
    return { outcome: 'exceeded', exceededIntervals, text };
  }
  const isUnproven = intervals.some(({ isLowerBound }) => isLowerBound);
  return {
    outcome: isUnproven ? 'unknown' : 'met',
    exceededIntervals,
    text: t(`assessment.intervals.${isUnproven ? 'limitUnproven' : 'noneExceeded'}`, { limit }),
  };
}
