import { useMutation, useQuery } from '@tanstack/react-query';

import type { SampleSource } from '@/core/levels';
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

/** data gives the LAeq for any excluded ranges, synchronously. */
export function useLaeqPreview(measurementId: string, source: SampleSource) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['laeqPreview', measurementId, source.recordCount],
    queryFn: () => createLaeqPreview(dependencies, source),
    gcTime: 0,
  });
}
