import { useMutation, useQuery } from '@tanstack/react-query';

import type { Settings } from '@/core/records';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useSettings() {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => records.settings.get(),
    meta: { recordTypes: ['settings'] },
  });
}

export function useUpdateSettings() {
  const { records } = useDependencies();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      records.settings.update((stored) => ({ ...stored, ...changes })),
  });
}
