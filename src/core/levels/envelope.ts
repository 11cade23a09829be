import {
  encodeLevel,
  FIELD_COUNT,
  NO_LEVEL,
  RecordField,
  UNMEASURED_FLAGS,
} from '@/core/sample-file';

import { decodeEnergy, toLevelDb } from './decibels';

/** The 16-bit fields of a cell, which is an Envelope in the overview file. */
export const CellField = { flags: 0, measuredCount: 1, mean: 2, min: 3, max: 4 } as const;
export const CELL_FIELD_COUNT = 5;

/** The mean and the extremes of the selected weighting over the measured blocks of a period. */
export class Envelope {
  /** The union of the records' RecordFlag bits. */
  flags = 0;
  measuredCount = 0;
  minLevel = Infinity;
  maxLevel = NO_LEVEL;
  private energy = 0;

  getMeanDb(): number | undefined {
    return toLevelDb(this.energy / this.measuredCount);
  }

  addRecords(records: Int16Array, fromIndex: number, toIndex: number): void {
    const { flags, selected, selectedMin, selectedMax } = RecordField;
    for (let index = fromIndex; index < toIndex; index++) {
      const offset = index * FIELD_COUNT;
      this.flags |= records[offset + flags];
      if (records[offset + flags] & UNMEASURED_FLAGS) continue;
      const minLevel = records[offset + selectedMin];
      this.addLevels(1, records[offset + selected], minLevel, records[offset + selectedMax]);
    }
  }

  addCell(cells: Int16Array, offset: number): void {
    const { flags, measuredCount, mean, min, max } = CellField;
    const blockCount = cells[offset + measuredCount];
    this.flags |= cells[offset + flags];
    if (blockCount === 0) return;
    this.addLevels(blockCount, cells[offset + mean], cells[offset + min], cells[offset + max]);
  }

  writeCell(cells: Int16Array, offset: number): void {
    cells[offset + CellField.flags] = this.flags;
    if (this.measuredCount === 0) return;
    cells[offset + CellField.measuredCount] = this.measuredCount;
    cells[offset + CellField.mean] = encodeLevel(this.getMeanDb() ?? -Infinity);
    cells[offset + CellField.min] = this.minLevel;
    cells[offset + CellField.max] = this.maxLevel;
  }

  private addLevels(blockCount: number, mean: number, min: number, max: number): void {
    this.measuredCount += blockCount;
    this.energy += blockCount * decodeEnergy(mean);
    if (min < this.minLevel) this.minLevel = min;
    if (max > this.maxLevel) this.maxLevel = max;
  }
}
