import {
  getSelectedLevels,
  getSummaryLevels,
  type LabelledLevel,
} from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import { t } from '@/i18n';

import { renderRemark } from '../markup/blocks';
import { html, type Html } from '../markup/html';
import { renderSymbol } from '../markup/symbols';
import type { ReportEntry } from '../report-data';

export function renderSummary({ measurement }: ReportEntry): Html {
  const { results } = measurement;
  const format = (levelDb: number | undefined) => formatLevel(levelDb, results?.isLowerBound);
  const renderTile = ({ subscript, levelDb }: LabelledLevel) =>
    html`<div>${renderSymbol(subscript)} <strong>${format(levelDb)}</strong></div>`;
  const selectedLevels = getSelectedLevels(measurement, results?.selected).map(
    ({ subscript, levelDb }) =>
      html` · ${renderSymbol(subscript)} <strong>${format(levelDb)}</strong>`,
  );
  return html`<section class="unbroken summary">
    <div class="levels">${getSummaryLevels(results).map(renderTile)}</div>
    ${renderRemark([t('report.summary.title'), selectedLevels])}
  </section>`;
}
