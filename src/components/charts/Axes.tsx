import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { LevelTick } from '@/core/charts/level-axis';
import { type AxisLabel, estimateLabelWidth, type PlotArea } from '@/core/charts/plot-area';
import { useColors } from '@/providers/ThemeProvider';

const LINE_HEIGHT_EM = 1.3;
const LABEL_LAYOUTS = {
  start: { align: 'left', shift: 0 },
  middle: { align: 'center', shift: 0.5 },
  end: { align: 'right', shift: 1 },
} as const;

interface AxisTextProps extends AxisLabel {
  centerY: number;
  fontSize: number;
}

// A native text view, unlike SVG text, has the app's font and tabular figures.
function AxisText({ x, centerY, text, anchor, fontSize }: AxisTextProps) {
  const { align, shift } = LABEL_LAYOUTS[anchor];
  const width = estimateLabelWidth(text.length + 2, fontSize);
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const frame = { left: x - width * shift, top: centerY - lineHeight / 2, width };
  return (
    <Text
      color="textMuted"
      align={align}
      allowFontScaling={false}
      selectable={false}
      numberOfLines={1}
      style={[styles.absolute, frame, { fontSize, lineHeight }]}
    >
      {text}
    </Text>
  );
}

/** Grid lines with their level labels. Covers its parent; place it before the chart's Svg. */
export function LevelGrid({ plot, ticks }: { plot: PlotArea; ticks: readonly LevelTick[] }) {
  const colors = useColors();
  const line = { left: plot.left, width: plot.width, backgroundColor: colors.border };
  return (
    <View aria-hidden style={styles.layer}>
      {ticks.map(({ y, text }) => (
        <View key={text} style={styles.layer}>
          <View style={[styles.absolute, styles.line, line, { top: y - 0.5 }]} />
          <AxisText x={0} centerY={y} text={text} anchor="start" fontSize={plot.fontSize} />
        </View>
      ))}
    </View>
  );
}

/** Labels below the plot. Covers its parent. */
export function AxisLabels({ plot, labels }: { plot: PlotArea; labels: readonly AxisLabel[] }) {
  const centerY = plot.bottom + plot.fontSize * 1.1;
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label, index) => (
        <AxisText key={index} {...label} centerY={centerY} fontSize={plot.fontSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  absolute: { position: 'absolute' },
  line: { height: 1 },
});
