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
  const unit = html`<span class="unit">${t('levels.decibelSymbol')}</span>`;
  const renderTile = ({ subscript, levelDb }: LabelledLevel) =>
    html`<div>${renderSymbol(subscript)} <strong>${format(levelDb)}</strong> ${unit}</div>`;
  const selectedLevels = getSelectedLevels(measurement, results?.selected).map(
    ({ subscript, levelDb }, index) =>
      html`${index > 0 && ' · '}${renderSymbol(subscript)}
        <strong>${format(levelDb)}</strong> ${unit}`,
  );
  return html`<section class="unbroken summary">
    <div class="levels">${getSummaryLevels(results).map(renderTile)}</div>
    ${selectedLevels.length > 0 && renderRemark(selectedLevels)}
  </section>`;
}
