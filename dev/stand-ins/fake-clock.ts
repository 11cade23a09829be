import type { Clock } from '@/services';

export interface FakeClock extends Clock {
  /** Advances the wall clock and the monotonic clock. */
  advanceMs(durationMs: number): void;
  /** Makes the wall clock jump, leaving the monotonic clock unchanged. */
  setNow(now: Date | string): void;
}

/** Stands still between calls of advanceMs unless getElapsedMs supplies a running time base. */
export function createFakeClock(startedAt: Date | string, getElapsedMs = () => 0): FakeClock {
  let advancedMs = 0;
  const getMonotonicMs = () => getElapsedMs() + advancedMs;
  let epochOffsetMs = new Date(startedAt).getTime() - getMonotonicMs();

  return {
    getNow: () => new Date(epochOffsetMs + getMonotonicMs()),
    getMonotonicMs,
    yieldToEventLoop: () => Promise.resolve(),
    advanceMs(durationMs) {
      advancedMs += durationMs;
    },
    setNow(now) {
      epochOffsetMs = new Date(now).getTime() - getMonotonicMs();
    },
  };
}
