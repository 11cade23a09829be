import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { AXIS_FONT_SIZE, type ChartSize } from '@/core/charts/plot-area';

import { useFontScale } from './useFontScale';

const MAX_AXIS_FONT_SCALE = 1.3;

/** Measures the view that receives onLayout; size is undefined until its first layout. */
export function useChartSize() {
  const fontScale = useFontScale(MAX_AXIS_FONT_SCALE);
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const fontSize = AXIS_FONT_SIZE * fontScale;
  const size: ChartSize | undefined = layout.width > 0 ? { ...layout, fontSize } : undefined;

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report a width of 0.
    if (width > 0) setLayout({ width, height });
  }

  return { size, onLayout };
}
