import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeviceClassBadge, LevelMetric, Metric, MetricGrid } from '@/components/levels';
import { Button, Column, Divider, HeroCard, Row, Text } from '@/components/ui';
import { formatDuration, formatElapsed } from '@/core/format/durations';
import { getSelectedLevels, getSummaryLevels } from '@/core/format/level-symbols';
import { formatTimeSpan } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { spacing } from '@/theme';

import { LimitPill } from './LimitPill';

export function SummaryCard({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const isMeasuring = useMeasurementInProgress() !== undefined;
  const { id, projectId, results, overloadCount } = measurement;
  const isLowerBound = results?.isLowerBound;
  const [laeq, ...otherLevels] = getSummaryLevels(results);
  const metrics = [...otherLevels, ...getSelectedLevels(measurement, results?.selected)].map(
    (level) => <LevelMetric key={level.subscript} {...level} isLowerBound={isLowerBound} />,
  );
  const excludedText =
    results?.excludedS &&
    t('results.summary.excluded', { duration: formatDuration(results.excludedS) });

  return (
    <HeroCard style={styles.card}>
      <Column gap="xxs">
        <Row align="flex-start" justify="space-between">
          <Text role="heading" variant="rowTitle">
            {measurement.name}
          </Text>
          <DeviceClassBadge deviceClass={measurement.deviceClass} />
        </Row>
        <Text variant="caption" color="textMuted">
          {[formatTimeSpan(measurement, measurement.spanS), excludedText]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {measurement.deviceClass === 'indicative' && (
          <Text variant="caption" color="warning">
            {t('results.indicative')}
          </Text>
        )}
      </Column>
      <Column gap="xs">
        <LevelMetric {...laeq} isLowerBound={isLowerBound} size="hero" color="accent" />
        <LimitPill measurement={measurement} />
      </Column>
      <MetricGrid>
        {metrics.slice(0, 3)}
        <Metric
          label={t('results.summary.duration')}
          value={formatElapsed(measurement.durationS)}
        />
        {metrics.slice(3, 6)}
        <Metric
          label={t('results.summary.overloads')}
          value={String(overloadCount)}
          color={overloadCount > 0 ? 'danger' : 'text'}
        />
        {metrics.slice(6)}
      </MetricGrid>
      {!isMeasuring && (
        <Column style={styles.footer}>
          <Divider />
          <Button
            variant="link"
            size="small"
            icon={Plus}
            label={t('results.summary.next')}
            onPress={() =>
              router.replace(`/projects/${projectId}/setup?previousMeasurementId=${id}`)
            }
          />
        </Column>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  footer: { marginBottom: -spacing.md, gap: spacing.xs },
});
