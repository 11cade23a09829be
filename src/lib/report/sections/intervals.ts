import chunk from 'lodash/chunk';

import { type Interval, isLimitExceeded, PERIOD_NAMES, type PeriodLevels } from '@/core/assessment';
import { formatDuration } from '@/core/format/durations';
import { formatCoverage, formatLevel } from '@/core/format/numbers';
import { formatTime } from '@/core/format/times';
import { t } from '@/i18n';

import { type Column, renderSection, renderTable } from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderSymbol } from '../markup/symbols';
import type { ReportEntry, ReportIntervals } from '../report-data';

// A longer table is printed in parts, two to a page, because WebKit does not repeat its headings.
const MAX_SINGLE_TABLE_ROW_COUNT = 26;
const ROWS_PER_PART = 20;

function createNumericColumn(heading: Content): Column {
  return { heading, widthPercent: 12, isNumeric: true };
}

function getIntervalCells(interval: Interval, { measurement, limitDb }: ReportEntry): Content[] {
  const { startMs, endMs, laeq, lmax, l10, l90, isLowerBound } = interval;
  const { timeZone } = measurement;
  const formatMinute = (instantMs: number) => formatTime(instantMs, timeZone, 'minute');
  const isExceeded = isLimitExceeded(laeq, limitDb);
  // The offset tells the two hours apart when the clocks go back.
  const offset = formatTime(startMs, timeZone, 'utcOffset');
  const isOffsetChanged = offset !== formatTime(measurement.startedAt, timeZone, 'utcOffset');
  return [
    formatTime(startMs, timeZone, 'dayMonth'),
    `${formatMinute(startMs)}–${formatMinute(endMs)}${isOffsetChanged ? ` (${offset})` : ''}`,
    isExceeded && html`<strong class="exceeded">${t('report.intervals.exceeded')}</strong>`,
    html`<strong class="${isExceeded && 'exceeded'}">${formatLevel(laeq, isLowerBound)}</strong>`,
    ...[lmax, l10, l90].map((levelDb) => formatLevel(levelDb, isLowerBound)),
    formatCoverage(interval.coverage),
  ];
}

function renderIntervalTable({ rows, lengthMin }: ReportIntervals, entry: ReportEntry) {
  const columns = [
    { heading: t('report.intervals.date'), widthPercent: 9 },
    { heading: t('report.intervals.time') },
    { heading: '', widthPercent: 12 },
    ...['Aeq', 'AFmax', '10', '90'].map(renderSymbol).map(createNumericColumn),
    createNumericColumn(t('report.intervals.coverage')),
  ];
  const title = t('report.intervals.title', { length: formatDuration(lengthMin * 60) });
  const cells = rows.map((interval) => getIntervalCells(interval, entry));
  const parts = cells.length > MAX_SINGLE_TABLE_ROW_COUNT ? chunk(cells, ROWS_PER_PART) : [cells];
  const [firstTable, ...otherTables] = parts.map(
    (part) => html`<div class="dense unbroken">${renderTable(columns, part)}</div>`,
  );
  return [renderSection(title, firstTable), otherTables];
}

function renderPeriodTable(periods: PeriodLevels): Content {
  const columns = [
    { heading: '', widthPercent: 9 },
    { heading: t('report.intervals.period') },
    createNumericColumn(t('report.intervals.level')),
    { heading: t('report.intervals.evaluated'), widthPercent: 24, isNumeric: true },
    createNumericColumn(t('report.intervals.coverage')),
  ];
  const measuredPeriods = PERIOD_NAMES.filter((period) => periods[period].evaluatedS > 0);
  const rows: Content[][] = measuredPeriods.map((period) => {
    const { laeq, isLowerBound, evaluatedS, coverage } = periods[period];
    return [
      renderSymbol(period),
      t(`report.intervals.periods.${period}`),
      html`<strong>${formatLevel(laeq, isLowerBound)}</strong>`,
      formatDuration(evaluatedS),
      formatCoverage(coverage),
    ];
  });
  if (periods.lden !== undefined) {
    const isLowerBound = PERIOD_NAMES.some((period) => periods[period].isLowerBound);
    const level = html`<strong>${formatLevel(periods.lden, isLowerBound)}</strong>`;
    rows.push([renderSymbol('den'), t('report.intervals.periods.den'), level, '', '']);
  }
  return renderSection(t('report.intervals.periodsTitle'), renderTable(columns, rows));
}

export function renderIntervals(entry: ReportEntry): Content {
  const { intervals } = entry;
  if (!intervals?.rows.length) return undefined;
  return [
    intervals.periods && renderPeriodTable(intervals.periods),
    renderIntervalTable(intervals, entry),
  ];
}
