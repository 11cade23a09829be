import { t } from '@/i18n';
import {
  describeResidual,
  getAssessmentWarnings,
  getWorkingSteps,
  type WorkingPart,
} from '@/lib/assessment/source-working';

import {
  renderNotice,
  renderRemark,
  renderSection,
  renderTable,
  renderTypedText,
} from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderSymbol } from '../markup/symbols';
import type { QualifiedMeasurement } from '../qualifications';
import type { ReportEntry } from '../report-data';
import { formatMeasurementPeriod } from '../report-times';

/** The residual need not be in the report, so its row identifies and qualifies it. */
function renderResidual(residual: QualifiedMeasurement): Content {
  const name = renderTypedText(residual.measurement.name);
  const detail = describeResidual(residual, formatMeasurementPeriod(residual.measurement));
  return html`${name}<span class="detail">${detail}</span>`;
}

function renderWorkingPart(part: WorkingPart): Content {
  return typeof part === 'string' ? part : html`<sup>${part.exponent}</sup>`;
}

export function renderSourceAssessment(entry: ReportEntry): Content {
  const { sourceAssessment: assessment } = entry;
  if (!assessment) return undefined;
  const title = t('assessment.source.title');
  if (assessment.status !== 'assessed') {
    const problem = t(`assessment.source.${assessment.status}`);
    return renderSection(title, renderNotice('warning', problem));
  }
  const columns = [
    { heading: t('report.source.step'), widthPercent: 28 },
    { heading: t('assessment.source.working') },
    { heading: t('levels.decibelSymbol'), widthPercent: 10, isNumeric: true },
  ];
  const residual = {
    measurement: assessment.residual,
    postCalibration: entry.residualPostCalibration,
  };
  const rows = getWorkingSteps(assessment).map((step) => [
    step.subscript ? html`${step.label}, ${renderSymbol(step.subscript)}` : step.label,
    step.key === 'residual' ? renderResidual(residual) : step.working.map(renderWorkingPart),
    step.isResult ? html`<strong>${step.value}</strong>` : step.value,
  ]);
  return renderSection(title, [
    renderTable(columns, rows),
    renderRemark(t('assessment.source.rounding')),
    getAssessmentWarnings(assessment).map((warning) =>
      renderNotice(warning.tone, warning.title, warning.detail),
    ),
  ]);
}
