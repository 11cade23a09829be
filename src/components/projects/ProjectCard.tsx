import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, IconLabel, Row, Text } from '@/components/ui';
import { formatRelativeDay } from '@/i18n/relative-day';
import type { ProjectSummary } from '@/lib/projects/project-summaries';
import { useDependencies } from '@/providers/DependenciesProvider';
import { spacing } from '@/theme';

export function ProjectCard({ summary }: { summary: ProjectSummary }) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const { project, measurementCount, lastMeasurement } = summary;
  const countText = t('projects.measurementCount', { count: measurementCount });
  const dayText = formatRelativeDay(
    lastMeasurement?.startedAt ?? project.createdAt,
    lastMeasurement?.timeZone ?? region.getTimeZone(),
    clock.getNow(),
  );

  return (
    <Card
      stripeTone="accent"
      aria-label={[project.name, project.client, countText, dayText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/projects/${project.id}`)}
      style={styles.card}
    >
      <Column isFlexible gap="sm" justify="space-between">
        <Column>
          <Text variant="rowTitle" numberOfLines={2}>
            {project.name}
          </Text>
          {project.client ? (
            <Text color="textMuted" numberOfLines={1}>
              {project.client}
            </Text>
          ) : null}
        </Column>
        <View style={styles.labels}>
          <IconLabel icon={Activity} label={countText} />
          <IconLabel icon={Calendar} label={dayText} />
        </View>
      </Column>
      <Row>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
