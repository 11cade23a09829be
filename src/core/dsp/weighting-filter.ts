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

/** Returns the state after a constant input, so that a DC offset does not enter as a step. */
function createSteadyState(dcOffset: number): number[] {
  return [dcOffset, dcOffset, 0, 0, 0, 0, 0];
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
    state ??= createSteadyState(mean(input));

    // Transposed direct form II. On Hermes, local variables are 3-5 times as fast as properties.
    const { dcPole, pole1, pole2, pole3, pole4, b1, b2 } = design;
    const a1 = -2 * pole4;
    const a2 = pole4 * pole4;
    let [stateZ, state1a, state1b, state2, state3, state4a, state4b] = state;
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

        const z = sample - stateZ;
        stateZ = sample - dcPole * z;
        outputZ[index] = z;

        const highPass1a = sample - state1a;
        state1a = sample - pole1 * highPass1a;
        const highPass1b = highPass1a - state1b;
        state1b = highPass1a - pole1 * highPass1b;
        const c = highPass1b + state4a;
        state4a = b1 * highPass1b - a1 * c + state4b;
        state4b = b2 * highPass1b - a2 * c;

        const highPass2 = c - state2;
        state2 = c - pole2 * highPass2;
        const a = highPass2 - state3;
        state3 = highPass2 - pole3 * a;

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

    state = [stateZ, state1a, state1b, state2, state3, state4a, state4b].map(flushToZero);
    return { stepMeanSquares, peakSquareC: peakSquareC * design.powerGainC, peakSquareRaw };
  }

  return { process };
}
