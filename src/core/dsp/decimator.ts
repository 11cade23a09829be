import { flushToZero } from './flush-to-zero';

// Elliptic half-band low-pass as two allpass branches. With a transition width of 0.11 of the
// input rate, it passes up to 0.39 of the output rate and rejects aliases there by 73 dB.
const ALLPASS_COEFFICIENTS = [0.075014921548, 0.270092496669, 0.528501490545, 0.825568635632];

export interface Decimator {
  /**
   * Halves the rate of the first frameCount samples in place and returns their new count. samples
   * needs one spare element, for a sample left unpaired by the previous call.
   */
  process(samples: Float64Array, frameCount: number): number;
}

export function createDecimator(): Decimator {
  let state = [0, 0, 0, 0];
  let unpairedSample: number | undefined;

  function process(samples: Float64Array, frameCount: number): number {
    if (unpairedSample !== undefined) {
      samples.copyWithin(1, 0, frameCount);
      samples[0] = unpairedSample;
      frameCount++;
    }
    unpairedSample = frameCount % 2 === 1 ? samples[frameCount - 1] : undefined;
    const outputCount = Math.floor(frameCount / 2);

    // Each branch is two first-order allpass sections. Local variables keep Hermes fast.
    const [oddGain1, evenGain1, oddGain2, evenGain2] = ALLPASS_COEFFICIENTS;
    let [evenState1, evenState2, oddState1, oddState2] = state;
    let inputIndex = 0;
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      const even = samples[inputIndex++];
      const even1 = evenGain1 * even + evenState1;
      evenState1 = even - evenGain1 * even1;
      const even2 = evenGain2 * even1 + evenState2;
      evenState2 = even1 - evenGain2 * even2;

      const odd = samples[inputIndex++];
      const odd1 = oddGain1 * odd + oddState1;
      oddState1 = odd - oddGain1 * odd1;
      const odd2 = oddGain2 * odd1 + oddState2;
      oddState2 = odd1 - oddGain2 * odd2;

      samples[outputIndex] = 0.5 * (even2 + odd2);
    }
    state = [evenState1, evenState2, oddState1, oddState2].map(flushToZero);
    return outputCount;
  }

  return { process };
}
