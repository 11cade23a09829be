import { BAND_CENTERS_HZ, type MeterBlock } from '@/core/dsp/meter-block';

/**
 * One 125 ms block as FIELD_COUNT 16-bit fields. Levels are "stored levels": hundredths of a dB.
 * Functions that take `records` and `recordIndex` read from consecutive records in one array.
 */
export type SampleRecord = Int16Array;

export const RecordField = {
  flags: 0,
  laeq: 1,
  lceq: 2,
  lzeq: 3,
  laf: 4,
  lafMax: 5,
  lafMin: 6,
  lcPeak: 7,
  selected: 8,
  selectedMax: 9,
  selectedMin: 10,
  /** The bands follow in the order of BAND_CENTERS_HZ. */
  firstBand: 11,
} as const;

export const RecordFlag = { overload: 1, paused: 2, gap: 4 } as const;

/** A record with one of these flags is not measured time. */
export const UNMEASURED_FLAGS = RecordFlag.paused | RecordFlag.gap;

export const BAND_COUNT = BAND_CENTERS_HZ.length;
export const FIELD_COUNT = RecordField.firstBand + BAND_COUNT;
export const RECORD_BYTE_COUNT = FIELD_COUNT * Int16Array.BYTES_PER_ELEMENT;

export const STORED_UNITS_PER_DB = 100;
/** The stored level for no data. It sorts below every level, and its energy is negligible. */
export const NO_LEVEL = -32768;
const MAX_STORED_LEVEL = 32767;

export function encodeLevel(levelDb: number): number {
  const storedLevel = Math.round(levelDb * STORED_UNITS_PER_DB);
  return storedLevel > NO_LEVEL ? Math.min(storedLevel, MAX_STORED_LEVEL) : NO_LEVEL;
}

/** Returns undefined for NO_LEVEL and for the infinite start value of a maximum or minimum. */
export function decodeLevel(storedLevel: number): number | undefined {
  const isLevel = storedLevel > NO_LEVEL && storedLevel <= MAX_STORED_LEVEL;
  return isLevel ? storedLevel / STORED_UNITS_PER_DB : undefined;
}

/** Stands for 125 ms without audio. Shared: never modify it. */
export const GAP_RECORD: SampleRecord = new Int16Array(FIELD_COUNT).fill(NO_LEVEL);
GAP_RECORD[RecordField.flags] = RecordFlag.gap;

/**
 * Returns a new record whose levels are 10 lg(mean square) + levelOffsetDb. A paused record keeps
 * its levels, which the decay rules need, but is never flagged as overloaded.
 */
export function encodeRecord(
  block: MeterBlock,
  levelOffsetDb: number,
  isPaused = false,
): SampleRecord {
  const encode = (meanSquare: number) => encodeLevel(10 * Math.log10(meanSquare) + levelOffsetDb);
  const record = new Int16Array(FIELD_COUNT);
  if (isPaused) record[RecordField.flags] = RecordFlag.paused;
  else if (block.isOverloaded) record[RecordField.flags] = RecordFlag.overload;
  record[RecordField.laeq] = encode(block.meanSquareA);
  record[RecordField.lceq] = encode(block.meanSquareC);
  record[RecordField.lzeq] = encode(block.meanSquareZ);
  record[RecordField.laf] = encode(block.fastA.last);
  record[RecordField.lafMax] = encode(block.fastA.max);
  record[RecordField.lafMin] = encode(block.fastA.min);
  record[RecordField.lcPeak] = encode(block.peakSquareC);
  record[RecordField.selected] = encode(block.selected.last);
  record[RecordField.selectedMax] = encode(block.selected.max);
  record[RecordField.selectedMin] = encode(block.selected.min);
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    record[RecordField.firstBand + bandIndex] = encode(block.bandMeanSquares[bandIndex]);
  }
  return record;
}

export function getRecordCount(records: Int16Array): number {
  return records.length / FIELD_COUNT;
}

export function getFlags(records: Int16Array, recordIndex: number): number {
  return records[recordIndex * FIELD_COUNT + RecordField.flags];
}

/** Returns true when the record has any of the RecordFlag bits in flagMask. */
export function hasFlag(records: Int16Array, recordIndex: number, flagMask: number): boolean {
  return (getFlags(records, recordIndex) & flagMask) !== 0;
}

export function getLevelDb(
  records: Int16Array,
  recordIndex: number,
  field: number,
): number | undefined {
  return decodeLevel(records[recordIndex * FIELD_COUNT + field]);
}
