const MIN_STATE_MAGNITUDE = 1e-30;

/**
 * Returns 0 for a negligible or NaN filter state. Without it, digital silence decays the state
 * into subnormal numbers, which are several times slower, and one NaN sample would persist.
 */
export function flushToZero(value: number): number {
  return Math.abs(value) > MIN_STATE_MAGNITUDE ? value : 0;
}
