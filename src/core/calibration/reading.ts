import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { BAND_CENTERS_HZ, BLOCKS_PER_SECOND, type MeterBlock } from '@/core/dsp/meter-block';
import { exceedsTolerance } from '@/core/format/numbers';
import type { CalibrationFailure } from '@/core/records';

import { MAX_DEVIATION_DB, MAX_OFFSET_DB } from './tolerances';

export const READING_DURATION_S = 5;
export const STABLE_DURATION_S = 3;

// The share of other sound that raises the unweighted level by 0.1 dB.
const MAX_OUT_OF_BAND_RATIO = 0.023;

export interface CalibratorTone {
  nominalDb: number;
  frequencyHz: number;
}

export type ReadingBlock = Pick<MeterBlock, 'meanSquareZ' | 'bandMeanSquares' | 'isOverloaded'>;

export interface ReadingEvaluation {
  /** Unweighted, at nominal sensitivity, without any earlier offset. */
  measuredDb: number;
  offsetDb: number;
  /** The largest difference between a block's level and measuredDb. */
  deviationDb: number;
  /** The band of a clean tone; undefined when the sound is not one. */
  toneCenterHz?: number;
  /** Every failed criterion, the root cause first. Empty for a pass. */
  failures: CalibrationFailure[];
}

const BAND_INDEXES = BAND_CENTERS_HZ.map((_, index) => index);

export function convertToLevelDb(meanSquare: number, fullScaleDb: number): number {
  return 10 * Math.log10(meanSquare) + fullScaleDb;
}

function findBandCenterHz(frequencyHz: number): number | undefined {
  return minBy(BAND_CENTERS_HZ, (centerHz) => Math.abs(Math.log(centerHz / frequencyHz)));
}

function findToneCenterHz(blocks: ReadingBlock[], meanSquare: number): number | undefined {
  const getBandMeanSquare = (index: number) =>
    meanBy(blocks, ({ bandMeanSquares }) => bandMeanSquares[index] ?? 0);
  const loudestIndex = maxBy(BAND_INDEXES, getBandMeanSquare) ?? 0;
  // The adjacent bands hold the tone's own filter leakage.
  const distantIndexes = BAND_INDEXES.filter((index) => Math.abs(index - loudestIndex) > 1);
  const isClean = sumBy(distantIndexes, getBandMeanSquare) <= MAX_OUT_OF_BAND_RATIO * meanSquare;
  return isClean ? BAND_CENTERS_HZ[loudestIndex] : undefined;
}

/** Judges the last 3 s of blocks; the time before them lets the calibrator settle. */
export function evaluateReading(
  blocks: readonly ReadingBlock[],
  tone: CalibratorTone,
  fullScaleDb: number,
): ReadingEvaluation {
  const finalBlocks = blocks.slice(-STABLE_DURATION_S * BLOCKS_PER_SECOND);
  const meanSquare = meanBy(finalBlocks, 'meanSquareZ');
  const measuredDb = convertToLevelDb(meanSquare, fullScaleDb);
  const offsetDb = tone.nominalDb - measuredDb;
  const deviationDb = Math.max(
    ...finalBlocks.map(({ meanSquareZ }) =>
      Math.abs(convertToLevelDb(meanSquareZ, fullScaleDb) - measuredDb),
    ),
  );
  const toneCenterHz = findToneCenterHz(finalBlocks, meanSquare);

  const failures: CalibrationFailure[] = [];
  if (finalBlocks.some(({ isOverloaded }) => isOverloaded)) failures.push('clipping');
  if (toneCenterHz !== findBandCenterHz(tone.frequencyHz)) failures.push('wrongFrequency');
  if (exceedsTolerance(deviationDb, MAX_DEVIATION_DB)) failures.push('unstable');
  if (exceedsTolerance(offsetDb, MAX_OFFSET_DB)) failures.push('offsetTooLarge');
  return { measuredDb, offsetDb, deviationDb, toneCenterHz, failures };
}
