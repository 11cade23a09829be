import { useQuery } from '@tanstack/react-query';

import { listMediaItems } from '@/lib/media/media-items';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';
import { useDependencies } from '@/providers/DependenciesProvider';

/** data is null when the project does not exist. */
export function useProject(projectId: string) {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['project', projectId],
    queryFn: async () => (await records.projects.find(projectId)) ?? null,
    meta: { recordTypes: ['project'] },
  });
}

/** data is null when the measurement does not exist. */
export function useMeasurement(measurementId: string) {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['measurement', measurementId],
    queryFn: async () => (await records.measurements.find(measurementId)) ?? null,
    meta: { recordTypes: ['measurement'] },
  });
}

export function useProjectMeasurements(projectId: string) {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['projectMeasurements', projectId],
    queryFn: () => listProjectMeasurements(records, projectId),
    meta: { recordTypes: ['measurement'] },
  });
}

/** The measurement's photos, notes and markers in timeline order. */
export function useMediaItems(measurementId: string) {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['mediaItems', measurementId],
    queryFn: () => listMediaItems({ records }, measurementId),
    meta: { recordTypes: ['mediaItem'] },
  });
}

export function useCalibrations() {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['calibrations'],
    queryFn: () => records.calibrations.list(),
    meta: { recordTypes: ['calibration'] },
  });
}
