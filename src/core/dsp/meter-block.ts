export const BLOCKS_PER_SECOND = 8;
export const BLOCK_DURATION_S = 1 / BLOCKS_PER_SECOND;

/** Nominal third-octave mid-band frequencies, IEC 61260-1:2014 Annex E. */
export const BAND_CENTERS_HZ: readonly number[] = [
  20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600,
  2000, 2500, 3150, 4000, 5000, 6300, 8000, 10000, 12500, 16000, 20000,
];

/** A time-weighted mean square at the end of a block, with its extremes inside the block. */
export interface DetectorReading {
  last: number;
  max: number;
  min: number;
}

/**
 * One 125 ms block. Every number is a squared sample value, with full scale at 1.
 * The meter reuses bandMeanSquares, so a listener that keeps a block copies that array.
 */
export interface MeterBlock {
  meanSquareA: number;
  meanSquareC: number;
  meanSquareZ: number;
  peakSquareC: number;
  fastA: DetectorReading;
  selected: DetectorReading;
  /** Unweighted, in the order of BAND_CENTERS_HZ. */
  bandMeanSquares: Float64Array;
  isOverloaded: boolean;
  /** True when every raw sample is exactly zero. */
  isSilent: boolean;
}
