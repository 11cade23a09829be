import type { Steps } from '@/core/levels/steps';
import type { Clock } from '@/services';

import { throwIfAborted } from './abort';

const SLICE_DURATION_MS = 12;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the fraction that is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Runs steps to the end, and lets audio and touch events run between slices of the work. */
export async function runInSlices<Result>(
  clock: Pick<Clock, 'getMonotonicMs' | 'yieldToEventLoop'>,
  steps: Steps<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let sliceStartMs = clock.getMonotonicMs();
  for (;;) {
    throwIfAborted(signal);
    const step = steps.next();
    if (step.done) {
      onProgress?.(1);
      return step.value;
    }
    if (clock.getMonotonicMs() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicMs();
    }
  }
}

/** Returns the options for one of partCount equal parts of a task. */
export function getPartOptions(
  { signal, onProgress }: TaskOptions,
  partIndex: number,
  partCount: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.((partIndex + fraction) / partCount) };
}
