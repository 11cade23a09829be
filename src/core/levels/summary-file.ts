import { FIELD_COUNT, NO_LEVEL, RecordField } from '@/core/sample-file';

import { BlockClassifier } from './block-classifier';
import { type LevelSummary, summarizeRecords, Total, TOTAL_COUNT } from './level-totals';
import { CHECKSUM_BYTE_COUNT, type MinuteFileFormat } from './minute-file';
import { RECORDS_PER_MINUTE } from './minute-grid';

// An entry holds LevelTotals, then these 16-bit fields.
const LevelField = { lastFast: 0, lastSelected: 1, firstFast: 2 } as const;
const LEVEL_FIELD_COUNT = LevelField.firstFast + RECORDS_PER_MINUTE;
const TOTALS_BYTE_COUNT = TOTAL_COUNT * Float64Array.BYTES_PER_ELEMENT;

/** totals and fastLevels hold only for a minute that no break touches or affects. */
export interface MinuteSummary extends LevelSummary {
  /** The detectors' stored levels in the last record that has them, or NO_LEVEL. */
  lastFastLevel: number;
  lastSelectedLevel: number;
}

function findLastLevel(records: Int16Array, field: number): number {
  for (let index = records.length - FIELD_COUNT + field; index >= 0; index -= FIELD_COUNT) {
    if (records[index] !== NO_LEVEL) return records[index];
  }
  return NO_LEVEL;
}

/** Gives results and intervals without the sample file. */
export const SUMMARY_FILE: MinuteFileFormat = {
  fileName: 'summary.bin',
  entryByteCount:
    TOTALS_BYTE_COUNT + LEVEL_FIELD_COUNT * Int16Array.BYTES_PER_ELEMENT + CHECKSUM_BYTE_COUNT,

  writeEntry(entry, records) {
    // The time weighting matters only after a break.
    const uses = new BlockClassifier('F').classifyRecords(records, 0, []);
    const { totals, fastLevels } = summarizeRecords(records, uses);
    new Float64Array(entry, 0, TOTAL_COUNT).set(totals);
    const levels = new Int16Array(entry, TOTALS_BYTE_COUNT, LEVEL_FIELD_COUNT);
    levels[LevelField.lastFast] = findLastLevel(records, RecordField.laf);
    levels[LevelField.lastSelected] = findLastLevel(records, RecordField.selected);
    levels.set(fastLevels, LevelField.firstFast);
  },
};

export function readMinuteSummary(summaryFile: ArrayBuffer, minuteIndex: number): MinuteSummary {
  const byteOffset = minuteIndex * SUMMARY_FILE.entryByteCount;
  const totals = new Float64Array(summaryFile, byteOffset, TOTAL_COUNT);
  const levels = new Int16Array(summaryFile, byteOffset + TOTALS_BYTE_COUNT, LEVEL_FIELD_COUNT);
  const { firstFast } = LevelField;
  return {
    totals,
    fastLevels: levels.subarray(firstFast, firstFast + totals[Total.measuredCount]),
    lastFastLevel: levels[LevelField.lastFast],
    lastSelectedLevel: levels[LevelField.lastSelected],
  };
}
