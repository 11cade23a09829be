import type { TimeWeighting } from '@/core/records/common';

import { flushToZero } from './flush-to-zero';
import { BLOCK_DURATION_S, type DetectorReading } from './meter-block';

/** Detectors advance in steps of 1 ms. */
export const STEPS_PER_BLOCK = 125;
const STEP_DURATION_S = BLOCK_DURATION_S / STEPS_PER_BLOCK;

/** IEC 61672-1:2013 for F and S; IEC 60651 for I. */
export const TIME_CONSTANTS_S: Record<TimeWeighting, { rise: number; decay: number }> = {
  F: { rise: 0.125, decay: 0.125 },
  S: { rise: 1, decay: 1 },
  I: { rise: 0.035, decay: 1.5 },
};

export interface Detector {
  /** Sets the state that a steady input of meanSquare would produce. */
  seed(meanSquare: number): void;
  process(stepMeanSquares: ArrayLike<number>): DetectorReading;
}

function computeRetention(timeConstantS: number): number {
  return Math.exp(-STEP_DURATION_S / timeConstantS);
}

/** An exponential average; Impulse adds a hold that decays towards that average. */
export function createDetector(timeWeighting: TimeWeighting): Detector {
  const { rise, decay } = TIME_CONSTANTS_S[timeWeighting];
  const averageRetention = computeRetention(rise);
  const holdRetention = timeWeighting === 'I' ? computeRetention(decay) : 0;
  let state = { average: 0, output: 0 };

  return {
    seed(meanSquare) {
      state = { average: meanSquare, output: meanSquare };
    },

    process(stepMeanSquares) {
      let { average, output } = state;
      let max = 0;
      let min = Infinity;
      for (let step = 0, stepCount = stepMeanSquares.length; step < stepCount; step++) {
        const meanSquare = stepMeanSquares[step];
        average = meanSquare + averageRetention * (average - meanSquare);
        output = output > average ? average + holdRetention * (output - average) : average;
        if (output > max) max = output;
        if (output < min) min = output;
      }
      state = { average: flushToZero(average), output: flushToZero(output) };
      return { last: output, max, min };
    },
  };
}
