import { computeExactCenterHz } from './band-design';
import { createBandFilter } from './band-filter';
import { createDecimator } from './decimator';
import { BAND_CENTERS_HZ, BLOCK_DURATION_S } from './meter-block';

/** Keeps a band's upper edge inside the decimator's pass band. */
const MAX_CENTER_TO_RATE_RATIO = 0.34;

export interface FilterBank {
  /**
   * Returns each band's mean square over one block, in a reused array. Overwrites samples, which
   * must be longer than frameCount.
   */
  process(samples: Float64Array, frameCount: number): Float64Array;
}

/** Runs each band at the lowest rate, sampleRate / 2^n, that holds it. */
export function createFilterBank(sampleRate: number): FilterBank {
  const meanSquares = new Float64Array(BAND_CENTERS_HZ.length);
  let rate = sampleRate;
  // Highest first: each band decimates the samples further for itself and those below it.
  const bands = [...BAND_CENTERS_HZ].reverse().map((nominalCenterHz) => {
    const centerHz = computeExactCenterHz(nominalCenterHz);
    const decimators = [];
    while (centerHz / (rate / 2) <= MAX_CENTER_TO_RATE_RATIO) {
      decimators.push(createDecimator());
      rate /= 2;
    }
    return {
      index: BAND_CENTERS_HZ.indexOf(nominalCenterHz),
      decimators,
      filter: createBandFilter(centerHz, rate),
      framesPerBlock: rate * BLOCK_DURATION_S,
    };
  });

  function process(samples: Float64Array, frameCount: number): Float64Array {
    for (const { index, decimators, filter, framesPerBlock } of bands) {
      for (const decimator of decimators) frameCount = decimator.process(samples, frameCount);
      meanSquares[index] = filter.process(samples, frameCount) / framesPerBlock;
    }
    return meanSquares;
  }

  return { process };
}
