import compact from 'lodash/compact';

import { MIN_CORRECTABLE_DIFFERENCE_DB } from '@/core/assessment';
import type { LevelSubscript } from '@/core/format/level-symbols';
import {
  formatAgainstTolerance,
  formatLevel,
  formatLevelDifference,
  NO_DATA_TEXT,
} from '@/core/format/numbers';
import { t } from '@/i18n';
import {
  getQualifications,
  type Qualification,
  type QualifiedMeasurement,
} from '@/lib/report/qualifications';

import type { AssessedSource, SourceAssessmentResult } from './source-assessment';

export type WorkingPart = string | { exponent: string };

export interface WorkingStep {
  key: keyof ReturnType<typeof formatAssessmentValues>;
  label: string;
  /** The symbol that follows label. */
  subscript?: LevelSubscript;
  working: WorkingPart[];
  /** In dB. */
  value: string;
  isResult?: boolean;
}

/** Returns each step's value as printed, with ≥ on an overloaded level and ≤ on an upper bound. */
export function formatAssessmentValues(assessment: AssessedSource) {
  const { differenceDb, specificDb, ratingDb, excessDb } = assessment.working;
  const { totalDb, residualDb, isTotalLowerBound, hasUpperBound, residual } = assessment;
  const bound = hasUpperBound ? '≤' : '';
  return {
    total: formatLevel(totalDb, isTotalLowerBound),
    residual: formatLevel(residualDb, residual.results?.isLowerBound),
    difference: formatAgainstTolerance(differenceDb, MIN_CORRECTABLE_DIFFERENCE_DB),
    specific: bound + formatLevel(specificDb),
    character: formatLevelDifference(assessment.characterCorrectionDb ?? 0),
    rating: bound + formatLevel(ratingDb),
    background: formatLevel(residual.results?.l90, residual.results?.isLowerBound),
    excess: excessDb === undefined ? NO_DATA_TEXT : bound + formatLevelDifference(excessDb),
  };
}

export function getWorkingSteps(assessment: AssessedSource): WorkingStep[] {
  const values = formatAssessmentValues(assessment);
  const [total, residual, background] = [
    assessment.totalDb,
    assessment.residualDb,
    assessment.residual.results?.l90,
  ].map((levelDb) => formatLevel(levelDb));
  const { specificDb, ratingDb, isUpperBound } = assessment.working;
  const correctionDb = assessment.characterCorrectionDb ?? 0;
  const correction = `${correctionDb < 0 ? '−' : '+'} ${formatLevel(Math.abs(correctionDb))}`;
  const correctionOrigin = correctionDb === 0 ? 'noCorrection' : 'characterEntered';
  const uncorrected = t(
    `assessment.source.${assessment.hasUpperBound ? 'bounded' : 'uncorrected'}`,
  );
  const subtraction = [
    '10 lg(10',
    { exponent: `${total}/10` },
    ' − 10',
    { exponent: `${residual}/10` },
    ')',
  ];
  const steps: Omit<WorkingStep, 'label' | 'value'>[] = [
    { key: 'total', subscript: 'Aeq', working: [t('assessment.source.thisMeasurement')] },
    { key: 'residual', subscript: 'Aeq', working: [assessment.residual.name] },
    { key: 'difference', working: [`${total} − ${residual}`] },
    { key: 'specific', working: isUpperBound ? [uncorrected] : subtraction },
    { key: 'character', working: [t(`assessment.source.${correctionOrigin}`)] },
    { key: 'rating', working: [`${formatLevel(specificDb)} ${correction}`], isResult: true },
    { key: 'background', subscript: '90', working: [t('assessment.source.backgroundSource')] },
    { key: 'excess', working: [`${formatLevel(ratingDb)} − ${background}`], isResult: true },
  ];
  return steps.map((step) => ({
    ...step,
    label: t(`assessment.source.steps.${step.key}`),
    value: values[step.key],
  }));
}

export function getAssessmentWarnings(assessment: AssessedSource): Qualification[] {
  return compact<Qualification>([
    assessment.isIndicative && {
      tone: 'warning',
      title: t('assessment.source.indicative'),
      detail: t('assessment.source.indicativeDetail'),
    },
    assessment.isOverloaded && {
      tone: 'danger',
      title: t('assessment.source.overloaded'),
      detail: t('assessment.source.overloadedDetail'),
    },
  ]);
}

/** Returns periodText followed by what qualifies the residual. */
export function describeResidual(residual: QualifiedMeasurement, periodText: string): string {
  const titles = getQualifications(residual).map(({ title }) => title);
  return [periodText, ...titles].join(' · ');
}

/** Returns the outcome as a few short phrases. */
export function summarizeAssessment(assessment: SourceAssessmentResult): string[] {
  if (assessment.status !== 'assessed') {
    return [t(`assessment.source.summaryProblems.${assessment.status}`)];
  }
  const { rating, excess } = formatAssessmentValues(assessment);
  return compact([
    t('assessment.source.summaryRating', { rating }),
    t('assessment.source.summaryExcess', { excess }),
    assessment.isIndicative && t('levels.deviceClass.indicative'),
    assessment.isOverloaded && t('assessment.source.summaryUnreliable'),
  ]);
}
