import range from 'lodash/range';

import type { MeterBlock } from '@/core/dsp/meter-block';

import { createTone, type Signal } from '../../dev/stand-ins/signals';
import {
  createBurst,
  createTestTone,
  getMaxMagnitude,
  getRelativeLeqDb,
  measureSignal,
  SAMPLE_RATES,
  TEST_LEVEL_DB,
  toRelativeDb,
} from '../support/meter-signals';

// IEC 61672-1:2013 Annex E.
const [F1_HZ, F2_HZ, F3_HZ, F4_HZ] = [20.598997, 107.652649, 737.862231, 12194.217148];

function computeWeightingCDb(frequencyHz: number): number {
  const square = frequencyHz ** 2;
  const gain = (F4_HZ ** 2 * square) / ((square + F1_HZ ** 2) * (square + F4_HZ ** 2));
  return 20 * Math.log10(gain) + 0.0619;
}

function computeWeightingADb(frequencyHz: number): number {
  const gain = frequencyHz ** 2 / (Math.hypot(frequencyHz, F2_HZ) * Math.hypot(frequencyHz, F3_HZ));
  return computeWeightingCDb(frequencyHz) - 0.0619 + 20 * Math.log10(gain) + 1.9997;
}

/** The third-octave frequencies from 10 Hz to 16 kHz, rounded so that 1 s holds whole cycles. */
const FREQUENCIES_HZ = [...range(10, 43).map((index) => Math.round(10 ** (index / 10))), 16000];

const WEIGHTINGS = [
  { name: 'A', field: 'meanSquareA', computeExpectedDb: computeWeightingADb },
  { name: 'C', field: 'meanSquareC', computeExpectedDb: computeWeightingCDb },
] as const;

// IEC 61672-1:2013 Table 5, class 1.
const C_PEAK_CASES = [
  { frequencyHz: 31.623, cycleCount: 1, sign: 1, expectedDb: 2.5, limitDb: 2 },
  { frequencyHz: 501.187, cycleCount: 1, sign: 1, expectedDb: 3.5, limitDb: 1 },
  { frequencyHz: 7943.282, cycleCount: 1, sign: 1, expectedDb: 3.4, limitDb: 2 },
  { frequencyHz: 501.187, cycleCount: 0.5, sign: 1, expectedDb: 2.4, limitDb: 1 },
  { frequencyHz: 501.187, cycleCount: 0.5, sign: -1, expectedDb: 2.4, limitDb: 1 },
];

describe.each(SAMPLE_RATES)('at %d Hz', (sampleRate) => {
  function measureResponseDb(frequencyHz: number, field: `meanSquare${'A' | 'C' | 'Z'}`): number {
    const blocks = measureSignal(createTestTone(frequencyHz), 1, { sampleRate });
    return getRelativeLeqDb(blocks, (block) => block[field]);
  }

  describe.each(WEIGHTINGS)('$name weighting', ({ field, computeExpectedDb }) => {
    const measureErrorDb = (frequencyHz: number) =>
      measureResponseDb(frequencyHz, field) - computeExpectedDb(frequencyHz);

    it('is within 0.1 dB of the formula from 10 Hz to 16 kHz', () => {
      expect(getMaxMagnitude(FREQUENCIES_HZ.map(measureErrorDb))).toBeLessThan(0.1);
    });

    it('is within 0.5 dB of the formula at 20 kHz', () => {
      expect(Math.abs(measureErrorDb(20000))).toBeLessThan(0.5);
    });
  });

  it('keeps Z weighting flat within 0.2 dB from 10 Hz to 20 kHz', () => {
    const errorsDb = [...FREQUENCIES_HZ, 20000].map((frequencyHz) =>
      measureResponseDb(frequencyHz, 'meanSquareZ'),
    );

    expect(getMaxMagnitude(errorsDb)).toBeLessThan(0.2);
  });

  it.each(C_PEAK_CASES)(
    'reads the C peak of $cycleCount cycle at $frequencyHz Hz, sign $sign, within $limitDb dB',
    ({ frequencyHz, cycleCount, sign, expectedDb, limitDb }) => {
      // The sample peak depends on where the samples fall, so the burst starts at several phases.
      const errorsDb = [0, 0.25, 0.5, 0.75].map((frameOffset) => {
        const burst = createBurst(frequencyHz, frameOffset / sampleRate, cycleCount / frequencyHz);
        const signal: Signal = (timeS) => sign * burst(timeS);
        const [block] = measureSignal(signal, 0.125, { sampleRate });
        return toRelativeDb(block.peakSquareC) - computeWeightingCDb(frequencyHz) - expectedDb;
      });

      expect(getMaxMagnitude(errorsDb)).toBeLessThan(limitDb);
    },
  );

  it.each([
    { name: 'LAeq', getSquare: (block: MeterBlock) => block.meanSquareA },
    { name: 'LCeq', getSquare: (block: MeterBlock) => block.meanSquareC },
    { name: 'LZeq', getSquare: (block: MeterBlock) => block.meanSquareZ },
    { name: 'LAF', getSquare: (block: MeterBlock) => block.fastA.last },
    { name: 'the 1 kHz band', getSquare: (block: MeterBlock) => block.bandMeanSquares[17] },
  ])('keeps $name linear within 0.05 dB over 120 dB', ({ getSquare }) => {
    const errorsDb = range(-4, -125, -10).map((levelDb) => {
      const blocks = measureSignal(createTone(levelDb, 1000), 0.5, { sampleRate });
      return getRelativeLeqDb(blocks, getSquare) + TEST_LEVEL_DB - levelDb;
    });

    expect(getMaxMagnitude(errorsDb)).toBeLessThan(0.05);
  });
});
