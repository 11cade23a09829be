import { StyleSheet } from 'react-native';

import { createCursorTool } from '@/components/charts/chart-tool';
import { HistoryChart } from '@/components/charts/HistoryChart';
import { Card } from '@/components/ui';
import type { Measurement } from '@/core/records';
import type { ChartViewport } from '@/hooks/useChartViewport';
import { type SampleHistory, useVisibleHistory } from '@/hooks/useSampleHistory';

import { CursorReadout } from './CursorReadout';

interface HistoryCardProps {
  measurement: Measurement;
  sampleHistory: SampleHistory;
  viewport: ChartViewport;
}

export function HistoryCard({ measurement, sampleHistory, viewport }: HistoryCardProps) {
  const history = useVisibleHistory(measurement.id, sampleHistory, viewport);
  return (
    <Card style={styles.card}>
      <HistoryChart
        measurement={measurement}
        overview={sampleHistory.overview}
        history={history}
        viewport={viewport}
        tool={createCursorTool(viewport)}
        excludedRanges={measurement.excludedRanges}
        leqDb={measurement.results?.selected.leq}
        limitDb={measurement.limitDb}
        header={<CursorReadout measurement={measurement} history={history} viewport={viewport} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
