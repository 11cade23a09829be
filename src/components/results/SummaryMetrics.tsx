import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { LevelMetric, Metric, MetricGrid } from '@/components/levels';
import { formatElapsed } from '@/core/format/durations';
import { getSelectedLevels, getSummaryLevels } from '@/core/format/level-symbols';
import type { Measurement } from '@/core/records';

const MIN_FOUR_COLUMN_WINDOW_WIDTH = 360;
// From one hour the duration has the form h:mm:ss.
const LONG_DURATION_S = 3600;

/** The summary below LAeq, and the values of the selected weightings. */
export function SummaryMetrics({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { results, durationS, overloadCount } = measurement;
  const [, ...summaryLevels] = getSummaryLevels(results);
  const levels = [...summaryLevels, ...getSelectedLevels(measurement, results?.selected)].map(
    (level) => (
      <LevelMetric key={level.subscript} {...level} isLowerBound={results?.isLowerBound} />
    ),
  );
  const duration = (
    <Metric label={t('results.summary.duration')} value={formatElapsed(durationS)} />
  );
  const overloads = (
    <Metric
      label={t('results.summary.overloads')}
      value={String(overloadCount)}
      color={overloadCount > 0 ? 'danger' : 'text'}
    />
  );

  const hasLongValues = results?.isLowerBound || durationS >= LONG_DURATION_S;
  if (hasLongValues || width / fontScale < MIN_FOUR_COLUMN_WINDOW_WIDTH) {
    return (
      <MetricGrid columnCount={3}>
        {levels}
        {overloads}
        {/* Last, since "24:00:00" fills its cell and would run into the next figure. */}
        {duration}
      </MetricGrid>
    );
  }
  return (
    <MetricGrid>
      {levels.slice(0, 3)}
      {duration}
      {levels.slice(3, 6)}
      {overloads}
      {levels.slice(6)}
    </MetricGrid>
  );
}
