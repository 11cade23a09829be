import { flushToZero } from './flush-to-zero';

// Elliptic half-band low-pass as two allpass branches. With a transition width of 0.11 of the
// input rate, it passes up to 0.39 of the output rate and rejects aliases there by 73 dB.
const ALLPASS_COEFFICIENTS = [0.075014921548, 0.270092496669, 0.528501490545, 0.825568635632];

export interface Decimator {
  /** Halves the rate of the first frameCount samples in place and returns their new count. */
  process(samples: Float64Array, frameCount: number): number;
}

export function createDecimator(): Decimator {
  let state = [0, 0, 0, 0, 0, 0];
  let unpairedSample: number | undefined;

  function process(samples: Float64Array, frameCount: number): number {
    if (unpairedSample !== undefined) {
      samples.copyWithin(1, 0, frameCount++);
      samples[0] = unpairedSample;
    }
    unpairedSample = frameCount % 2 === 1 ? samples[frameCount - 1] : undefined;
    const outputCount = Math.floor(frameCount / 2);

    const [odd1, even1, odd2, even2] = ALLPASS_COEFFICIENTS;
    let [evenInput, evenMiddle, evenOutput, oddInput, oddMiddle, oddOutput] = state;
    for (let index = 0; index < outputCount; index++) {
      const even = samples[2 * index];
      const nextEvenMiddle = even1 * (even - evenMiddle) + evenInput;
      evenOutput = even2 * (nextEvenMiddle - evenOutput) + evenMiddle;
      evenMiddle = nextEvenMiddle;
      evenInput = even;

      const odd = samples[2 * index + 1];
      const nextOddMiddle = odd1 * (odd - oddMiddle) + oddInput;
      oddOutput = odd2 * (nextOddMiddle - oddOutput) + oddMiddle;
      oddMiddle = nextOddMiddle;
      oddInput = odd;

      samples[index] = 0.5 * (evenOutput + oddOutput);
    }
    state = [evenInput, evenMiddle, evenOutput, oddInput, oddMiddle, oddOutput].map(flushToZero);
    return outputCount;
  }

  return { process };
}
