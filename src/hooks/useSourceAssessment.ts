import { useMutation, useQuery } from '@tanstack/react-query';

import {
  listResidualCandidates,
  removeSourceAssessment,
  saveCharacterCorrection,
  saveResidual,
} from '@/lib/assessment/edit-assessment';
import { loadSourceAssessment } from '@/lib/assessment/source-assessment';
import { useDependencies } from '@/providers/DependenciesProvider';

/** Follows edits of either measurement. data is null when the measurement does not exist. */
export function useSourceAssessment(measurementId: string) {
  const dependencies = useDependencies();
  const { records } = dependencies;
  return useQuery({
    queryKey: ['sourceAssessment', measurementId],
    async queryFn() {
      const measurement = await records.measurements.find(measurementId);
      if (!measurement) return null;
      return {
        assessment: await loadSourceAssessment(records, measurement),
        candidates: await listResidualCandidates(dependencies, measurement),
      };
    },
    meta: { recordTypes: ['measurement'] },
  });
}

export function useSaveResidual(measurementId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (residualId: string) => saveResidual(dependencies, measurementId, residualId),
  });
}

export function useSaveCharacterCorrection(measurementId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (correctionDb: number | undefined) =>
      saveCharacterCorrection(dependencies, measurementId, correctionDb),
  });
}

export function useRemoveSourceAssessment(measurementId: string) {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => removeSourceAssessment(dependencies, measurementId) });
}
