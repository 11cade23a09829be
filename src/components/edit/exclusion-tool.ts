import clamp from 'lodash/clamp';

import type { ChartTool, DragSession, DragStart } from '@/components/charts/chart-tool';
import { isInWindow, type TimeWindow } from '@/core/charts/time-window';
import type { ExcludedRange } from '@/core/records';

// Half of a 44 pt touch target.
const HANDLE_REACH = 22;

export interface RangeSelection {
  ranges: readonly ExcludedRange[];
  /** The range that shows its handles. */
  selectedIndex: number | undefined;
}

interface ExclusionToolOptions extends RangeSelection {
  spanS: number;
  window: TimeWindow;
  onChange(selection: RangeSelection): void;
}

/** Returns ranges with range at index; index ranges.length appends it. */
export function setRangeAt(
  ranges: readonly ExcludedRange[],
  index: number,
  range: ExcludedRange,
): ExcludedRange[] {
  return [...ranges.slice(0, index), range, ...ranges.slice(index + 1)];
}

/** Returns the edge of range that a press takes hold of, and the edge that stays. */
function findGrabbedEdge(
  { fromS, toS }: ExcludedRange,
  window: TimeWindow,
  { pressS, secondsPerPoint }: DragStart,
) {
  const isNearerStart = pressS < (fromS + toS) / 2;
  const [edgeS, anchorS] = isNearerStart ? [fromS, toS] : [toS, fromS];
  const isInReach = Math.abs(pressS - edgeS) <= HANDLE_REACH * secondsPerPoint;
  return isInReach && isInWindow(window, edgeS) ? { edgeS, anchorS } : undefined;
}

/** A drag moves a handle of the selected range, or else draws a new range. A tap selects. */
export function createExclusionTool(options: ExclusionToolOptions): ChartTool {
  const { ranges, selectedIndex, spanS, window, onChange } = options;
  const restore = () => onChange({ ranges, selectedIndex });

  /** Whole seconds, as the list shows them, except at the end of the measurement. */
  function snapOffset(offsetS: number): number {
    const visibleS = clamp(offsetS, window.fromS, window.toS);
    return visibleS >= spanS ? spanS : Math.min(Math.round(visibleS), spanS);
  }

  function createSession(index: number, anchorS: number, edgeS: number): DragSession {
    return {
      move({ translationS }) {
        const movedS = snapOffset(edgeS + translationS);
        if (movedS === anchorS) return restore();
        const bounds = { fromS: Math.min(anchorS, movedS), toS: Math.max(anchorS, movedS) };
        const range = { ...ranges[index], ...bounds };
        onChange({ ranges: setRangeAt(ranges, index, range), selectedIndex: index });
      },
      cancel: restore,
    };
  }

  return {
    tap(offsetS) {
      const index = ranges.findLastIndex((range) => isInWindow(range, offsetS));
      onChange({ ranges, selectedIndex: index === -1 ? undefined : index });
    },

    startDrag(start) {
      if (selectedIndex !== undefined) {
        const grabbed = findGrabbedEdge(ranges[selectedIndex], window, start);
        if (grabbed) return createSession(selectedIndex, grabbed.anchorS, grabbed.edgeS);
      }
      return createSession(ranges.length, snapOffset(start.pressS), start.pressS);
    },
  };
}
