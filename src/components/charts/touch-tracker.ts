import type { PlotArea } from '@/core/charts/plot-area';
import { createTimeScale } from '@/core/charts/time-axis';
import { getWindowLengthS, zoomWindow } from '@/core/charts/time-window';
import type { ChartViewport } from '@/hooks/useChartViewport';

import type { ChartTool, DragSession } from './chart-tool';

export interface ChartFrame {
  plot: PlotArea;
  viewport: Pick<ChartViewport, 'window' | 'spanS' | 'setWindow'>;
}

interface PinchEvent {
  scale: number;
  focalX: number;
  numberOfPointers: number;
}

function getOffsetS({ plot, viewport }: ChartFrame, x: number): number {
  return createTimeScale(viewport.window, plot).getOffsetS(x);
}

function getSecondsPerPoint({ plot, viewport }: ChartFrame): number {
  return getWindowLengthS(viewport.window) / plot.width;
}

/**
 * Turns touch positions into times. A gesture is measured against the frame in which it started,
 * so its result does not depend on how many of its events React has rendered.
 */
export class TouchTracker {
  private pressX = 0;
  private drag?: { frame: ChartFrame; session: DragSession };
  private pinch?: { frame: ChartFrame; start: PinchEvent };

  /** iOS and Android restart a pan's translation on activation, so it cannot give this point. */
  recordPress(x: number): void {
    this.pressX = x;
  }

  tap(frame: ChartFrame, tool: ChartTool, x: number): void {
    tool.tap(getOffsetS(frame, x));
  }

  startDrag(frame: ChartFrame, startSession: ChartTool['startDrag'], x: number): void {
    if (this.pinch) return;
    const pressS = getOffsetS(frame, this.pressX);
    const session = startSession({ pressS, secondsPerPoint: getSecondsPerPoint(frame) });
    this.drag = session && { frame, session };
    this.moveDrag(x);
  }

  moveDrag(x: number): void {
    if (!this.drag) return;
    const { frame, session } = this.drag;
    const translationS = (x - this.pressX) * getSecondsPerPoint(frame);
    session.move({ offsetS: getOffsetS(frame, x), translationS });
  }

  endDrag(isCompleted: boolean): void {
    if (!isCompleted) this.drag?.session.cancel?.();
    this.drag = undefined;
  }

  startPinch(frame: ChartFrame, start: PinchEvent): void {
    this.endDrag(false);
    this.pinch = { frame, start };
  }

  movePinch({ scale, focalX, numberOfPointers }: PinchEvent): void {
    // The focal point jumps to the remaining finger when the other one lifts.
    if (!this.pinch || numberOfPointers < 2) return;
    const { frame, start } = this.pinch;
    const { plot, viewport } = frame;
    const focusS = getOffsetS(frame, start.focalX);
    const focusFraction = (focalX - plot.left) / plot.width;
    const factor = scale / start.scale;
    viewport.setWindow(zoomWindow(viewport.window, factor, focusS, viewport.spanS, focusFraction));
  }

  endPinch(): void {
    this.pinch = undefined;
  }
}
