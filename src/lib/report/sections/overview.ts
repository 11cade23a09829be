import uniq from 'lodash/uniq';

import { formatElapsed } from '@/core/format/durations';
import { getSummaryLevels } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import { formatOffset } from '@/core/format/times';
import { t } from '@/i18n';
import { getLimitVerdict } from '@/lib/assessment/limit-verdict';
import { summarizeAssessment } from '@/lib/assessment/source-working';

import {
  type Column,
  isLongTable,
  renderRemark,
  renderSection,
  renderTable,
  renderTypedText,
} from '../markup/blocks';
import { type Content, html, type Html } from '../markup/html';
import { renderSymbol } from '../markup/symbols';
import { getQualifications } from '../qualifications';
import type { ReportData, ReportEntry } from '../report-data';

function getColumns(): Column[] {
  return [
    { heading: '', widthPercent: 3.5 },
    { heading: t('report.overview.measurement') },
    { heading: t('report.overview.start'), widthPercent: 6.5, isNumeric: true },
    { heading: t('report.overview.duration'), widthPercent: 9, isNumeric: true },
    ...getSummaryLevels(undefined).map(({ subscript }) => ({
      heading: renderSymbol(subscript),
      widthPercent: 7,
      isNumeric: true,
    })),
    { heading: t('report.overview.deviceClass'), widthPercent: 6, isNumeric: true },
  ];
}

/** The answers that a reader looks for first: the limit's margin and the rating level. */
function renderFindings({ measurement, sourceAssessment }: ReportEntry): Content {
  const verdict = getLimitVerdict(measurement);
  return [
    verdict &&
      html`<span class="detail ${verdict.isExceeded && 'exceeded'}">${verdict.text}</span>`,
    sourceAssessment &&
      summarizeAssessment(sourceAssessment).map(
        (text) => html`<span class="detail">${text}</span>`,
      ),
  ];
}

function getCells(entry: ReportEntry, showsDay: boolean): Content[] {
  const { measurement } = entry;
  const { results, deviceClass } = measurement;
  const flags = getQualifications(entry).map(
    ({ title, tone }) => html`<span class="detail ${tone !== 'neutral' && 'flag'}">${title}</span>`,
  );
  const day = html`<span class="detail">${formatOffset(measurement, 0, 'dayMonth')}</span>`;
  const [laeq, ...otherLevels] = getSummaryLevels(results).map(({ levelDb }) =>
    formatLevel(levelDb, results?.isLowerBound),
  );
  return [
    html`<span class="muted nowrap">${entry.number}</span>`,
    [renderTypedText(measurement.name), renderFindings(entry), flags],
    [formatOffset(measurement, 0, 'minute'), showsDay && day],
    formatElapsed(measurement.durationS),
    html`<strong>${laeq}</strong>`,
    ...otherLevels,
    deviceClass === 'indicative' ? t('report.overview.indicative') : deviceClass,
  ];
}

/** One row per measurement. */
export function renderOverview({ entries }: ReportData): Html {
  const getDistinctStarts = (style: 'date' | 'utcOffset') =>
    uniq(entries.map(({ measurement }) => formatOffset(measurement, 0, style)));
  const showsDay = getDistinctStarts('date').length > 1;
  const hasLowerBound = entries.some(({ measurement }) => measurement.results?.isLowerBound);
  const rows = entries.map((entry) => getCells(entry, showsDay));
  const remark = renderRemark([
    t('report.overview.remark', { zones: getDistinctStarts('utcOffset').join(', ') }),
    hasLowerBound && ` ${t('report.overview.lowerBound')}`,
  ]);
  const body = [renderTable(getColumns(), rows), remark];
  return renderSection(t('report.overview.title'), body, isLongTable(rows.length));
}
