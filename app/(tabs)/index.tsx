import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation/TabHeader';
import { EmptyListIllustration } from '@/components/projects/EmptyListIllustration';
import { NewProjectButton } from '@/components/projects/NewProjectButton';
import { ProjectList } from '@/components/projects/ProjectList';
import { UnreadableNotice } from '@/components/projects/UnreadableNotice';
import { Button, EmptyState, QueryState, Screen } from '@/components/ui';
import { useProjectSummaries } from '@/hooks/useProjects';

export default function ProjectsRoute() {
  const { t } = useTranslation();
  const query = useProjectSummaries();
  const hasList = query.isSuccess && query.data.summaries.length > 0;

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.projects')} />}
      width="wide"
      isScrollable={!hasList}
    >
      <QueryState query={query}>
        {({ summaries, unreadableCount }) =>
          hasList ? (
            <ProjectList
              summaries={summaries}
              unreadableCount={unreadableCount}
              floatingButton={
                <NewProjectButton variant="floating" projectCount={summaries.length} />
              }
            />
          ) : (
            <>
              <UnreadableNotice count={unreadableCount} />
              <EmptyState
                illustration={<EmptyListIllustration />}
                title={t('projects.empty.title')}
                message={t('projects.empty.message')}
              >
                <NewProjectButton variant="primary" projectCount={0} />
                <Button
                  variant="link"
                  label={t('backup.restore.action')}
                  onPress={() => router.navigate('/restore')}
                />
              </EmptyState>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
