import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, IconButton, SegmentedControl, Text } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { spacing } from '@/theme';

import type { LiveArrangement } from './live-arrangement';
import { LiveGraph } from './LiveGraph';
import { LiveSpectrum } from './LiveSpectrum';

const CHART_ICONS = { history: ChartSpline, spectrum: ChartColumn };

type ChartName = keyof typeof CHART_ICONS;

interface LiveChartsProps {
  measurement: Measurement;
  layout: LiveArrangement['chartLayout'];
}

export function LiveCharts({ measurement, layout }: LiveChartsProps) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const [selectedChart, selectChart] = useState<ChartName>('history');
  const viewBands = { type: 'viewBands', tierAtStart: measurement.tierAtStart } as const;
  const canViewBands = isAllowed(viewBands);
  const charts = { history: <LiveGraph measurement={measurement} />, spectrum: <LiveSpectrum /> };

  function showChart(name: ChartName): void {
    if (name === 'spectrum') runGated(viewBands, () => selectChart(name));
    else selectChart(name);
  }

  if (layout === 'compact') {
    const otherChart = selectedChart === 'history' ? 'spectrum' : 'history';
    const label = t(`live.chart.${otherChart}`);
    return (
      <Card style={styles.compactCard}>
        {charts[selectedChart]}
        <View>
          <IconButton
            icon={CHART_ICONS[otherChart]}
            iconSize={18}
            color="textMuted"
            label={canViewBands ? label : t('common.premiumLabel', { label })}
            onPress={() => showChart(otherChart)}
          />
          {!canViewBands && (
            <View style={styles.lock}>
              <Icon icon={Lock} size={10} color="textMuted" />
            </View>
          )}
        </View>
      </Card>
    );
  }

  if (layout === 'stacked' && canViewBands) {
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
    <Card style={styles.card}>
      <SegmentedControl<ChartName>
        label={t('live.chart.label')}
        isLabelHidden
        options={[
          { value: 'history', label: t('live.chart.history') },
          { value: 'spectrum', label: t('live.chart.spectrum'), isLocked: !canViewBands },
        ]}
        value={selectedChart}
        onChange={showChart}
      />
      {charts[selectedChart]}
    </Card>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: 34, alignSelf: 'center', pointerEvents: 'none' },
  stack: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    minHeight: 190,
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  compactCard: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: 96,
    gap: 0,
    padding: 0,
    paddingLeft: spacing.md,
    paddingBottom: spacing.xxs,
  },
});
