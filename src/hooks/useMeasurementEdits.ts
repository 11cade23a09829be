import { useMutation, useQuery } from '@tanstack/react-query';

import type { SampleSource } from '@/core/levels';
import type { Measurement } from '@/core/records';
import { fillCondition } from '@/lib/export/fill-condition';
import type { TextConditionName } from '@/lib/measurements/edit-form';
import { type MeasurementEdits, saveMeasurementEdits } from '@/lib/measurements/save-edits';
import { createLaeqPreview } from '@/lib/samples';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useSaveMeasurementEdits(measurementId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (edits: MeasurementEdits) =>
      saveMeasurementEdits(dependencies, measurementId, edits),
  });
}

export function useFillCondition(measurements: readonly Measurement[], name: TextConditionName) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (text: string) => fillCondition(dependencies, measurements, name, text),
  });
}

/** data gives the LAeq for any excluded ranges, synchronously. */
export function useLaeqPreview(measurementId: string, source: SampleSource) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['laeqPreview', measurementId, source.recordCount],
    queryFn: () => createLaeqPreview(dependencies, source),
    gcTime: 0,
  });
}
