import { panWindow } from '@/core/charts/time-window';
import type { ChartViewport } from '@/hooks/useChartViewport';

/** The finger's position on the time axis as it was when the drag began. */
export interface DragPosition {
  /** Limited to the visible window. */
  offsetS: number;
  /** Distance from the press, positive to the right. */
  translationS: number;
}

export interface DragSession {
  move(position: DragPosition): void;
  /** Undoes the moves. Called when a pinch or the system takes over the touch. */
  cancel?(): void;
}

export interface DragStart {
  pressS: number;
  secondsPerPoint: number;
}

/** What one finger does on a time history. Two fingers always zoom and pan. */
export interface ChartTool {
  tap(offsetS: number): void;
  startDrag(start: DragStart): DragSession | undefined;
  /** Replaces startDrag after a long press. */
  startHeldDrag?(start: DragStart): DragSession;
}

/** A drag pans a zoomed chart. It moves the cursor on a whole chart, or after a long press. */
export function createCursorTool(viewport: ChartViewport): ChartTool {
  const { window, spanS, isZoomed, setWindow, setCursorS } = viewport;

  function startCursorDrag({ pressS }: DragStart): DragSession {
    setCursorS(pressS);
    return { move: ({ offsetS }) => setCursorS(offsetS) };
  }

  function startPan(): DragSession {
    return { move: ({ translationS }) => setWindow(panWindow(window, -translationS, spanS)) };
  }

  return {
    tap: setCursorS,
    startDrag: isZoomed ? startPan : startCursorDrag,
    startHeldDrag: startCursorDrag,
  };
}
