import { BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';

import type { BlockRange } from './excluded-ranges';

export const RECORDS_PER_MINUTE = 60 * BLOCKS_PER_SECOND;
export const MINUTE_MS = 60_000;

const BLOCK_MS = BLOCK_DURATION_S * 1000;

/**
 * Divides a measurement's records into minutes of the clock, each boundary rounded to the nearest
 * block, so that a clock-aligned interval is a whole number of minutes. Minute 0 holds record 0.
 */
export interface MinuteGrid {
  /** The instant at which minute 0 begins. */
  firstMinuteMs: number;
  /** The blocks of minute 0 that precede record 0. */
  leadBlockCount: number;
}

export function createMinuteGrid(startedAt: string): MinuteGrid {
  const startBlockIndex = Math.round(Date.parse(startedAt) / BLOCK_MS);
  const epochMinuteIndex = Math.floor(startBlockIndex / RECORDS_PER_MINUTE);
  return {
    firstMinuteMs: epochMinuteIndex * MINUTE_MS,
    leadBlockCount: startBlockIndex - epochMinuteIndex * RECORDS_PER_MINUTE,
  };
}

export function getMinuteBlocks(
  { leadBlockCount }: MinuteGrid,
  minuteIndex: number,
  recordCount = Infinity,
): BlockRange {
  const startIndex = minuteIndex * RECORDS_PER_MINUTE - leadBlockCount;
  return {
    fromIndex: Math.max(0, startIndex),
    toIndex: Math.min(recordCount, startIndex + RECORDS_PER_MINUTE),
  };
}

/** Counts the minutes that hold at least one record. */
export function getMinuteCount({ leadBlockCount }: MinuteGrid, recordCount: number): number {
  return recordCount === 0 ? 0 : Math.ceil((leadBlockCount + recordCount) / RECORDS_PER_MINUTE);
}

/** Counts the minutes whose last block has been recorded. */
export function getCompleteMinuteCount(
  { leadBlockCount }: MinuteGrid,
  recordCount: number,
): number {
  return Math.floor((leadBlockCount + recordCount) / RECORDS_PER_MINUTE);
}
