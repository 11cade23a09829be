import { exceedsTolerance } from '@/core/format/numbers';
import { toEnergy } from '@/core/levels';

/** ISO 1996-2:2017: at this difference or less, the residual sound cannot be subtracted. */
export const MIN_CORRECTABLE_DIFFERENCE_DB = 3;

export interface SourceAssessmentInput {
  /** LAeq with the source on. */
  totalDb: number;
  /** LAeq with the source off. */
  residualDb: number;
  residualL90Db?: number;
  characterCorrectionDb?: number;
}

export interface SourceAssessment {
  /** totalDb minus residualDb. */
  differenceDb: number;
  /** The level of the source alone. */
  specificDb: number;
  /** True when specificDb is the uncorrected total, which makes the later values upper bounds. */
  isUpperBound: boolean;
  /** specificDb plus the character correction. */
  ratingDb: number;
  /** ratingDb minus residualL90Db. */
  excessDb: number | undefined;
}

export function assessSource({
  totalDb,
  residualDb,
  residualL90Db,
  characterCorrectionDb = 0,
}: SourceAssessmentInput): SourceAssessment {
  const differenceDb = totalDb - residualDb;
  const isUpperBound =
    differenceDb < 0 || !exceedsTolerance(differenceDb, MIN_CORRECTABLE_DIFFERENCE_DB);
  const specificDb = isUpperBound
    ? totalDb
    : 10 * Math.log10(toEnergy(totalDb) - toEnergy(residualDb));
  const ratingDb = specificDb + characterCorrectionDb;
  const excessDb = residualL90Db === undefined ? undefined : ratingDb - residualL90Db;
  return { differenceDb, specificDb, isUpperBound, ratingDb, excessDb };
}
