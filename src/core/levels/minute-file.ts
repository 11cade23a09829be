import { getMinuteBlocks, type MinuteGrid, RECORDS_PER_MINUTE } from './minute-grid';

// Raise it when the layout or the meaning of any minute file changes: old files are then rebuilt.
const FORMAT_VERSION = 1;
const WORD_BYTE_COUNT = Int32Array.BYTES_PER_ELEMENT;

export const CHECKSUM_BYTE_COUNT = WORD_BYTE_COUNT;

/** A file that is derived from the sample file and has one fixed-size entry for each minute. */
export interface MinuteFileFormat {
  fileName: string;
  /** Includes the checksum, which ends the entry. */
  entryByteCount: number;
  /** Fills the zeroed entry. leadBlockCount blocks of the minute precede the first of records. */
  writeEntry(entry: ArrayBuffer, records: Int16Array, leadBlockCount: number): void;
}

/**
 * Opening a measurement checks every entry, and a bytewise CRC is too slow for that on Hermes.
 * The seed also rejects an entry from another minute, start time or format version.
 */
function computeChecksum(
  words: Int32Array,
  fromIndex: number,
  toIndex: number,
  grid: MinuteGrid,
  minuteIndex: number,
): number {
  let checksum = FORMAT_VERSION;
  for (const seed of [grid.firstMinuteMs, grid.leadBlockCount, minuteIndex]) {
    checksum = (checksum * 8191 + seed) | 0;
  }
  for (let index = fromIndex; index < toIndex; index++) {
    checksum = (checksum * 8191 + words[index]) | 0;
  }
  return checksum;
}

/** Returns the entry for records, which are all the records of minute minuteIndex. */
export function encodeMinuteEntry(
  format: MinuteFileFormat,
  grid: MinuteGrid,
  minuteIndex: number,
  records: Int16Array,
): Uint8Array {
  const entry = new ArrayBuffer(format.entryByteCount);
  const { fromIndex, toIndex } = getMinuteBlocks(grid, minuteIndex);
  format.writeEntry(entry, records, RECORDS_PER_MINUTE - (toIndex - fromIndex));
  const words = new Int32Array(entry);
  const checksumIndex = words.length - 1;
  words[checksumIndex] = computeChecksum(words, 0, checksumIndex, grid, minuteIndex);
  return new Uint8Array(entry);
}

/** Checks the entry for minuteIndex in fileWords, a view of the whole file. */
export function isMinuteEntryValid(
  format: MinuteFileFormat,
  grid: MinuteGrid,
  minuteIndex: number,
  fileWords: Int32Array,
): boolean {
  const entryWordCount = format.entryByteCount / WORD_BYTE_COUNT;
  const fromIndex = minuteIndex * entryWordCount;
  const checksumIndex = fromIndex + entryWordCount - 1;
  const checksum = computeChecksum(fileWords, fromIndex, checksumIndex, grid, minuteIndex);
  return fileWords[checksumIndex] === checksum;
}
