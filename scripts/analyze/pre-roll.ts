import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { PRE_ROLL_BLOCK_COUNT } from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';

import type { Recording } from './decode-wav';

export const PRE_ROLL_S = PRE_ROLL_BLOCK_COUNT * BLOCK_DURATION_S;
// One period of the lowest band.
const MAX_SHIFT_S = 0.05;
const COMPARED_DURATION_S = 0.001;

/**
 * Returns the start of recording, reversed, to settle the meter so that all of it is measured.
 * It is shifted to join the recording smoothly: a kink in a low tone would read as a click.
 */
export function createPreRoll({ sampleRate, samples }: Recording): Float32Array {
  const frameCount = Math.floor(PRE_ROLL_S * sampleRate);
  const comparedCount = Math.round(COMPARED_DURATION_S * sampleRate);
  const endShift = Math.min(comparedCount + MAX_SHIFT_S * sampleRate, samples.length - frameCount);

  function computeJoinError(shift: number): number {
    let error = 0;
    for (let index = 0; index < comparedCount; index++) {
      error += (samples[shift - 1 - index] - samples[index]) ** 2;
    }
    return error;
  }

  const shift = minBy(range(comparedCount, endShift, 1), computeJoinError) ?? 0;
  return samples.slice(shift, shift + frameCount).reverse();
}
