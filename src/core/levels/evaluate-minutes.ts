import { BlockClassifier } from './block-classifier';
import {
  type BlockRange,
  containsBlocks,
  mergeRanges,
  overlapsBlocks,
  type TimeRange,
} from './excluded-ranges';
import { createTotals, type LevelSummary, summarizeRecords, Total } from './level-totals';
import { getMinuteBlocks, getMinuteCount } from './minute-grid';
import type { SampleSource } from './sample-source';
import type { Steps } from './steps';
import { type MinuteSummary, readMinuteSummary } from './summary-file';

function summarizeBreak({ totals: storedTotals }: MinuteSummary): LevelSummary {
  const totals = createTotals();
  totals[Total.measuredCount] = storedTotals[Total.measuredCount];
  totals[Total.excludedCount] = storedTotals[Total.measuredCount];
  return { totals, fastLevels: new Int16Array(0) };
}

function evaluateMinute(
  source: SampleSource,
  stored: MinuteSummary,
  blocks: BlockRange,
  excludedRanges: readonly BlockRange[],
  classifier: BlockClassifier,
): LevelSummary {
  const measuredCount = stored.totals[Total.measuredCount];
  const ranges = excludedRanges.filter((range) => overlapsBlocks(range, blocks));

  const hasBreak = ranges.length > 0 || measuredCount < blocks.toIndex - blocks.fromIndex;
  if (!hasBreak && classifier.isSettled()) return stored;

  if (measuredCount === 0 || ranges.some((range) => containsBlocks(range, blocks))) {
    classifier.skipBreak(stored.lastFastLevel, stored.lastSelectedLevel);
    return summarizeBreak(stored);
  }

  const records = source.readRecords(blocks);
  return summarizeRecords(records, classifier.classifyRecords(records, blocks.fromIndex, ranges));
}

/**
 * Passes each minute's contribution to onMinute, in order. Reads the sample file only for the
 * minutes in which a break begins, ends or still affects the levels.
 */
export function* evaluateMinutes(
  source: SampleSource,
  summaryFile: ArrayBuffer,
  excludedRanges: readonly TimeRange[],
  onMinute: (summary: LevelSummary, minuteIndex: number) => void,
): Steps<void> {
  const { grid, recordCount } = source;
  const minuteCount = getMinuteCount(grid, recordCount);
  const ranges = mergeRanges(excludedRanges);
  const classifier = new BlockClassifier(source.timeWeighting);
  for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
    const stored = readMinuteSummary(summaryFile, minuteIndex);
    const blocks = getMinuteBlocks(grid, minuteIndex, recordCount);
    onMinute(evaluateMinute(source, stored, blocks, ranges, classifier), minuteIndex);
    yield (minuteIndex + 1) / minuteCount;
  }
}
