import { assessSource, type SourceAssessment } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import type { RecordStore } from '@/lib/storage/record-store';

export interface AssessedSource {
  status: 'assessed';
  residual: Measurement;
  totalDb: number;
  residualDb: number;
  characterCorrectionDb: number | undefined;
  working: SourceAssessment;
  isIndicative: boolean;
  isTotalLowerBound: boolean;
  /** False for an uncorrected total that overloaded, which sets no upper bound. */
  hasUpperBound: boolean;
  /** True when either level is a lower bound. */
  isOverloaded: boolean;
}

export type SourceAssessmentResult =
  { status: 'residualMissing' } | { status: 'noData'; residual: Measurement } | AssessedSource;

/** Assesses measurement against its residual as stored now; undefined when none is chosen. */
export async function loadSourceAssessment(
  records: RecordStore,
  measurement: Measurement,
): Promise<SourceAssessmentResult | undefined> {
  if (!measurement.sourceAssessment) return undefined;
  const { residualMeasurementId, characterCorrectionDb } = measurement.sourceAssessment;
  const [residual] = (await records.measurements.list([residualMeasurementId])).records;
  if (!residual) return { status: 'residualMissing' };

  const totalDb = measurement.results?.laeq;
  const residualDb = residual.results?.laeq;
  if (totalDb === undefined || residualDb === undefined) return { status: 'noData', residual };

  const residualL90Db = residual.results?.l90;
  const working = assessSource({ totalDb, residualDb, residualL90Db, characterCorrectionDb });
  const isTotalLowerBound = measurement.results?.isLowerBound === true;
  const pair = [measurement, residual];
  return {
    status: 'assessed',
    residual,
    totalDb,
    residualDb,
    characterCorrectionDb,
    working,
    isIndicative: pair.some(({ deviceClass }) => deviceClass === 'indicative'),
    isTotalLowerBound,
    hasUpperBound: working.isUpperBound && !isTotalLowerBound,
    isOverloaded: pair.some(({ results }) => results?.isLowerBound),
  };
}
