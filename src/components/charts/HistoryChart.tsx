import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { overlapsWindow } from '@/core/charts/time-window';
import { formatLevel } from '@/core/format/numbers';
import { formatClockTime } from '@/core/format/times';
import type { ExcludedRange, Measurement } from '@/core/records';
import { useChartSize } from '@/hooks/useChartSize';
import type { ChartViewport } from '@/hooks/useChartViewport';
import { useIsWide } from '@/hooks/useIsWide';
import { useMediaItems } from '@/hooks/useRecords';
import { spacing } from '@/theme';

import type { ChartTool } from './chart-tool';
import { HistoryLegend } from './HistoryLegend';
import { HistoryPlot } from './HistoryPlot';
import { useChartGesture } from './useChartGesture';
import { PanBar, ZoomButtons } from './ViewportControls';

export const HISTORY_HEIGHT = 210;
const WIDE_HISTORY_HEIGHT = 270;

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
  const { t } = useTranslation();
  const { size, onLayout } = useChartSize();
  const height = useIsWide() ? WIDE_HISTORY_HEIGHT : HISTORY_HEIGHT;
  const { data: mediaItems } = useMediaItems(measurement.id);
  const { window } = viewport;

  const visibleBuckets = history.buckets.filter((bucket) => overlapsWindow(window, bucket));
  const maxDb = maxBy(visibleBuckets, 'maxDb')?.maxDb;
  const summary = t(maxDb === undefined ? 'charts.history.empty' : 'charts.history.summary', {
    from: formatClockTime(measurement, window.fromS),
    to: formatClockTime(measurement, window.toS),
    min: formatLevel(minBy(visibleBuckets, 'minDb')?.minDb),
    max: formatLevel(maxDb),
  });
  const recordedKinds = uniq(overview.spans.map(({ kind }) => kind));

  return (
    <Column gap="xs">
      <Row style={styles.header}>
        <Column isFlexible>{props.header}</Column>
        <ZoomButtons viewport={viewport} />
      </Row>
      <View
        testID="time-history"
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        style={{ height }}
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

const styles = StyleSheet.create({ header: { marginTop: -spacing.sm } });
