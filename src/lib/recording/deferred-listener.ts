import type { CaptureListener } from '@/services';

/** Queues a capture's events until attach is called, so that none is lost during a write. */
export function createDeferredListener() {
  const queuedEvents: ((target: CaptureListener) => void)[] = [];
  let target: CaptureListener | undefined;

  function dispatch(event: (target: CaptureListener) => void): void {
    if (target) event(target);
    else queuedEvents.push(event);
  }

  const listener: CaptureListener = {
    onSamples(samples) {
      // The capture may reuse its buffer after this call.
      const ownedSamples = target ? samples : samples.slice();
      dispatch((receiver) => receiver.onSamples(ownedSamples));
    },
    onInterruption: (cause) => dispatch((receiver) => receiver.onInterruption(cause)),
    onPauseRequest: (isPaused) => dispatch((receiver) => receiver.onPauseRequest?.(isPaused)),
  };

  function attach(receiver: CaptureListener): void {
    target = receiver;
    for (const event of queuedEvents.splice(0)) event(receiver);
  }

  return { listener, attach };
}
