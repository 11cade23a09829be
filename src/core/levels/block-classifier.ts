import { BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { TIME_CONSTANTS_S } from '@/core/dsp/time-weighting';
import type { TimeWeighting } from '@/core/records';
import {
  FIELD_COUNT,
  getRecordCount,
  NO_LEVEL,
  RecordField,
  STORED_UNITS_PER_DB,
  UNMEASURED_FLAGS,
} from '@/core/sample-file';

import { type BlockRange, overlapsBlocks } from './excluded-ranges';

/** Bits that name the results which a block enters. A paused block and a gap have none. */
export const BlockUse = {
  /** Every Leq, LAE and the peak. */
  leq: 1,
  bands: 2,
  percentiles: 4,
  fastMax: 8,
  fastMin: 16,
  selectedMax: 32,
  selectedMin: 64,
  /** Measured, and enters no result because it lies in an excluded range. */
  excluded: 128,
  measured: 256,
} as const;

const EXCLUDED_USES = BlockUse.measured | BlockUse.excluded;
const ALL_USES = Object.values(BlockUse).reduce((uses, use) => uses | use, 0) & ~BlockUse.excluded;

// Blocks left out after a break while the weighting filters and the band filters ring.
const LEQ_DELAY_BLOCK_COUNT = 1;
const BAND_DELAY_BLOCK_COUNT = 1.5 * BLOCKS_PER_SECOND;

const MINIMUM_DELAY_TIME_CONSTANTS = 3;
// A decay of 174 dB, which exceeds the range of any input.
const SETTLING_TIME_CONSTANTS = 40;
// A detector's level counts when sound from before the break is at most 5 % of it.
const RESIDUE_MARGIN = -10 * Math.log10(0.05) * STORED_UNITS_PER_DB;

interface DetectorDecay {
  /** In stored level units. */
  decayPerBlock: number;
  minimumDelayBlockCount: number;
}

function getDetectorDecay(timeWeighting: TimeWeighting): DetectorDecay {
  const timeConstantBlocks = TIME_CONSTANTS_S[timeWeighting].decay / BLOCK_DURATION_S;
  return {
    decayPerBlock: (10 * Math.LOG10E * STORED_UNITS_PER_DB) / timeConstantBlocks,
    minimumDelayBlockCount: MINIMUM_DELAY_TIME_CONSTANTS * timeConstantBlocks,
  };
}

const FAST_DECAY = getDetectorDecay('F');

/**
 * Decides, for records in order, which results each one enters, so that sound from a break (an
 * excluded range, a pause or a gap) does not leak into the results that follow it.
 */
export class BlockClassifier {
  private readonly timeWeighting: TimeWeighting;
  private readonly selectedDecay: DetectorDecay;
  private readonly settlingBlockCount: number;
  private blocksSinceBreak = Infinity;
  // What remains in each detector of the sound in the last break, as stored levels.
  private fastResidue = -Infinity;
  private selectedResidue = -Infinity;

  constructor(timeWeighting: TimeWeighting) {
    this.timeWeighting = timeWeighting;
    this.selectedDecay = getDetectorDecay(timeWeighting);
    this.settlingBlockCount =
      SETTLING_TIME_CONSTANTS * TIME_CONSTANTS_S[timeWeighting].decay * BLOCKS_PER_SECOND;
  }

  /** Returns true when no earlier break affects the next record. */
  isSettled(): boolean {
    return this.blocksSinceBreak >= this.settlingBlockCount;
  }

  /** Passes over a break that ends with these stored levels; NO_LEVEL (a gap) keeps the residue. */
  skipBreak(fastLevel: number, selectedLevel: number): void {
    this.blocksSinceBreak = 0;
    if (fastLevel !== NO_LEVEL) this.fastResidue = fastLevel;
    if (selectedLevel !== NO_LEVEL) this.selectedResidue = selectedLevel;
  }

  /** Returns the BlockUse bits of each of the next records, the first of which is fromIndex. */
  classifyRecords(
    records: Int16Array,
    fromIndex: number,
    excludedRanges: readonly BlockRange[],
  ): Uint16Array {
    const recordCount = getRecordCount(records);
    const uses = new Uint16Array(recordCount);
    const blocks = { fromIndex, toIndex: fromIndex + recordCount };
    for (const range of excludedRanges) {
      if (!overlapsBlocks(range, blocks)) continue;
      const startIndex = Math.max(0, range.fromIndex - fromIndex);
      uses.fill(BlockUse.excluded, startIndex, range.toIndex - fromIndex);
    }
    for (let index = 0; index < recordCount; index++) {
      uses[index] = this.classifyRecord(records, index * FIELD_COUNT, uses[index] !== 0);
    }
    return uses;
  }

  clone(): BlockClassifier {
    return Object.assign(new BlockClassifier(this.timeWeighting), this);
  }

  private classifyRecord(records: Int16Array, offset: number, isExcluded: boolean): number {
    const isMeasured = (records[offset + RecordField.flags] & UNMEASURED_FLAGS) === 0;
    if (isMeasured && !isExcluded) {
      return this.isSettled() ? ALL_USES : this.classifyAfterBreak(records, offset);
    }
    this.skipBreak(records[offset + RecordField.laf], records[offset + RecordField.selected]);
    return isMeasured ? EXCLUDED_USES : 0;
  }

  private classifyAfterBreak(records: Int16Array, offset: number): number {
    const { blocksSinceBreak, selectedDecay } = this;
    const fastThreshold = this.fastResidue + RESIDUE_MARGIN;
    const selectedThreshold = this.selectedResidue + RESIDUE_MARGIN;
    const isFastClean = (field: number) => records[offset + field] >= fastThreshold;
    const isSelectedClean = (field: number) => records[offset + field] >= selectedThreshold;
    const hasFastRisen = blocksSinceBreak >= FAST_DECAY.minimumDelayBlockCount;
    const hasSelectedRisen = blocksSinceBreak >= selectedDecay.minimumDelayBlockCount;

    let uses: number = BlockUse.measured;
    if (blocksSinceBreak >= LEQ_DELAY_BLOCK_COUNT) uses |= BlockUse.leq;
    if (blocksSinceBreak >= BAND_DELAY_BLOCK_COUNT) uses |= BlockUse.bands;
    if (isFastClean(RecordField.laf)) uses |= BlockUse.percentiles;
    if (isFastClean(RecordField.lafMax)) uses |= BlockUse.fastMax;
    if (hasFastRisen && isFastClean(RecordField.lafMin)) uses |= BlockUse.fastMin;
    if (isSelectedClean(RecordField.selectedMax)) uses |= BlockUse.selectedMax;
    if (hasSelectedRisen && isSelectedClean(RecordField.selectedMin)) uses |= BlockUse.selectedMin;

    this.blocksSinceBreak++;
    this.fastResidue -= FAST_DECAY.decayPerBlock;
    this.selectedResidue -= selectedDecay.decayPerBlock;
    return uses;
  }
}
