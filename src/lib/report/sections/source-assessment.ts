import { formatLevel, formatLevelDifference, NO_DATA_TEXT } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';
import type { SourceAssessmentResult } from '@/lib/assessment/source-assessment';

import {
  renderNotice,
  renderRemark,
  renderSection,
  renderTable,
  renderTypedText,
} from '../markup/blocks';
import { type Content, html } from '../markup/html';
import { renderWithSymbols } from '../markup/symbols';
import { getQualifications, type QualifiedMeasurement } from '../qualifications';
import type { ReportEntry } from '../report-data';
import { formatMeasurementPeriod } from '../report-times';

type Assessment = Extract<SourceAssessmentResult, { status: 'assessed' }>;

/** The residual need not be in the report, so its row identifies and qualifies it. */
function renderResidual(residual: QualifiedMeasurement): Content {
  const { measurement } = residual;
  const titles = getQualifications(residual).map(({ title }) => title);
  const details = [formatMeasurementPeriod(measurement), ...titles].join(' · ');
  return html`${renderTypedText(measurement.name)}<span class="detail">${details}</span>`;
}

function getWorkingRows(measurement: Measurement, assessment: Assessment, residualCell: Content) {
  const { differenceDb, specificDb, isUpperBound, ratingDb, excessDb } = assessment.working;
  const correctionDb = measurement.sourceAssessment?.characterCorrectionDb ?? 0;
  const bound = isUpperBound ? '≤' : '';
  const total = formatLevel(assessment.totalDb);
  const residual = formatLevel(assessment.residualDb);
  const specific = formatLevel(specificDb);
  const rating = formatLevel(ratingDb);
  const background = formatLevel(assessment.residual.results?.l90);
  const excess = excessDb === undefined ? NO_DATA_TEXT : bound + formatLevelDifference(excessDb);
  const subtraction = html`10 lg(10<sup>${total}/10</sup> − 10<sup>${residual}/10</sup>)`;
  const ratingSum = `${specific} ${correctionDb < 0 ? '−' : '+'} ${formatLevel(Math.abs(correctionDb))}`;
  const steps = [
    ['total', t('report.source.thisMeasurement'), total],
    ['residual', residualCell, residual],
    ['difference', `${total} − ${residual}`, formatLevel(differenceDb)],
    ['specific', isUpperBound ? t('report.source.uncorrected') : subtraction, bound + specific],
    ['character', t('report.source.characterEntered'), formatLevelDifference(correctionDb)],
    ['rating', ratingSum, html`<strong>${bound + rating}</strong>`],
    ['background', t('report.source.backgroundSource'), background],
    ['excess', `${rating} − ${background}`, html`<strong>${excess}</strong>`],
  ] as const;
  return steps.map(([step, working, value]) => [
    renderWithSymbols(t(`report.source.${step}`)),
    working,
    value,
  ]);
}

export function renderSourceAssessment(entry: ReportEntry): Content {
  const { measurement, sourceAssessment: assessment } = entry;
  if (!assessment) return undefined;
  const title = t('report.source.title');
  if (assessment.status !== 'assessed') {
    return renderSection(title, renderNotice('warning', t(`report.source.${assessment.status}`)));
  }
  const columns = [
    { heading: t('report.source.step'), widthPercent: 28 },
    { heading: t('report.source.working') },
    { heading: t('report.source.value'), widthPercent: 10, isNumeric: true },
  ];
  const residualCell = renderResidual({
    measurement: assessment.residual,
    postCalibration: entry.residualPostCalibration,
  });
  return renderSection(title, [
    renderTable(columns, getWorkingRows(measurement, assessment, residualCell)),
    renderRemark(t('report.source.rounding')),
    assessment.isIndicative &&
      renderNotice('warning', t('report.source.indicative'), t('report.source.indicativeDetail')),
    assessment.isOverloaded &&
      renderNotice('danger', t('report.source.overloaded'), t('report.source.overloadedDetail')),
  ]);
}
