import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from '@/i18n';
import { UserFacingError } from '@/lib/errors';
import { deleteAllData } from '@/lib/storage/deletion';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useRecorder } from './useRecorder';

/** usedBytes counts samples, photos, logos and cached exports, which dwarf the records. */
export function useStorageUsage() {
  const { dataFiles, cacheFiles } = useDependencies();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => ({
      usedBytes: dataFiles.getSizeBytes('') + cacheFiles.getSizeBytes(''),
      freeBytes: dataFiles.getFreeBytes(),
    }),
    gcTime: 0,
    meta: { recordTypes: ['project', 'pendingDeletion'] },
  });
}

/** Deletes the stored data and the copies of it in memory. */
export function useDeleteAllData() {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const recorder = useRecorder();
  return useMutation({
    mutationFn: () =>
      deleteAllData(dependencies).catch((error: unknown) => {
        throw new UserFacingError(t('settings.deleteAll.failed'), { cause: error });
      }),
    // A deletion that fails can still have removed some records.
    async onSettled() {
      recorder.clearEndedMeasurement();
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
    },
  });
}
