import fc from 'fast-check';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';

import { UnsupportedSampleRateError } from './level-meter';
import { createNoise, createSilence, type Signal } from '../../../dev/stand-ins/signals';
import {
  createBurst,
  createTestTone,
  getMaxMagnitude,
  getRelativeLeqDb,
  measureBuffers,
  measureSignal,
  SAMPLE_RATES,
  sampleSignal,
  TEST_LEVEL_DB,
  toRelativeDb,
} from '../../../tests/support/meter-signals';

const TIME_WEIGHTINGS = ['F', 'S', 'I'] as const;

const settingsArbitrary = fc.record({
  sampleRate: fc.constantFrom(...SAMPLE_RATES),
  freqWeighting: fc.constantFrom('A', 'C', 'Z'),
  timeWeighting: fc.constantFrom(...TIME_WEIGHTINGS),
});

function splitSamples(samples: Float32Array, bufferLengths: number[]): Float32Array[] {
  const buffers = [];
  for (let offset = 0; offset < samples.length;) {
    const length = bufferLengths[buffers.length % bufferLengths.length];
    buffers.push(samples.subarray(offset, (offset += length)));
  }
  return buffers;
}

function createSingleSample(value: number): Signal {
  return (timeS) => (timeS === 0.125 ? value : 0);
}

describe('sample rates', () => {
  it.each([8000, 16000, 44099, 384001, 0, NaN])('refuses %d Hz', (sampleRate) => {
    expect(() => measureBuffers([], { sampleRate })).toThrow(UnsupportedSampleRateError);
  });

  it.each([44100, 48000, 88200, 96000, 192000, 384000])(
    'reads a 1 kHz tone at %d Hz',
    (sampleRate) => {
      const [block] = measureSignal(createTestTone(1000), 0.125, { sampleRate });

      expect(toRelativeDb(block.meanSquareA)).toBeCloseTo(0, 2);
    },
  );
});

