import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProjectForm } from '@/components/projects/ProjectForm';
import { QueryScreen } from '@/components/ui';
import { useProject } from '@/hooks/useRecords';

export default function EditProjectRoute() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <QueryScreen
      query={useProject(projectId)}
      title={t('projects.editProject')}
      notFoundTitle={t('common.notFound.project')}
    >
      {(project) => <ProjectForm project={project} />}
    </QueryScreen>
  );
}
