import isEqual from 'lodash/isEqual';

import type { Results } from '@/core/records';
import { FIELD_COUNT, hasFlag, RecordField, RecordFlag } from '@/core/sample-file';

import { BlockClassifier, BlockUse } from './block-classifier';
import { decodeEnergy, toLevelDb } from './decibels';
import { evaluateMinutes } from './evaluate-minutes';
import { type BlockRange, containsBlocks, mergeRanges, type TimeRange } from './excluded-ranges';
import { Total } from './level-totals';
import { getMinuteBlocks } from './minute-grid';
import type { SampleSource } from './sample-source';
import type { Steps } from './steps';

/** Returns the LAeq that the results have with excludedRanges, fast enough for each drag event. */
export type LaeqPreview = (
  excludedRanges: readonly TimeRange[],
) => Pick<Results, 'laeq' | 'isLowerBound'>;

interface EnergySum {
  energy: number;
  blockCount: number;
  overloadedCount: number;
}

interface PreviewMinute {
  blocks: BlockRange;
  /** blocks and the block before them: a break there removes the first block from Leq. */
  context: BlockRange;
  unexcludedSum: EnergySum;
  /** The latest sum from the records, so that a drag rereads only the minutes that it changes. */
  cached?: { ranges: BlockRange[]; sum: EnergySum };
}

const EMPTY_SUM: EnergySum = { energy: 0, blockCount: 0, overloadedCount: 0 };

function sumRecords(
  source: SampleSource,
  { blocks, context }: PreviewMinute,
  ranges: readonly BlockRange[],
): EnergySum {
  const records = source.readRecords(context);
  const classifier = new BlockClassifier(source.timeWeighting);
  const uses = classifier.classifyRecords(records, context.fromIndex, ranges);
  const sum = { ...EMPTY_SUM };
  for (let index = blocks.fromIndex - context.fromIndex; index < uses.length; index++) {
    if (!(uses[index] & BlockUse.leq)) continue;
    sum.energy += decodeEnergy(records[index * FIELD_COUNT + RecordField.laeq]);
    sum.blockCount++;
    if (hasFlag(records, index, RecordFlag.overload)) sum.overloadedCount++;
  }
  return sum;
}

/** ranges are the excluded ranges that overlap minute.context. */
function sumMinute(source: SampleSource, minute: PreviewMinute, ranges: BlockRange[]): EnergySum {
  if (ranges.length === 0) return minute.unexcludedSum;
  if (containsBlocks(ranges[0], minute.blocks)) return EMPTY_SUM;
  if (!minute.cached || !isEqual(minute.cached.ranges, ranges)) {
    minute.cached = { ranges, sum: sumRecords(source, minute, ranges) };
  }
  return minute.cached.sum;
}

export function* prepareLaeqPreview(
  source: SampleSource,
  summaryFile: ArrayBuffer,
): Steps<LaeqPreview> {
  const minutes: PreviewMinute[] = [];
  yield* evaluateMinutes(source, summaryFile, [], ({ totals }, minuteIndex) => {
    const blocks = getMinuteBlocks(source.grid, minuteIndex, source.recordCount);
    minutes.push({
      blocks,
      context: { fromIndex: Math.max(0, blocks.fromIndex - 1), toIndex: blocks.toIndex },
      unexcludedSum: {
        energy: totals[Total.energyA],
        blockCount: totals[Total.leqCount],
        overloadedCount: totals[Total.overloadedLeqCount],
      },
    });
  });

  return (excludedRanges) => {
    const ranges = mergeRanges(excludedRanges);
    const total = { ...EMPTY_SUM };
    let firstRange = 0;
    let endRange = 0;
    for (const minute of minutes) {
      while (ranges[firstRange]?.toIndex <= minute.context.fromIndex) firstRange++;
      while (ranges[endRange]?.fromIndex < minute.context.toIndex) endRange++;
      const sum = sumMinute(source, minute, ranges.slice(firstRange, endRange));
      total.energy += sum.energy;
      total.blockCount += sum.blockCount;
      total.overloadedCount += sum.overloadedCount;
    }
    return {
      laeq: toLevelDb(total.energy / total.blockCount),
      isLowerBound: total.overloadedCount > 0,
    };
  };
}
