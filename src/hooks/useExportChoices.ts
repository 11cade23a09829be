import { useQuery } from '@tanstack/react-query';

import { loadExportChoices } from '@/lib/export/export-choices';
import { useDependencies } from '@/providers/DependenciesProvider';

/** data is null when the project does not exist. */
export function useExportChoices(projectId: string) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['exportChoices', projectId],
    queryFn: () => loadExportChoices(dependencies, projectId),
    // The tier also changes with time, which no write announces.
    gcTime: 0,
    meta: {
      recordTypes: ['project', 'measurement', 'template', 'calibration', 'settings', 'entitlement'],
    },
  });
}
