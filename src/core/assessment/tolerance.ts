/** Absorbs floating-point error when a level difference is exactly at a threshold. */
export const COMPARISON_TOLERANCE_DB = 1e-9;
