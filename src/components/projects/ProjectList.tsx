import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CardList, EmptyState, SearchField } from '@/components/ui';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import type { ProjectSummaryList } from '@/lib/projects/project-summaries';
import { searchProjects } from '@/lib/projects/search-projects';
import { spacing } from '@/theme';

import { ProjectCard } from './ProjectCard';
import { UnreadableNotice } from './UnreadableNotice';

const FLOATING_BUTTON_CLEARANCE = 72;

interface ProjectListProps extends ProjectSummaryList {
  floatingButton: ReactNode;
}

export function ProjectList({ summaries, unreadableCount, floatingButton }: ProjectListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isKeyboardOpen = useKeyboardInset() > 0;

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('projects.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <CardList
        items={searchProjects(summaries, searchText)}
        getKey={({ project }) => project.id}
        renderCard={(summary) => <ProjectCard summary={summary} />}
        header={unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('projects.noMatch.title')}
            message={t('projects.noMatch.message', { searchText: searchText.trim() })}
          >
            <Button
              variant="link"
              label={t('projects.noMatch.showAll')}
              onPress={() => setSearchText('')}
            />
          </EmptyState>
        }
      />
      {!isKeyboardOpen && <View style={styles.floating}>{floatingButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  floating: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
