import { t } from '@/i18n';

import { renderFacts, renderRemark, renderSection } from '../markup/blocks';
import { html, type Html } from '../markup/html';
import { renderWithSymbols } from '../markup/symbols';

/** Closes a report that has a cover: the definitions, and lines to sign on. */
export function renderMethod(): Html {
  const definitions = Object.values(t('report.method.definitions', { returnObjects: true })).map(
    ({ term, text }) => ({ label: renderWithSymbols(term), value: renderWithSymbols(text) }),
  );
  return renderSection(t('report.method.title'), [
    renderFacts(definitions, 1),
    renderRemark(t('report.method.remark')),
    html`<div class="signature">
      <span>${t('report.method.name')}</span>
      <span>${t('report.method.signature')}</span>
      <span>${t('report.method.date')}</span>
    </div>`,
  ]);
}
