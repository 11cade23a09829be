import type { PlotArea } from '@/core/charts/plot-area';

import { TouchTracker } from './touch-tracker';

// With a window of 0 to 100 s, x and the offset in seconds are equal.
const PLOT: PlotArea = {
  left: 0,
  right: 100,
  width: 100,
  top: 0,
  bottom: 50,
  height: 50,
  fontSize: 11,
};
const PINCH_START = { scale: 1, focalX: 50, numberOfPointers: 2 };

function setUpTracker() {
  const setWindow = jest.fn();
  const session = { move: jest.fn(), cancel: jest.fn() };
  return {
    tracker: new TouchTracker(),
    frame: { plot: PLOT, viewport: { window: { fromS: 0, toS: 100 }, spanS: 100, setWindow } },
    startSession: jest.fn(() => session),
    session,
    setWindow,
  };
}

describe('TouchTracker', () => {
  it('starts a drag at the press, not where the pan activated', () => {
    const { tracker, frame, startSession } = setUpTracker();
    tracker.recordPress(20);
    tracker.startDrag(frame, startSession, 30);
    expect(startSession).toHaveBeenCalledWith({ pressS: 20, secondsPerPoint: 1 });
  });

  it('cancels a drag when a pinch starts', () => {
    const { tracker, frame, startSession, session } = setUpTracker();
    tracker.startDrag(frame, startSession, 30);
    tracker.startPinch(frame, PINCH_START);
    expect(session.cancel).toHaveBeenCalledTimes(1);
  });

  it('starts no drag during a pinch', () => {
    const { tracker, frame, startSession } = setUpTracker();
    tracker.startPinch(frame, PINCH_START);
    tracker.startDrag(frame, startSession, 30);
    expect(startSession).not.toHaveBeenCalled();
  });

  it('keeps the pinched time under the fingers as they move', () => {
    const { tracker, frame, setWindow } = setUpTracker();
    tracker.startPinch(frame, PINCH_START);
    tracker.movePinch({ scale: 2, focalX: 20, numberOfPointers: 2 });
    expect(setWindow).toHaveBeenLastCalledWith({ fromS: 40, toS: 90 });
  });

  it('ignores the focal point after one finger has lifted', () => {
    const { tracker, frame, setWindow } = setUpTracker();
    tracker.startPinch(frame, PINCH_START);
    tracker.movePinch({ scale: 2, focalX: 90, numberOfPointers: 1 });
    expect(setWindow).not.toHaveBeenCalled();
  });
});
