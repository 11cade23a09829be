import { FIELD_COUNT, RecordField } from '@/core/sample-file';

import { BlockClassifier, BlockUse } from './block-classifier';
import { decodeEnergy, toLevelDb } from './decibels';
import { evaluateMinutes } from './evaluate-minutes';
import {
  type BlockRange,
  containsBlocks,
  mergeRanges,
  overlapsBlocks,
  type TimeRange,
} from './excluded-ranges';
import { Total } from './level-totals';
import { getMinuteBlocks } from './minute-grid';
import type { SampleSource } from './sample-source';
import type { Steps } from './steps';

/** Returns the LAeq that the results have with excludedRanges, fast enough for each drag event. */
export type LaeqPreview = (excludedRanges: readonly TimeRange[]) => number | undefined;

interface EnergySum {
  energy: number;
  blockCount: number;
}

interface PreviewMinute {
  blocks: BlockRange;
  /** blocks and the block before them: a break there removes the first block from Leq. */
  context: BlockRange;
  unexcludedSum: EnergySum;
}

const EMPTY_SUM: EnergySum = { energy: 0, blockCount: 0 };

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
  }
  return sum;
}

function sumMinute(
  source: SampleSource,
  minute: PreviewMinute,
  ranges: readonly BlockRange[],
  nextRange: BlockRange | undefined,
): EnergySum {
  if (!nextRange || !overlapsBlocks(nextRange, minute.context)) return minute.unexcludedSum;
  if (containsBlocks(nextRange, minute.blocks)) return EMPTY_SUM;
  return sumRecords(source, minute, ranges);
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
      unexcludedSum: { energy: totals[Total.energyA], blockCount: totals[Total.leqCount] },
    });
  });

  return (excludedRanges) => {
    const ranges = mergeRanges(excludedRanges);
    const total = { ...EMPTY_SUM };
    let rangeIndex = 0;
    for (const minute of minutes) {
      while (ranges[rangeIndex]?.toIndex <= minute.context.fromIndex) rangeIndex++;
      const { energy, blockCount } = sumMinute(source, minute, ranges, ranges[rangeIndex]);
      total.energy += energy;
      total.blockCount += blockCount;
    }
    return toLevelDb(total.energy / total.blockCount);
  };
}
