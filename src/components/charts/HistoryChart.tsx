import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Column, Row } from '@/components/ui';
import { findHistoryBucket, type History } from '@/core/charts/history';
import type { ChartSize } from '@/core/charts/plot-area';
import {
  computeTimeHistoryGeometry,
  getHistoryDomain,
  type TimeHistoryGeometry,
  type TimeHistoryInput,
} from '@/core/charts/time-history-geometry';
import type { ExcludedRange, Measurement } from '@/core/records';
import { useChartSize } from '@/hooks/useChartSize';
import type { ChartViewport } from '@/hooks/useChartViewport';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useMediaItems } from '@/hooks/useRecords';
import { spacing } from '@/theme';

import type { ChartTool } from './chart-tool';
import { describeHistory } from './describe-history';
import { HistoryLegend } from './HistoryLegend';
import { HistoryPlot } from './HistoryPlot';
import { useChartGesture } from './useChartGesture';
import { PanBar, ZoomButtons } from './ViewportControls';

export const HISTORY_HEIGHT = 210;
const TABLET_HISTORY_HEIGHT = 270;

interface HistoryChartProps {
  measurement: Measurement;
  /** The whole measurement, which fixes the level axis and the legend. */
  overview: History;
  history: History;
  viewport: ChartViewport;
  tool: ChartTool;
  excludedRanges: readonly ExcludedRange[];
  leqDb?: number;
  limitDb?: number;
  /** Shown above the chart, beside the zoom buttons. */
  header: ReactNode;
  renderOverlay?(geometry: TimeHistoryGeometry): ReactNode;
}

/** The interactive time history of Results and Edit. */
export function HistoryChart(props: HistoryChartProps) {
  const { measurement, overview, history, viewport, excludedRanges, leqDb, limitDb } = props;
  const { size, onLayout } = useChartSize();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const minHeight = isWide && !isShort ? TABLET_HISTORY_HEIGHT : HISTORY_HEIGHT;
  const { data: mediaItems } = useMediaItems(measurement.id);
  const { window } = viewport;

  const recordedKinds = uniq(overview.spans.map(({ kind }) => kind));

  return (
    <Column gap="sm" style={styles.growing}>
      <Row style={styles.header}>
        <Column isFlexible>{props.header}</Column>
        <ZoomButtons viewport={viewport} />
      </Row>
      <View
        testID="time-history"
        accessible
        role="img"
        aria-label={describeHistory(measurement, history, window)}
        onLayout={onLayout}
        style={[styles.growing, { minHeight }]}
      >
        {size && (
          <TouchSurface
            {...props}
            size={size}
            siteClock={measurement}
            window={window}
            markers={mediaItems?.records}
            levelDomain={getHistoryDomain(overview, [leqDb, limitDb])}
          />
        )}
      </View>
      {viewport.isZoomed && <PanBar viewport={viewport} />}
      <HistoryLegend
        weightings={measurement}
        hasLeq={leqDb !== undefined}
        hasLimit={limitDb !== undefined}
        spanKinds={excludedRanges.length > 0 ? ['excluded', ...recordedKinds] : recordedKinds}
      />
    </Column>
  );
}

type TouchSurfaceProps = Omit<TimeHistoryInput, keyof ChartSize> &
  Pick<HistoryChartProps, 'viewport' | 'tool' | 'renderOverlay'> & { size: ChartSize };

function TouchSurface({ size, viewport, tool, renderOverlay, ...content }: TouchSurfaceProps) {
  const geometry = computeTimeHistoryGeometry({ ...size, ...content });
  const gesture = useChartGesture(geometry.plot, viewport, tool);
  const { cursorS } = viewport;
  const cursor =
    cursorS === undefined
      ? undefined
      : { offsetS: cursorS, levelDb: findHistoryBucket(content.history, cursorS)?.meanDb };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <HistoryPlot size={size} geometry={geometry} cursor={cursor} />
        {renderOverlay?.(geometry)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  header: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
