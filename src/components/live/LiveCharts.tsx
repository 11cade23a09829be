import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, SegmentedControl, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { spacing } from '@/theme';

import { LiveGraph } from './LiveGraph';
import { LiveSpectrum } from './LiveSpectrum';

const MIN_CARD_HEIGHT = 190;

type ChartName = 'history' | 'spectrum';

interface LiveChartsProps {
  measurement: Measurement;
  /** Shows the spectrum below the graph where the tier allows it. */
  isShowingBoth: boolean;
}

export function LiveCharts({ measurement, isShowingBoth }: LiveChartsProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const [selectedChart, selectChart] = useState<ChartName>('history');
  const viewBands = { type: 'viewBands', tierAtStart: measurement.tierAtStart } as const;
  const canViewBands = isAllowed(viewBands);
  const charts = { history: <LiveGraph measurement={measurement} />, spectrum: <LiveSpectrum /> };

  if (isShowingBoth && canViewBands) {
    return (
      <Column gap="lg" style={styles.stack}>
        {(['history', 'spectrum'] as const).map((name) => (
          <Card key={name} style={styles.card}>
            <Text role="heading" variant="bodyStrong">
              {t(`live.chart.${name}`)}
            </Text>
            {charts[name]}
          </Card>
        ))}
      </Column>
    );
  }

  return (
    <Card style={[styles.card, styles.compactCard]}>
      <SegmentedControl<ChartName>
        label={t('live.chart.label')}
        isLabelHidden
        options={[
          { value: 'history', label: t('live.chart.history') },
          { value: 'spectrum', label: t('live.chart.spectrum'), isLocked: !canViewBands },
        ]}
        value={selectedChart}
        onChange={(name) =>
          name === 'spectrum' ? runGated(viewBands, () => selectChart(name)) : selectChart(name)
        }
      />
      {charts[selectedChart]}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1 },
  card: { flexGrow: 1, minHeight: MIN_CARD_HEIGHT, gap: spacing.xs, paddingBottom: spacing.sm },
  compactCard: { paddingTop: spacing.md },
});
