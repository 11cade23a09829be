import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEVICE_CLASS_TONES, DeviceClassBadge, LevelSymbol } from '@/components/levels';
import { Card, Column, Pill, Row, SwipeToDelete, Text } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import { isInProgress, type Measurement } from '@/core/records';
import { formatRelativeDayTime } from '@/i18n/relative-day';
import { getSpokenLevel } from '@/i18n/spoken-levels';
import { useDependencies } from '@/providers/DependenciesProvider';
import { spacing } from '@/theme';

import { Sparkline } from './Sparkline';

const STATUS_TONES = {
  running: 'accent',
  paused: 'warning',
  interrupted: 'warning',
  overload: 'danger',
} as const;

function listStatuses({ state, results }: Measurement): (keyof typeof STATUS_TONES)[] {
  const statuses = state === 'stopped' ? [] : [state];
  return results?.isLowerBound ? [...statuses, 'overload'] : statuses;
}

interface MeasurementCardProps {
  measurement: Measurement;
  onOpenActions(): void;
  onDelete(): void;
}

export function MeasurementCard({ measurement, onOpenActions, onDelete }: MeasurementCardProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { id, name, deviceClass, startedAt, timeZone, durationS, results } = measurement;
  const isLive = isInProgress(measurement);
  const statuses = listStatuses(measurement);
  const timeParts = [
    formatRelativeDayTime(startedAt, timeZone, clock.getNow()),
    ...(isLive ? [] : [formatDuration(durationS)]),
  ];
  const spokenParts = [
    name,
    ...timeParts,
    t(`levels.deviceClass.${deviceClass}`),
    ...statuses.map((status) => t(`projects.detail.${status}`)),
    ...(isLive ? [] : [getSpokenLevel('Aeq', results?.laeq, results?.isLowerBound)]),
  ];

  return (
    // The key resets the swipe when the list recycles this card for another measurement.
    <SwipeToDelete key={id} isEnabled={!isLive} onDelete={onDelete}>
      <Card
        stripeTone={DEVICE_CLASS_TONES[deviceClass]}
        aria-label={spokenParts.join(', ')}
        accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
        onAccessibilityAction={onOpenActions}
        onPress={() => router.navigate(isLive ? '/live' : `/measurements/${id}`)}
        onLongPress={onOpenActions}
        style={styles.card}
      >
        <Row align="flex-start" gap="md">
          <Column isFlexible gap="xxs">
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {timeParts.join(' · ')}
            </Text>
          </Column>
          {!isLive && (
            <Column align="flex-end" style={styles.level}>
              <Text variant="metric">{formatLevel(results?.laeq, results?.isLowerBound)}</Text>
              <Row gap="xs" align="baseline">
                <Text variant="caption" color="textMuted">
                  {t('levels.decibelSymbol')}
                </Text>
                <LevelSymbol subscript="Aeq" variant="caption" />
              </Row>
            </Column>
          )}
        </Row>
        <Row align="flex-end">
          <Row isFlexible isWrapping gap="xs">
            <DeviceClassBadge deviceClass={deviceClass} />
            {statuses.map((status) => (
              <Pill
                key={status}
                label={t(`projects.detail.${status}`)}
                tone={STATUS_TONES[status]}
              />
            ))}
          </Row>
          {results && <Sparkline levelsDb={results.sparklineDb} />}
        </Row>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  level: { marginTop: -spacing.xs },
});
