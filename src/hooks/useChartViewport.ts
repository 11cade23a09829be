import clamp from 'lodash/clamp';
import { useState } from 'react';

import {
  centerWindow,
  getWindowLengthS,
  isInWindow,
  panWindow,
  type TimeWindow,
  zoomWindow,
} from '@/core/charts/time-window';

const FOCUS_WINDOW_S = 120;

/** The visible window and the cursor of a time history that is spanS long. */
export function useChartViewport(spanS: number) {
  const [zoomedWindow, setWindow] = useState<TimeWindow>();
  const [cursorS, setCursorS] = useState<number>();
  const window = zoomedWindow ?? { fromS: 0, toS: spanS };
  const lengthS = getWindowLengthS(window);
  const visibleCursorS = cursorS !== undefined && isInWindow(window, cursorS) ? cursorS : undefined;

  return {
    spanS,
    window,
    /** Undefined while the cursor is unset or outside the window. */
    cursorS: visibleCursorS,
    isZoomed: lengthS < spanS,
    setWindow,
    setCursorS,

    showAll: () => setWindow(undefined),

    /** Zooms around the cursor, or around the middle without one. */
    zoomBy(factor: number) {
      const focusS = visibleCursorS ?? window.fromS + lengthS / 2;
      setWindow(zoomWindow(window, factor, focusS, spanS));
    },

    panBy(windowFraction: number) {
      setWindow(panWindow(window, windowFraction * lengthS, spanS));
    },

    /** Zooms in on offsetS and puts the cursor there. */
    showOffset(offsetS: number) {
      const focusWindow = { fromS: 0, toS: Math.min(lengthS, FOCUS_WINDOW_S) };
      setWindow(centerWindow(focusWindow, offsetS, spanS));
      setCursorS(clamp(offsetS, 0, spanS));
    },
  };
}

export type ChartViewport = ReturnType<typeof useChartViewport>;
