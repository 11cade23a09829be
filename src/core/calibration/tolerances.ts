import { roundAsPrinted } from '@/core/format/numbers';

export const MAX_OFFSET_DB = 3;
export const MAX_DEVIATION_DB = 0.1;
export const MAX_DRIFT_DB = 0.5;

/** Compares at the printed resolution of 0.1 dB, so that a verdict never contradicts its figure. */
export function isWithinLimit(differenceDb: number, limitDb: number): boolean {
  return Math.abs(roundAsPrinted(differenceDb)) <= limitDb;
}
