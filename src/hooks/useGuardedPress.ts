import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps onPress so that a repeat is ignored for DOUBLE_TAP_INTERVAL_MS, and for as long as a
 * promise that onPress returned is pending.
 */
export function useGuardedPress(onPress: (() => unknown) | undefined): () => Promise<void> {
  const isBlockedRef = useRef(false);

  return async () => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    const interval = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    try {
      await onPress?.();
    } finally {
      void interval.then(() => (isBlockedRef.current = false));
    }
  };
}
