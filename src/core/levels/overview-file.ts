import { BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { getRecordCount, hasFlag, RecordFlag } from '@/core/sample-file';

import { CELL_FIELD_COUNT, CellField, Envelope } from './envelope';
import { CHECKSUM_BYTE_COUNT, type MinuteFileFormat } from './minute-file';
import { RECORDS_PER_MINUTE } from './minute-grid';

const FINE_CELL_BLOCK_COUNT = 5 * BLOCKS_PER_SECOND;
const FINE_CELLS_PER_MINUTE = RECORDS_PER_MINUTE / FINE_CELL_BLOCK_COUNT;

// The 16-bit fields of an entry.
const EntryField = {
  overloadCount: 0,
  startsOverloaded: 1,
  endsOverloaded: 2,
  minuteCell: 3,
  firstFineCell: 3 + CELL_FIELD_COUNT,
} as const;
const ENTRY_FIELD_COUNT =
  EntryField.firstFineCell +
  FINE_CELLS_PER_MINUTE * CELL_FIELD_COUNT +
  CHECKSUM_BYTE_COUNT / Int16Array.BYTES_PER_ELEMENT;

/** One resolution of the overview. Cell 0 begins where minute 0 begins. */
export interface CellResolution {
  blockCount: number;
  getCellOffset(cellIndex: number): number;
}

/** From the coarsest to the finest. */
export const CELL_RESOLUTIONS: readonly CellResolution[] = [
  {
    blockCount: RECORDS_PER_MINUTE,
    getCellOffset: (cellIndex) => cellIndex * ENTRY_FIELD_COUNT + EntryField.minuteCell,
  },
  {
    blockCount: FINE_CELL_BLOCK_COUNT,
    getCellOffset: (cellIndex) =>
      Math.floor(cellIndex / FINE_CELLS_PER_MINUTE) * ENTRY_FIELD_COUNT +
      EntryField.firstFineCell +
      (cellIndex % FINE_CELLS_PER_MINUTE) * CELL_FIELD_COUNT,
  },
];

function writeOverloads(fields: Int16Array, records: Int16Array): void {
  const recordCount = getRecordCount(records);
  let wasOverloaded = false;
  for (let index = 0; index < recordCount; index++) {
    const isOverloaded = hasFlag(records, index, RecordFlag.overload);
    if (isOverloaded && !wasOverloaded) fields[EntryField.overloadCount]++;
    wasOverloaded = isOverloaded;
  }
  fields[EntryField.startsOverloaded] = Number(hasFlag(records, 0, RecordFlag.overload));
  fields[EntryField.endsOverloaded] = Number(wasOverloaded);
}

function writeCells(fields: Int16Array, records: Int16Array, leadBlockCount: number): void {
  const recordCount = getRecordCount(records);
  for (const { blockCount, getCellOffset } of CELL_RESOLUTIONS) {
    for (let cellIndex = 0; cellIndex < RECORDS_PER_MINUTE / blockCount; cellIndex++) {
      const startIndex = cellIndex * blockCount - leadBlockCount;
      const envelope = new Envelope();
      const toIndex = Math.min(recordCount, startIndex + blockCount);
      envelope.addRecords(records, Math.max(0, startIndex), toIndex);
      envelope.writeCell(fields, getCellOffset(cellIndex));
    }
  }
}

/** Gives long charts, the duration and the overload count without the sample file. */
export const OVERVIEW_FILE: MinuteFileFormat = {
  fileName: 'overview.bin',
  entryByteCount: ENTRY_FIELD_COUNT * Int16Array.BYTES_PER_ELEMENT,

  writeEntry(entry, records, leadBlockCount) {
    const fields = new Int16Array(entry);
    writeOverloads(fields, records);
    writeCells(fields, records, leadBlockCount);
  },
};

export function readOverviewTotals(overview: Int16Array) {
  let measuredCount = 0;
  let overloadCount = 0;
  let wasOverloaded = false;
  for (let offset = 0; offset < overview.length; offset += ENTRY_FIELD_COUNT) {
    measuredCount += overview[offset + EntryField.minuteCell + CellField.measuredCount];
    overloadCount += overview[offset + EntryField.overloadCount];
    // An episode that crosses into this minute was counted in the previous one.
    if (wasOverloaded && overview[offset + EntryField.startsOverloaded]) overloadCount--;
    wasOverloaded = overview[offset + EntryField.endsOverloaded] === 1;
  }
  return { durationS: measuredCount * BLOCK_DURATION_S, overloadCount };
}
