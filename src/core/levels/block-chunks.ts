import { BlockClassifier } from './block-classifier';
import { mergeRanges, type TimeRange } from './excluded-ranges';
import { RECORDS_PER_MINUTE } from './minute-grid';
import type { SampleSource } from './sample-source';

export interface BlockChunk {
  firstIndex: number;
  recordCount: number;
  records: Int16Array;
  /** The BlockUse bits of each record. */
  uses: Uint16Array;
}

/** Yields every record, 60 s at a time from record 0, with the results that each one enters. */
export function* iterateBlockChunks(
  source: SampleSource,
  excludedRanges: readonly TimeRange[],
): Generator<BlockChunk, void, undefined> {
  const ranges = mergeRanges(excludedRanges);
  const classifier = new BlockClassifier(source.timeWeighting);
  for (let firstIndex = 0; firstIndex < source.recordCount; firstIndex += RECORDS_PER_MINUTE) {
    const recordCount = Math.min(RECORDS_PER_MINUTE, source.recordCount - firstIndex);
    const records = source.readRecords({
      fromIndex: firstIndex,
      toIndex: firstIndex + recordCount,
    });
    const uses = classifier.classifyRecords(records, firstIndex, ranges);
    yield { firstIndex, recordCount, records, uses };
  }
}
