import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { t } from '@/i18n';

import { type Fact, renderFacts, renderTypedText } from '../markup/blocks';
import { html, type Html } from '../markup/html';
import type { ReportData } from '../report-data';
import { formatSurveyDates } from '../report-times';

function getProjectFacts({ project, entries, issuedDate }: ReportData): Fact[] {
  const measurements = entries.map(({ measurement }) => measurement);
  const operators = uniq(compact(measurements.map(({ metadata }) => metadata.operator)));
  return compact([
    project.client && { label: t('report.cover.client'), value: renderTypedText(project.client) },
    { label: t('report.cover.measured'), value: formatSurveyDates(measurements) },
    operators.length > 0 && {
      label: t('report.cover.operator'),
      value: renderTypedText(operators.join(', ')),
    },
    { label: t('report.cover.issued'), value: issuedDate },
  ]);
}

/** Identifies the project. A report without a cover starts with it. */
export function renderTitle(report: ReportData): Html {
  const { name, siteText } = report.project;
  return html`<div class="title">
      <p class="kicker">${t('report.title')}</p>
      <h1>${renderTypedText(name)}</h1>
      ${siteText && html`<p class="site">${renderTypedText(siteText)}</p>`}
    </div>
    ${renderFacts(getProjectFacts(report))}`;
}

/** Leaves out the project's notes, which are the technician's own and may be private. */
export function renderCover(report: ReportData): Html {
  return html`<div class="cover">${renderTitle(report)}</div>`;
}
