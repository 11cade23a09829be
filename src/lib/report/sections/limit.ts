import { getLimitExcessDb, getLimitOutcome } from '@/core/assessment';
import { formatLevel } from '@/core/format/numbers';
import { t } from '@/i18n';

import { renderSection, renderTable } from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderWithSymbols } from '../markup/symbols';
import type { ReportEntry } from '../report-data';

function describeMargin(excessDb: number, isLowerBound: boolean): string {
  const margin = formatLevel(Math.abs(excessDb));
  return t(`report.limit.${getLimitOutcome(excessDb, isLowerBound)}`, { margin });
}

export function renderLimit({ measurement: { results, limitDb } }: ReportEntry): Content {
  if (limitDb === undefined || results?.laeq === undefined) return undefined;
  const { laeq, isLowerBound } = results;
  const excessDb = getLimitExcessDb(laeq, limitDb);
  const columns = [
    { heading: renderWithSymbols(t('report.limit.measured')), widthPercent: 25 },
    { heading: renderWithSymbols(t('report.limit.limit')), widthPercent: 25 },
    { heading: t('report.limit.margin') },
  ];
  const cells = [
    `${formatLevel(laeq, isLowerBound)} dB`,
    `${formatLevel(limitDb)} dB`,
    html`<strong class="${excessDb > 0 && 'exceeded'}"
      >${describeMargin(excessDb, isLowerBound)}</strong
    >`,
  ];
  return renderSection(t('report.limit.title'), renderTable(columns, [cells]));
}
