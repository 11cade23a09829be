import { useMutation, useQuery } from '@tanstack/react-query';

import { listProjectSummaries } from '@/lib/projects/project-summaries';
import { createProject, type ProjectDetails, updateProject } from '@/lib/projects/save-project';
import { deleteProject } from '@/lib/storage/deletion';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useProjectSummaries() {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['projectSummaries'],
    queryFn: () => listProjectSummaries(dependencies),
    meta: { recordTypes: ['project', 'measurement'], isPersisted: true },
  });
}

/** Updates the project with projectId, or creates a project when projectId is undefined. */
export function useSaveProject(projectId: string | undefined) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (details: ProjectDetails) =>
      projectId
        ? updateProject(dependencies, projectId, details)
        : createProject(dependencies, details),
  });
}

export function useDeleteProject() {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (projectId: string) => deleteProject(dependencies, projectId) });
}
