import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { HistorySpan } from '@/components/charts/HistorySpan';
import { MEDIA_ICONS } from '@/components/timeline/media-icons';
import { Icon } from '@/components/ui';
import type { LiveGeometry } from '@/core/charts/live-geometry';
import { MARKER_ICON_SIZE } from '@/core/charts/time-history-geometry';
import { LIVE_UPDATE_INTERVAL_S } from '@/lib/recording/live-values';
import { useColors } from '@/providers/ThemeProvider';

const SCROLL_TIMING = { duration: LIVE_UPDATE_INTERVAL_S * 1000, easing: Easing.linear };
const FILL_GRADIENT_ID = 'liveTraceFill';

interface ScrollingStripProps {
  geometry: LiveGeometry;
  nowS: number;
}

/**
 * React redraws the strip twice a second at a position that is fixed in time, and the UI thread
 * moves its parent. Neither depends on when the other commits, so the trace never jumps.
 */
export function ScrollingStrip({ geometry, nowS }: ScrollingStripProps) {
  const colors = useColors();
  const { plot, strip, pointsPerSecond } = geometry;
  // Relative to the first render, because native coordinates are single-precision.
  const [originS] = useState(nowS);
  const scrolledS = useSharedValue(0);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrolledS.get() * pointsPerSecond }],
  }));

  useEffect(() => {
    scrolledS.set(withTiming(nowS - originS, SCROLL_TIMING));
  }, [nowS, originS, scrolledS]);

  const stripLeft = plot.width + (strip.fromS - originS) * pointsPerSecond;

  return (
    <View style={[styles.viewport, { left: plot.left, width: plot.width, height: plot.bottom }]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
        <View style={[styles.absolute, { left: stripLeft, width: strip.width }]}>
          <Svg width={strip.width} height={plot.bottom}>
            <Defs>
              <LinearGradient id={FILL_GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors.chartTrace} stopOpacity={0.34} />
                <Stop offset={1} stopColor={colors.chartTrace} stopOpacity={0.06} />
              </LinearGradient>
            </Defs>
            {strip.spans.map((span, index) => (
              <HistorySpan key={index} span={span} plot={plot} />
            ))}
            {strip.markers.map(({ id, x }) => (
              <Line
                key={id}
                x1={x}
                x2={x}
                y1={plot.top}
                y2={plot.bottom}
                stroke={colors.neutralSolid}
              />
            ))}
            <Path d={strip.areaPath} fill={`url(#${FILL_GRADIENT_ID})`} />
            <Path
              d={strip.tracePath}
              fill="none"
              stroke={colors.chartTrace}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
          {strip.markers.map(({ id, type, x }) => (
            <View key={id} style={[styles.markerIcon, { left: x - MARKER_ICON_SIZE / 2 }]}>
              <Icon icon={MEDIA_ICONS[type]} size={MARKER_ICON_SIZE} />
            </View>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', top: 0, overflow: 'hidden' },
  absolute: { position: 'absolute', top: 0 },
  markerIcon: { position: 'absolute', top: 4 },
});
