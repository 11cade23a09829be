import { formatLevel } from '@/core/format/numbers';
import { t } from '@/i18n';
import { getLimitVerdict } from '@/lib/assessment/limit-verdict';

import { renderSection, renderTable } from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderWithSymbols } from '../markup/symbols';
import type { ReportEntry } from '../report-data';

export function renderLimit({ measurement }: ReportEntry): Content {
  const verdict = getLimitVerdict(measurement);
  if (!verdict) return undefined;
  const { results, limitDb } = measurement;
  const { outcome, isExceeded, margin } = verdict;
  const columns = [
    { heading: renderWithSymbols(t('report.limit.measured')), widthPercent: 25 },
    { heading: renderWithSymbols(t('report.limit.limit')), widthPercent: 25 },
    { heading: t('report.limit.margin') },
  ];
  const cells = [
    `${formatLevel(results?.laeq, results?.isLowerBound)} dB`,
    `${formatLevel(limitDb)} dB`,
    html`<strong class="${isExceeded && 'exceeded'}"
      >${t(`report.limit.${outcome}`, { margin })}</strong
    >`,
  ];
  return renderSection(t('report.limit.title'), renderTable(columns, [cells]));
}
