import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { MEDIA_ICONS } from '@/components/timeline/media-icons';
import { Icon } from '@/components/ui';
import type { ChartSize } from '@/core/charts/plot-area';
import { MARKER_ICON_SIZE, type TimeHistoryGeometry } from '@/core/charts/time-history-geometry';
import { useColors } from '@/providers/ThemeProvider';

import { AxisLabels, LevelGrid } from './Axes';
import { HistorySpan } from './HistorySpan';
import { LevelLine } from './LevelLine';

interface HistoryPlotProps {
  size: ChartSize;
  geometry: TimeHistoryGeometry;
  cursor?: { offsetS: number; levelDb: number | undefined };
}

/** Draws a time history; it handles no touches. */
export function HistoryPlot({ size, geometry, cursor }: HistoryPlotProps) {
  const colors = useColors();
  const { plot, levelAxis, timeScale, spans, markers, leqY, limitY } = geometry;
  const horizontalExtent = { x1: plot.left, x2: plot.right };
  const cursorX = cursor && timeScale.getX(cursor.offsetS);
  const traceStroke = {
    stroke: colors.chartTrace,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;

  return (
    <View aria-hidden style={styles.layer}>
      <LevelGrid plot={plot} ticks={levelAxis.ticks} />
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        {spans.map((span, index) => (
          <HistorySpan key={index} span={span} plot={plot} />
        ))}
        {/* A marker without room for its icon gets a tick: dense lines would hide the trace. */}
        {markers.map(({ id, x, iconX }) => (
          <Line
            key={id}
            x1={x}
            x2={x}
            y1={plot.top - 5}
            y2={iconX === undefined ? plot.top : plot.bottom}
            stroke={colors.textMuted}
            strokeOpacity={0.45}
          />
        ))}
        <Path
          d={geometry.envelopePath}
          {...traceStroke}
          fill={colors.chartTrace}
          fillOpacity={0.2}
          strokeOpacity={0.35}
          strokeWidth={0.75}
        />
        <Path d={geometry.tracePath} {...traceStroke} fill="none" strokeWidth={1.5} />
        {leqY !== undefined && <LevelLine kind="leq" y={leqY} {...horizontalExtent} />}
        {limitY !== undefined && <LevelLine kind="limit" y={limitY} {...horizontalExtent} />}
        {cursor && (
          <Line x1={cursorX} x2={cursorX} y1={plot.top} y2={plot.bottom} stroke={colors.text} />
        )}
        {cursor?.levelDb !== undefined && (
          <Circle
            cx={cursorX}
            cy={levelAxis.getY(cursor.levelDb)}
            r={4.5}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </Svg>
      {markers.map(
        ({ id, type, iconX }) =>
          iconX !== undefined && (
            <View key={id} style={[styles.markerIcon, { left: iconX }]}>
              <Icon icon={MEDIA_ICONS[type]} size={MARKER_ICON_SIZE} color="textMuted" />
            </View>
          ),
      )}
      <AxisLabels plot={plot} labels={geometry.timeLabels} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  markerIcon: { position: 'absolute', top: 0 },
});
