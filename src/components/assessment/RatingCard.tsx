import { useTranslation } from 'react-i18next';

import { Metric, MetricGrid } from '@/components/levels';
import { MeasurementCaption } from '@/components/results/MeasurementCaption';
import { Column, HeroCard, Row, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import type { AssessedSource } from '@/lib/assessment/source-assessment';
import { formatAssessmentValues } from '@/lib/assessment/source-working';

interface RatingCardProps {
  measurement: Measurement;
  assessment: AssessedSource;
}

export function RatingCard({ measurement, assessment }: RatingCardProps) {
  const { t } = useTranslation();
  const { rating, specific, background, excess } = formatAssessmentValues(assessment);
  const name = t('assessment.source.steps.rating');

  return (
    <HeroCard>
      <MeasurementCaption measurement={measurement} />
      <Column accessible aria-label={t('levels.spoken.value', { name, level: rating })}>
        <Text variant="rowTitle" color="textMuted">
          {name}
        </Text>
        <Row align="baseline">
          <Text variant="hero" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {rating}
          </Text>
          <Text variant="heading" color="textMuted">
            {t('levels.decibelSymbol')}
          </Text>
        </Row>
      </Column>
      <MetricGrid columnCount={3}>
        <Metric label={t('assessment.source.metrics.specific')} value={specific} />
        <Metric label={t('assessment.source.steps.background')} value={background} />
        <Metric label={t('assessment.source.metrics.excess')} value={excess} color="accent" />
      </MetricGrid>
      {assessment.hasUpperBound && (
        <Text variant="caption" color="warning">
          {t('assessment.source.upperBound')}
        </Text>
      )}
    </HeroCard>
  );
}
