import { useMutation } from '@tanstack/react-query';

import { deleteMeasurement } from '@/lib/storage/deletion';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useDeleteMeasurement() {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (measurementId: string) => deleteMeasurement(dependencies, measurementId),
  });
}
