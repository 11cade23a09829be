import chunk from 'lodash/chunk';

import type { Interval, PeriodLevels } from '@/core/assessment';
import { formatDuration } from '@/core/format/durations';
import { t } from '@/i18n';
import {
  compareWithLimit,
  formatIntervalRow,
  INTERVAL_COLUMNS,
} from '@/lib/assessment/interval-table';
import { formatPeriodRows } from '@/lib/assessment/period-table';

import { type Column, renderScope, renderSection, renderTable } from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderSymbol } from '../markup/symbols';
import type { ReportEntry, ReportIntervals } from '../report-data';

// A longer table is printed in parts, two to a page, because WebKit does not repeat its headings.
const MAX_SINGLE_TABLE_ROW_COUNT = 26;
const ROWS_PER_PART = 20;

function createNumericColumn(heading: Content): Column {
  return { heading, widthPercent: 12, isNumeric: true };
}

function getIntervalCells(interval: Interval, { measurement }: ReportEntry): Content[] {
  const { date, time, levels, coverage, isExceeded } = formatIntervalRow(interval, measurement);
  const [laeq, ...otherLevels] = levels;
  return [
    date,
    time,
    isExceeded && html`<strong class="exceeded">${t('assessment.intervals.exceeded')}</strong>`,
    html`<strong class="${isExceeded && 'exceeded'}">${laeq}</strong>`,
    ...otherLevels,
    coverage,
  ];
}

function renderIntervalTable({ rows, lengthMin }: ReportIntervals, entry: ReportEntry) {
  const columns = [
    { heading: t('report.intervals.date'), widthPercent: 9 },
    { heading: t('assessment.intervals.time') },
    { heading: '', widthPercent: 12 },
    ...INTERVAL_COLUMNS.map(({ subscript }) => createNumericColumn(renderSymbol(subscript))),
    createNumericColumn(t('assessment.intervals.coverage')),
  ];
  const { limitDb } = entry.measurement;
  const title = [
    t('report.intervals.title', { length: formatDuration(lengthMin * 60) }),
    limitDb !== undefined && renderScope(compareWithLimit(rows, limitDb).text),
  ];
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
    createNumericColumn(t('assessment.intervals.coverage')),
  ];
  const rows = formatPeriodRows(periods).map((row) => [
    renderSymbol(row.subscript),
    [row.name, row.remark].filter(Boolean).join(' · '),
    html`<strong>${row.level}</strong>`,
    row.evaluated,
    row.coverage,
  ]);
  return renderSection(`${t('assessment.periods.title')}, dB`, renderTable(columns, rows));
}

export function renderIntervals(entry: ReportEntry): Content {
  const { intervals } = entry;
  if (!intervals?.rows.length) return undefined;
  return [
    intervals.periods && renderPeriodTable(intervals.periods),
    renderIntervalTable(intervals, entry),
  ];
}
