import mean from 'lodash/mean';

import type { FreqWeighting } from '@/core/records/common';

import { flushToZero } from './flush-to-zero';
import { BLOCKS_PER_SECOND } from './meter-block';
import { STEPS_PER_BLOCK } from './time-weighting';
import { designWeighting } from './weighting-design';

export interface WeightedBlock {
  /** The mean square of each 1 ms step. */
  stepMeanSquares: Record<FreqWeighting, Float64Array>;
  peakSquareC: number;
  peakSquareRaw: number;
}

export interface WeightingFilter {
  /** Weights one block and writes its Z-weighted samples to outputZ. The step arrays are reused. */
  process(input: Float32Array, outputZ: Float64Array): WeightedBlock;
}

export function createWeightingFilter(sampleRate: number): WeightingFilter {
  const design = designWeighting(sampleRate);
  const stepsA = new Float64Array(STEPS_PER_BLOCK);
  const stepsC = new Float64Array(STEPS_PER_BLOCK);
  const stepsZ = new Float64Array(STEPS_PER_BLOCK);
  const stepMeanSquares = { A: stepsA, C: stepsC, Z: stepsZ };
  // Dividing by the average step length conserves energy when step lengths vary, as at 44.1 kHz.
  const framesPerStep = sampleRate / BLOCKS_PER_SECOND / STEPS_PER_BLOCK;
  let state: number[] | undefined;

  function process(input: Float32Array, outputZ: Float64Array): WeightedBlock {
    // Starting from the first block's mean keeps a DC offset from entering as a step.
    state ??= [mean(input), 0, 0, 0, 0, 0, 0, 0, 0, 0];

    // Hermes interprets, and local variables are 3-5 times as fast as properties.
    const { dcPole, pole1, pole2, pole3, pole4, b1, b2 } = design;
    let [raw, z, highPass1, highPass2, lowPass1, lowPass2, delayedLowPass2, c, highPass3, a] =
      state;
    let peakSquareRaw = 0;
    let peakSquareC = 0;
    let index = 0;

    for (let step = 0; step < STEPS_PER_BLOCK; step++) {
      const endIndex = Math.round(((step + 1) * input.length) / STEPS_PER_BLOCK);
      let energyA = 0;
      let energyC = 0;
      let energyZ = 0;

      for (; index < endIndex; index++) {
        const sample = input[index];
        const difference = sample - raw;
        raw = sample;
        z = difference + dcPole * z;
        outputZ[index] = z;

        const nextHighPass1 = difference + pole1 * highPass1;
        highPass2 = nextHighPass1 - highPass1 + pole1 * highPass2;
        highPass1 = nextHighPass1;

        const feedforward = b1 * lowPass2 + b2 * delayedLowPass2;
        delayedLowPass2 = lowPass2;
        lowPass1 = highPass2 + pole4 * lowPass1;
        lowPass2 = lowPass1 + pole4 * lowPass2;
        const nextC = lowPass2 + feedforward;

        const nextHighPass3 = nextC - c + pole2 * highPass3;
        a = nextHighPass3 - highPass3 + pole3 * a;
        highPass3 = nextHighPass3;
        c = nextC;

        const squareRaw = sample * sample;
        const squareC = c * c;
        if (squareRaw > peakSquareRaw) peakSquareRaw = squareRaw;
        if (squareC > peakSquareC) peakSquareC = squareC;
        energyA += a * a;
        energyC += squareC;
        energyZ += z * z;
      }

      stepsA[step] = (energyA * design.powerGainA) / framesPerStep;
      stepsC[step] = (energyC * design.powerGainC) / framesPerStep;
      stepsZ[step] = (energyZ * design.powerGainZ) / framesPerStep;
    }

    state = [raw, z, highPass1, highPass2, lowPass1, lowPass2, delayedLowPass2, c, highPass3, a];
    state = state.map(flushToZero);
    return { stepMeanSquares, peakSquareC: peakSquareC * design.powerGainC, peakSquareRaw };
  }

  return { process };
}
