import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ConfirmDialog, goBack } from '@/components/ui';
import type { Project } from '@/core/records';
import { useDeleteProject } from '@/hooks/useProjects';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

interface ProjectMenuProps {
  project: Project;
  measurementCount: number;
}

export function ProjectMenu({ project, measurementCount }: ProjectMenuProps) {
  const { t } = useTranslation();
  const deleteProject = useDeleteProject();
  const isMeasuring = useMeasurementInProgress()?.projectId === project.id;
  const disabledReason = isMeasuring ? t('common.stopMeasurementFirst') : undefined;
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDelete() {
    deleteProject.mutate(project.id);
    setIsConfirming(false);
    goBack();
  }

  return (
    <>
      <ActionMenu
        title={project.name}
        actions={[
          {
            label: t('projects.editProject'),
            icon: Pencil,
            onPress: () => router.navigate(`/projects/${project.id}/edit`),
          },
          {
            label: t('backup.create.action'),
            icon: Archive,
            disabledReason,
            onPress: () => router.navigate(`/projects/${project.id}/backup`),
          },
          {
            label: t('projects.deleteProject.action'),
            icon: Trash,
            isDestructive: true,
            disabledReason,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon={Trash}
        title={t('projects.deleteProject.title', { name: project.name })}
        message={t('projects.deleteProject.message', { count: measurementCount })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={handleDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
