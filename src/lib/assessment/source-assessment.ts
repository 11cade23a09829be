import { assessSource } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import type { RecordStore } from '@/lib/storage/record-store';

export type SourceAssessmentResult =
  | { status: 'residualMissing' }
  | { status: 'noData'; residual: Measurement }
  | {
      status: 'assessed';
      residual: Measurement;
      totalDb: number;
      residualDb: number;
      working: ReturnType<typeof assessSource>;
      isIndicative: boolean;
      /** True when either level is a lower bound. */
      isOverloaded: boolean;
    };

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
  const pair = [measurement, residual];
  return {
    status: 'assessed',
    residual,
    totalDb,
    residualDb,
    working: assessSource({ totalDb, residualDb, residualL90Db, characterCorrectionDb }),
    isIndicative: pair.some(({ deviceClass }) => deviceClass === 'indicative'),
    isOverloaded: pair.some(({ results }) => results?.isLowerBound),
  };
}
