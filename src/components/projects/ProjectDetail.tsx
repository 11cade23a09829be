import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, NavBar, QueryState, Screen } from '@/components/ui';
import { isInProgress, type Project } from '@/core/records';
import { useProjectMeasurements } from '@/hooks/useRecords';

import { EmptyListIllustration } from './EmptyListIllustration';
import { MeasurementList } from './MeasurementList';
import { NewMeasurementButton } from './NewMeasurementButton';
import { ProjectHeader } from './ProjectHeader';
import { ProjectMenu } from './ProjectMenu';
import { UnreadableNotice } from './UnreadableNotice';

export function ProjectDetail({ project }: { project: Project }) {
  const { t } = useTranslation();
  const query = useProjectMeasurements(project.id);
  const measurements = query.data?.records ?? [];
  const unreadableCount = query.data?.unreadableIds.length ?? 0;
  const hasList = measurements.length > 0;
  const canExport = !measurements.every(isInProgress);

  const actions = (
    <>
      {canExport && (
        <IconButton
          icon={Share}
          label={t('projects.detail.exportProject')}
          onPress={() => router.navigate(`/projects/${project.id}/export`)}
        />
      )}
      {!query.isPending && (
        <ProjectMenu project={project} measurementCount={measurements.length + unreadableCount} />
      )}
    </>
  );
  const header = (
    <>
      <ProjectHeader project={project} />
      <UnreadableNotice count={unreadableCount} />
    </>
  );

  return (
    <Screen
      header={<NavBar trailing={actions} />}
      footer={<NewMeasurementButton projectId={project.id} />}
      width="wide"
      isScrollable={!hasList}
    >
      {hasList ? (
        <MeasurementList measurements={measurements} header={header} />
      ) : (
        <>
          {header}
          <QueryState query={query}>
            {() => (
              <EmptyState
                illustration={<EmptyListIllustration />}
                title={t('projects.detail.emptyTitle')}
                message={t('projects.detail.emptyMessage')}
              />
            )}
          </QueryState>
        </>
      )}
    </Screen>
  );
}
