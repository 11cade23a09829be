import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { Weightings } from '@/core/format/level-symbols';
import type { BandLevel } from '@/core/records';
import { hasFlag, RecordFlag, type SampleRecord, UNMEASURED_FLAGS } from '@/core/sample-file';

import { BlockClassifier } from './block-classifier';
import { type BlockRange, mergeRanges, type TimeRange } from './excluded-ranges';
import { LevelAccumulator, type Levels, type Percentiles } from './level-accumulator';
import { summarizeRecords } from './level-totals';
import { RECORDS_PER_MINUTE } from './minute-grid';

// The current minute and the two before it.
const CHECKPOINT_COUNT = 3;

/** The state before record fromIndex, and the records of the minute that follows. */
interface Checkpoint {
  fromIndex: number;
  classifier: BlockClassifier;
  accumulator: LevelAccumulator;
  records: SampleRecord[];
}

/** Returns the first block that only one of the two excludes; Infinity when they are equal. */
function findFirstDifference(first: readonly BlockRange[], second: readonly BlockRange[]): number {
  const listEdges = (ranges: readonly BlockRange[]) => [
    ...ranges.flatMap(({ fromIndex, toIndex }) => [fromIndex, toIndex]),
    Infinity,
  ];
  const firstEdges = listEdges(first);
  const secondEdges = listEdges(second);
  const index = firstEdges.findIndex((edge, edgeIndex) => edge !== secondEdges[edgeIndex]);
  return index === -1 ? Infinity : Math.min(firstEdges[index], secondEdges[index]);
}

/** The results of a measurement in progress, at constant cost and memory for each block. */
export class RunningLevels {
  spanS = 0;
  durationS = 0;
  overloadCount = 0;

  private classifier: BlockClassifier;
  private accumulator: LevelAccumulator;
  private recordCount = 0;
  private wasOverloaded = false;
  private excludedRanges: BlockRange[] = [];
  private readonly checkpoints: Checkpoint[] = [];

  constructor({ freqWeighting, timeWeighting }: Weightings) {
    this.classifier = new BlockClassifier(timeWeighting);
    this.accumulator = new LevelAccumulator(freqWeighting);
  }

  /** Keeps record for up to three minutes, so the caller must not modify it. */
  add(record: SampleRecord): void {
    const isOverloaded = hasFlag(record, 0, RecordFlag.overload);
    if (isOverloaded && !this.wasOverloaded) this.overloadCount++;
    this.wasOverloaded = isOverloaded;
    this.spanS += BLOCK_DURATION_S;
    if (!hasFlag(record, 0, UNMEASURED_FLAGS)) this.durationS += BLOCK_DURATION_S;
    this.accumulate(record);
  }

  /**
   * Replaces the excluded ranges and revises the levels. A change within the last two minutes
   * always succeeds; one that starts before the oldest checkpoint returns false and has no effect.
   */
  setExcludedRanges(ranges: readonly TimeRange[]): boolean {
    const excludedRanges = mergeRanges(ranges);
    const changedIndex = findFirstDifference(this.excludedRanges, excludedRanges);
    const [oldest] = this.checkpoints;
    if (oldest && Math.max(0, changedIndex) < oldest.fromIndex) return false;

    this.excludedRanges = excludedRanges;
    if (!oldest) return true;
    const records = this.checkpoints.splice(0).flatMap((checkpoint) => checkpoint.records);
    this.recordCount = oldest.fromIndex;
    this.classifier = oldest.classifier;
    this.accumulator = oldest.accumulator;
    records.forEach((record) => this.accumulate(record));
    return true;
  }

  getLevels(): Levels {
    return this.accumulator.getLevels();
  }

  getPercentiles(): Percentiles {
    return this.accumulator.getPercentiles();
  }

  getBands(): BandLevel[] {
    return this.accumulator.getBands();
  }

  private accumulate(record: SampleRecord): void {
    if (this.recordCount % RECORDS_PER_MINUTE === 0) this.addCheckpoint();
    this.checkpoints[this.checkpoints.length - 1].records.push(record);
    const uses = this.classifier.classifyRecords(record, this.recordCount, this.excludedRanges);
    this.accumulator.add(summarizeRecords(record, uses));
    this.recordCount++;
  }

  private addCheckpoint(): void {
    if (this.checkpoints.length === CHECKPOINT_COUNT) this.checkpoints.shift();
    this.checkpoints.push({
      fromIndex: this.recordCount,
      classifier: this.classifier.clone(),
      accumulator: this.accumulator.clone(),
      records: [],
    });
  }
}
