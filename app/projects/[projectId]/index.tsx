import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProjectDetail } from '@/components/projects/ProjectDetail';
import { QueryScreen } from '@/components/ui';
import { useProject } from '@/hooks/useRecords';

export default function ProjectRoute() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <QueryScreen query={useProject(projectId)} notFoundTitle={t('common.notFound.project')}>
      {(project) => <ProjectDetail project={project} />}
    </QueryScreen>
  );
}