describe('blocks', () => {
  it('produces no block until the first one after the pre-roll is complete', () => {
    const samples = sampleSignal(createTestTone(1000), 0.125);

    expect(measureBuffers([samples.subarray(1)])).toHaveLength(0);
  });

  it('does not drift at 44.1 kHz, where a block is 5512.5 frames', () => {
    const samples = sampleSignal(createSilence(), 10, 44100);

    expect(measureBuffers([samples], { sampleRate: 44100 })).toHaveLength(80);
    expect(measureBuffers([samples.subarray(1)], { sampleRate: 44100 })).toHaveLength(79);
  });

  it('produces identical blocks however the audio is split into buffers', () => {
    const lengthArbitrary = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.nat({ max: 30000 }));
    const lengthsArbitrary = fc.array(lengthArbitrary).map((lengths) => [...lengths, 1]);

    fc.assert(
      fc.property(settingsArbitrary, lengthsArbitrary, (settings, bufferLengths) => {
        const samples = sampleSignal(createNoise(TEST_LEVEL_DB), 0.5, settings.sampleRate);

        expect(measureBuffers(splitSamples(samples, bufferLengths), settings)).toEqual(
          measureBuffers([samples], settings),
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('leaves the input buffer unchanged', () => {
    const samples = sampleSignal(createTestTone(1000), 0.125);

    measureBuffers([samples]);

    expect(samples).toEqual(sampleSignal(createTestTone(1000), 0.125));
  });
});

describe('detectors', () => {
  it('keeps the last value of each block between its minimum and maximum', () => {
    fc.assert(
      fc.property(settingsArbitrary, fc.nat(), (settings, seed) => {
        const blocks = measureSignal(createNoise(TEST_LEVEL_DB, seed), 0.5, settings);

        for (const { min, last, max } of blocks.flatMap((block) => [block.fastA, block.selected])) {
          expect(min).toBeLessThanOrEqual(last);
          expect(last).toBeLessThanOrEqual(max);
        }
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it.each([
    { freqWeighting: 'A', expectedDb: -19.1 },
    { freqWeighting: 'C', expectedDb: -0.3 },
    { freqWeighting: 'Z', expectedDb: 0 },
  ] as const)('feeds $freqWeighting to the selected detector', ({ freqWeighting, expectedDb }) => {
    const [block] = measureSignal(createTestTone(100), 0.125, {
      freqWeighting,
      timeWeighting: 'S',
    });

    expect(toRelativeDb(block.selected.last)).toBeCloseTo(expectedDb, 1);
  });

  it('reports the same LAF whatever is selected', () => {
    const signal = createBurst(100, 0.1, 0.1);

    const defaultBlocks = measureSignal(signal, 0.5);
    const blocks = measureSignal(signal, 0.5, { freqWeighting: 'C', timeWeighting: 'I' });

    expect(blocks.map(({ fastA }) => fastA)).toEqual(defaultBlocks.map(({ fastA }) => fastA));
  });
});

describe('pre-roll', () => {
  it.each(TIME_WEIGHTINGS)('reads a tone from the first block under %s', (timeWeighting) => {
    const [{ selected }] = measureSignal(createTestTone(1000), 0.125, { timeWeighting });

    expect(getMaxMagnitude([selected.min, selected.max].map(toRelativeDb))).toBeLessThan(0.01);
  });

  it.each(TIME_WEIGHTINGS)('reads noise without an initial bias under %s', (timeWeighting) => {
    const biasDb = meanBy(range(20), (seed) => {
      const blocks = measureSignal(createNoise(TEST_LEVEL_DB, seed), 3, { timeWeighting });
      return toRelativeDb(blocks[0].selected.last) - toRelativeDb(blocks[23].selected.last);
    });

    expect(Math.abs(biasDb)).toBeLessThan(0.1);
  });

  it.each(TIME_WEIGHTINGS)('ignores zeros at the start of the input under %s', (timeWeighting) => {
    const [{ selected }] = measureSignal(createBurst(1000, -0.2, 1), 0.125, { timeWeighting });

    expect(toRelativeDb(selected.min)).toBeCloseTo(0, 1);
  });

  it('keeps the start-up transient out of the C peak', () => {
    const [block] = measureSignal(createTestTone(31.623), 0.125);

    // The C weighting at 31.6 Hz, -3.01 dB, cancels the crest factor of a sine.
    expect(toRelativeDb(block.peakSquareC)).toBeCloseTo(0, 1);
  });

  it('keeps a DC offset 80 dB above a tone out of LZeq', () => {
    const tone = createTestTone(1000);

    const [block] = measureSignal((timeS) => 0.1 + tone(timeS) / 1e4, 0.125);

    expect(toRelativeDb(block.meanSquareZ)).toBeCloseTo(-80, 1);
  });
});

describe('flags', () => {
  it.each([0.99, -0.99, 1.5])('flags only the block with a sample of %d as overloaded', (value) => {
    const blocks = measureSignal(createSingleSample(value), 0.375);

    expect(blocks.map((block) => block.isOverloaded)).toEqual([false, true, false]);
  });

  it('does not flag a sample below 0.99 as overloaded', () => {
    const blocks = measureSignal(createSingleSample(0.989), 0.25);

    expect(blocks[1].isOverloaded).toBe(false);
  });

  it('flags a block as silent only when every sample is zero', () => {
    const blocks = measureSignal(createSingleSample(2 ** -31), 0.375);

    expect(blocks.map((block) => block.isSilent)).toEqual([true, false, true]);
  });
});

describe('filter state', () => {
  it('decays to exactly zero in digital silence', () => {
    const block = measureSignal(createBurst(20, 0, 1), 30).at(-1)!;

    const squares = [block.meanSquareA, block.meanSquareZ, block.fastA.last];
    expect(Math.max(...squares, ...block.bandMeanSquares)).toBe(0);
  });

  it.each([NaN, Infinity])('recovers from a sample of %d', (value) => {
    const tone = createTestTone(1000);
    const signal: Signal = (timeS) => (timeS === 0 ? value : tone(timeS));

    const blocks = measureSignal(signal, 2).slice(8);

    expect(getRelativeLeqDb(blocks, (block) => block.fastA.last)).toBeCloseTo(0, 1);
    expect(getRelativeLeqDb(blocks, (block) => block.bandMeanSquares[17])).toBeCloseTo(0, 1);
  });
});
