import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LevelMetric } from '@/components/levels';
import { Button, Column, Divider, HeroCard, Text } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { getSummaryLevels } from '@/core/format/level-symbols';
import type { Measurement } from '@/core/records';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { spacing } from '@/theme';

import { LimitPill } from './LimitPill';
import { MeasurementCaption } from './MeasurementCaption';
import { SummaryMetrics } from './SummaryMetrics';

export function SummaryCard({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const isMeasuring = useMeasurementInProgress() !== undefined;
  const { id, projectId, results } = measurement;
  const [laeq] = getSummaryLevels(results);
  const excludedText = results?.excludedS
    ? t('results.summary.excluded', { duration: formatDuration(results.excludedS) })
    : undefined;

  return (
    <HeroCard style={styles.card}>
      <MeasurementCaption measurement={measurement} detail={excludedText}>
        {measurement.deviceClass === 'indicative' && (
          <Text variant="caption" color="warning">
            {t('results.indicative')}
          </Text>
        )}
      </MeasurementCaption>
      <Column gap="xs">
        <LevelMetric {...laeq} isLowerBound={results?.isLowerBound} size="hero" color="accent" />
        <LimitPill measurement={measurement} />
      </Column>
      <SummaryMetrics measurement={measurement} />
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
