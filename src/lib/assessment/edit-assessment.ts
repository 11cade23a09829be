import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { isInProgress, type Measurement } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { createOptionalDecimalSchema } from '@/lib/forms/field-schemas';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';

type EditDependencies = Pick<Dependencies, 'records'>;

export const correctionFormSchema = z.object({
  characterCorrectionDb: createOptionalDecimalSchema({ min: 0, max: 20, unit: 'dB' }),
});

function isResidualCandidate(candidate: Measurement, measurement: Measurement): boolean {
  return (
    candidate.id !== measurement.id &&
    candidate.projectId === measurement.projectId &&
    !isInProgress(candidate) &&
    candidate.results?.laeq !== undefined
  );
}

/** Returns the measurements that can be the residual of measurement, nearest in time first. */
export async function listResidualCandidates(
  { records }: EditDependencies,
  measurement: Measurement,
): Promise<Measurement[]> {
  const list = await listProjectMeasurements(records, measurement.projectId);
  return sortBy(
    list.records.filter((candidate) => isResidualCandidate(candidate, measurement)),
    ({ startedAt }) => Math.abs(Date.parse(startedAt) - Date.parse(measurement.startedAt)),
  );
}

/** Keeps the character correction, which describes the source and not the residual. */
export async function saveResidual(
  { records }: EditDependencies,
  measurementId: string,
  residualMeasurementId: string,
): Promise<void> {
  const residual = await records.measurements.get(residualMeasurementId);
  await records.measurements.update(measurementId, (stored) => {
    if (!isResidualCandidate(residual, stored)) {
      throw new UserFacingError(t('assessment.residual.invalid'));
    }
    return { ...stored, sourceAssessment: { ...stored.sourceAssessment, residualMeasurementId } };
  });
}

export async function saveCharacterCorrection(
  { records }: EditDependencies,
  measurementId: string,
  characterCorrectionDb: number | undefined,
): Promise<void> {
  await records.measurements.update(measurementId, (stored) => ({
    ...stored,
    sourceAssessment: stored.sourceAssessment && {
      ...stored.sourceAssessment,
      characterCorrectionDb,
    },
  }));
}

export async function removeSourceAssessment(
  { records }: EditDependencies,
  measurementId: string,
): Promise<void> {
  await records.measurements.update(measurementId, (stored) => ({
    ...stored,
    sourceAssessment: undefined,
  }));
}
