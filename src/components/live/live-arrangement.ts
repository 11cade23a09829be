import type { ScaledSize } from 'react-native';

// Window heights in points, found with the tallest content that each applies to.
const MIN_TABS_HEIGHT = 810;
const MIN_REGULAR_HEIGHT = 700;
const MIN_FULL_PORTRAIT_HEIGHT = 620;
const VALUE_ROW_HEIGHT = 60;
const MIN_TABLET_SIDE = 600;

export interface LiveArrangement {
  /** What leaves the column of the controls for a column of its own. */
  sideColumn: 'readings' | 'charts' | undefined;
  isCompact: boolean;
  readoutSize: 'hero' | 'display' | 'displayLarge';
  valueSize: 'heading' | 'metric' | 'metricLarge';
  /** 'stacked' shows both charts where the tier allows; 'compact' switches with one button. */
  chartLayout: 'compact' | 'tabs' | 'stacked';
  hasLevelBar: boolean;
}

/** Fits Live into a window without scrolling. Weightings other than A and Fast add a row of values. */
export function getLiveArrangement(
  { width, height, fontScale }: Omit<ScaledSize, 'scale'>,
  hasSecondValueRow: boolean,
): LiveArrangement {
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const scaledHeight = height / Math.max(fontScale, 1);

  if (scaledHeight < MIN_REGULAR_HEIGHT) {
    const hasRoomForDisplay = height >= MIN_REGULAR_HEIGHT || (isLandscape && !hasSecondValueRow);
    return {
      sideColumn: isLandscape ? 'readings' : undefined,
      isCompact: true,
      readoutSize: hasRoomForDisplay ? 'display' : 'hero',
      valueSize: 'heading',
      chartLayout: 'compact',
      // The bar only repeats the figures, so it is the first to give way.
      hasLevelBar: isLandscape || !hasSecondValueRow || height >= MIN_FULL_PORTRAIT_HEIGHT,
    };
  }

  const hasTabs = scaledHeight - (hasSecondValueRow ? VALUE_ROW_HEIGHT : 0) >= MIN_TABS_HEIGHT;
  const phoneChartLayout = hasTabs ? 'tabs' : 'compact';
  return {
    sideColumn: isLandscape ? 'charts' : undefined,
    isCompact: false,
    readoutSize: isTablet ? 'displayLarge' : 'display',
    valueSize: isTablet ? 'metricLarge' : 'metric',
    chartLayout: isTablet ? 'stacked' : phoneChartLayout,
    hasLevelBar: true,
  };
}
