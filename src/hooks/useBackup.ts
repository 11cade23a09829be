import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Project } from '@/core/records';
import { readProjectContents } from '@/lib/backup/project-contents';
import {
  closeBackup,
  openBackup,
  type OpenedBackup,
  restoreBackup,
} from '@/lib/backup/restore-backup';
import { shareBackup } from '@/lib/backup/share-backup';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useCancellableTask } from './useCancellableTask';

/** data is null when the project does not exist. */
export function useProjectContents(projectId: string) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['projectContents', projectId],
    queryFn: async () =>
      (await dependencies.records.projects.find(projectId))
        ? readProjectContents(dependencies, projectId)
        : null,
    gcTime: 0,
    meta: { recordTypes: ['project', 'measurement', 'mediaItem', 'calibration'] },
  });
}

export function useShareBackup(projectId: string) {
  const dependencies = useDependencies();
  const task = useCancellableTask();
  const startBackup = () => task.start((options) => shareBackup(dependencies, projectId, options));
  return { task, startBackup };
}

export function useRestoreBackup(onRestored: (project: Project) => void) {
  const dependencies = useDependencies();
  const openTask = useCancellableTask();
  const restoreTask = useCancellableTask();
  const [backup, setBackup] = useState<OpenedBackup>();
  useEffect(() => () => closeBackup(dependencies), [dependencies]);

  function chooseFile(): void {
    restoreTask.cancel();
    openTask.start(async () => {
      // Mail and cloud apps give zip files several types, so any file can be picked.
      const document = await dependencies.documentPicker.pickDocument(['*/*']);
      if (!document) return;
      setBackup(undefined);
      setBackup(await openBackup(dependencies, document.uri));
    });
  }

  function startRestore(opened: OpenedBackup): void {
    restoreTask.start(async (options) => {
      onRestored(await restoreBackup(dependencies, opened, options));
    });
  }

  return { backup, openTask, restoreTask, chooseFile, startRestore };
}
