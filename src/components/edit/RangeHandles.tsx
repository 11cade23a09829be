import { View } from 'react-native';

import type { TimeHistoryGeometry } from '@/core/charts/time-history-geometry';
import { isInWindow, type TimeWindow } from '@/core/charts/time-window';
import type { ExcludedRange } from '@/core/records';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, shadows, spacing } from '@/theme';

const HANDLE_WIDTH = 14;
const MIN_HANDLE_DISTANCE = HANDLE_WIDTH + 2;

interface RangeHandlesProps {
  range: ExcludedRange;
  window: TimeWindow;
  geometry: TimeHistoryGeometry;
}

/** Draws the edges of the selected range. The chart's gesture moves them. */
export function RangeHandles({ range, window, geometry: { plot, timeScale } }: RangeHandlesProps) {
  const styles = useStyles();
  const edgeNames = (['fromS', 'toS'] as const).filter((name) => isInWindow(window, range[name]));
  // The handles of a narrow range move outward until they no longer overlap.
  const rangeWidth = timeScale.getX(range.toS) - timeScale.getX(range.fromS);
  const shift = Math.max(MIN_HANDLE_DISTANCE - rangeWidth, 0) / 2;

  return edgeNames.map((name) => {
    const left = timeScale.getX(range[name]) - HANDLE_WIDTH / 2;
    return (
      <View key={name} style={[styles.edge, { left, top: plot.top, height: plot.height }]}>
        <View style={styles.line} />
        <View style={[styles.handle, { left: name === 'fromS' ? -shift : shift }]}>
          <View style={styles.grip} />
        </View>
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  edge: { position: 'absolute', width: HANDLE_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  line: { flex: 1, width: 2, backgroundColor: colors.chartHandle },
  handle: {
    position: 'absolute',
    bottom: spacing.sm,
    width: HANDLE_WIDTH,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.chartHandle,
    boxShadow: shadows.thumb,
  },
  grip: { width: 2, height: 14, borderRadius: radii.full, backgroundColor: colors.card },
}));
