import { PERIOD_NAMES, type PeriodLevels, type PeriodName } from '@/core/assessment';
import { formatDuration } from '@/core/format/durations';
import { formatCoverage, formatLevel } from '@/core/format/numbers';
import { t } from '@/i18n';

const MIN_PERIOD_SPAN_S = 3600;

export interface PeriodRow {
  subscript: PeriodName | 'den';
  name: string;
  level: string;
  /** Absent for Lden, like coverage. */
  evaluated?: string;
  coverage?: string;
  /** The penalties of Lden. */
  remark?: string;
}

/** Returns false for a measurement too short to describe a period of the day. */
export function hasPeriodLevels(spanS: number): boolean {
  return spanS >= MIN_PERIOD_SPAN_S;
}

/** Returns a row for each measured period, then Lden when all three were measured. */
export function formatPeriodRows(periods: PeriodLevels): PeriodRow[] {
  const measuredNames = PERIOD_NAMES.filter((name) => periods[name].evaluatedS > 0);
  const rows = measuredNames.map<PeriodRow>((name) => ({
    subscript: name,
    name: t(`assessment.periods.names.${name}`),
    level: formatLevel(periods[name].laeq, periods[name].isLowerBound),
    evaluated: formatDuration(periods[name].evaluatedS),
    coverage: formatCoverage(periods[name].coverage),
  }));
  if (periods.lden === undefined) return rows;
  const isLowerBound = PERIOD_NAMES.some((name) => periods[name].isLowerBound);
  const level = formatLevel(periods.lden, isLowerBound);
  const remark = t('assessment.periods.penalties');
  return [...rows, { subscript: 'den', name: t('assessment.periods.names.den'), level, remark }];
}
