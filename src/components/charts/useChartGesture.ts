import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { PlotArea } from '@/core/charts/plot-area';
import type { ChartViewport } from '@/hooks/useChartViewport';

import type { ChartTool } from './chart-tool';
import { TouchTracker } from './touch-tracker';

// A horizontal move claims the touch; a vertical one leaves it to the enclosing scroll view.
const ACTIVATION_DISTANCE = 8;
const SCROLL_DISTANCE = 14;
const LONG_PRESS_MS = 250;

/** Every callback runs on the JavaScript thread, since each one sets React state. */
export function useChartGesture(plot: PlotArea, viewport: ChartViewport, tool: ChartTool) {
  const [tracker] = useState(() => new TouchTracker());
  const frame = { plot, viewport };

  function bindDrag(pan: PanGesture, startSession: ChartTool['startDrag'] | undefined) {
    return pan
      .runOnJS(true)
      .enabled(startSession !== undefined)
      .maxPointers(1)
      .onBegin(({ x }) => tracker.recordPress(x))
      .onStart(({ x }) => startSession && tracker.startDrag(frame, startSession, x))
      .onUpdate(({ x }) => tracker.moveDrag(x))
      .onEnd((_event, isCompleted) => tracker.endDrag(isCompleted));
  }

  const drag = bindDrag(Gesture.Pan(), tool.startDrag)
    .withTestId('chart-drag')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]);

  const heldDrag = bindDrag(Gesture.Pan(), tool.startHeldDrag)
    .withTestId('chart-held-drag')
    .activateAfterLongPress(LONG_PRESS_MS);

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x }) => tracker.tap(frame, tool, x));

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .runOnJS(true)
    .onStart((event) => tracker.startPinch(frame, event))
    .onUpdate((event) => tracker.movePinch(event))
    .onEnd(() => tracker.endPinch());

  // Simultaneous, since the first finger can start a drag before the second one lands.
  return Gesture.Simultaneous(pinch, Gesture.Race(heldDrag, drag, tap));
}
