import { useMutation } from '@tanstack/react-query';
import round from 'lodash/round';
import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/lib/run-in-slices';

export type TaskRunner = (options: Required<TaskOptions>) => Promise<void>;

/** Runs one long task at a time. Starting another, or leaving the screen, aborts it. */
export function useCancellableTask() {
  const controllerRef = useRef<AbortController>(undefined);
  const [fraction, setFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    gcTime: 0,
    meta: { hasInlineError: true },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    fraction,
    error: mutation.error,
    start(run: TaskRunner): void {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setFraction(0);
      // Whole percentages limit the renders of a long task to 100.
      const onProgress = (value: number) => setFraction(round(value, 2));
      mutation.mutate(() => run({ signal, onProgress }));
    },
    cancel(): void {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
