import sumBy from 'lodash/sumBy';

import { BLOCK_DURATION_S, type MeterBlock } from '@/core/dsp/meter-block';
import type { TimeWeighting } from '@/core/records';

import type { Signal } from '../../dev/stand-ins/signals';
import {
  createBurst,
  createTestTone,
  getMaxMagnitude,
  measureSignal,
  SAMPLE_RATES,
  toRelativeDb,
} from '../support/meter-signals';

const BURST_FREQUENCY_HZ = 4000;

/** A burst starts on a block boundary, inside a 1 ms step, or just before a block boundary. */
const BURST_STARTS_S = [0, 0.0604, 0.1249];

// IEC 61672-1:2013 Table 4: the response relative to the steady tone.
const TONEBURSTS = [
  { durationMs: 1000, fastDb: 0, slowDb: -2, exposureDb: 0 },
  { durationMs: 500, fastDb: -0.1, slowDb: -4.1, exposureDb: -3 },
  { durationMs: 200, fastDb: -1, slowDb: -7.4, exposureDb: -7 },
  { durationMs: 100, fastDb: -2.6, slowDb: -10.2, exposureDb: -10 },
  { durationMs: 50, fastDb: -4.8, slowDb: -13.1, exposureDb: -13 },
  { durationMs: 20, fastDb: -8.3, slowDb: -17, exposureDb: -17 },
  { durationMs: 10, fastDb: -11.1, slowDb: -20, exposureDb: -20 },
  { durationMs: 5, fastDb: -14.1, slowDb: -23, exposureDb: -23 },
  { durationMs: 2, fastDb: -18, slowDb: -27, exposureDb: -27 },
  { durationMs: 1, fastDb: -21, exposureDb: -30 },
  { durationMs: 0.5, fastDb: -24, exposureDb: -33 },
  { durationMs: 0.25, fastDb: -27, exposureDb: -36 },
];
const SLOW_TONEBURSTS = TONEBURSTS.filter(({ slowDb }) => slowDb !== undefined);

// IEC 60651 Impulse responses.
const SINGLE_IMPULSE_BURSTS = [
  { durationMs: 20, expectedDb: -3.6 },
  { durationMs: 5, expectedDb: -8.8 },
  { durationMs: 2, expectedDb: -12.6 },
];
const REPEATED_IMPULSE_BURSTS = [
  { repetitionHz: 100, expectedDb: -2.7 },
  { repetitionHz: 20, expectedDb: -7.6 },
  { repetitionHz: 2, expectedDb: -8.8 },
];

const DECAY_RATES = [
  { timeWeighting: 'F', expectedDbPerS: 34.7 },
  { timeWeighting: 'S', expectedDbPerS: 4.3 },
  { timeWeighting: 'I', expectedDbPerS: 2.9 },
] as const;

function getMaximum(blocks: MeterBlock[]): number {
  return Math.max(...blocks.map((block) => block.selected.max));
}

function getExposure(blocks: MeterBlock[]): number {
  return sumBy(blocks, (block) => block.meanSquareA) * BLOCK_DURATION_S;
}

describe.each(SAMPLE_RATES)('at %d Hz', (sampleRate) => {
  const [steadyBlock] = measureSignal(createTestTone(BURST_FREQUENCY_HZ), 0.125, { sampleRate });
  const toResponseDb = (square: number) =>
    toRelativeDb(square) - toRelativeDb(steadyBlock.meanSquareA);

  /** Returns the largest deviation from expectedDb over BURST_STARTS_S. */
  function measureBurstErrorDb(
    burst: { durationMs: number; timeWeighting: TimeWeighting; expectedDb: number },
    getSquare: (blocks: MeterBlock[]) => number,
  ): number {
    const { durationMs, timeWeighting, expectedDb } = burst;
    const errorsDb = BURST_STARTS_S.map((startS) => {
      const signal = createBurst(BURST_FREQUENCY_HZ, startS, durationMs / 1000);
      const blocks = measureSignal(signal, durationMs / 1000 + 0.25, { sampleRate, timeWeighting });
      return toResponseDb(getSquare(blocks)) - expectedDb;
    });
    return getMaxMagnitude(errorsDb);
  }

  it.each(TONEBURSTS)('reads LAFmax of a $durationMs ms toneburst within 0.3 dB', (row) => {
    const burst = { ...row, timeWeighting: 'F', expectedDb: row.fastDb } as const;

    expect(measureBurstErrorDb(burst, getMaximum)).toBeLessThan(0.3);
  });

  it.each(SLOW_TONEBURSTS)('reads LASmax of a $durationMs ms toneburst within 0.3 dB', (row) => {
    const burst = { ...row, timeWeighting: 'S', expectedDb: row.slowDb! } as const;

    expect(measureBurstErrorDb(burst, getMaximum)).toBeLessThan(0.3);
  });

  it.each(TONEBURSTS)('reads LAE of a $durationMs ms toneburst within 0.3 dB', (row) => {
    const burst = { ...row, timeWeighting: 'F', expectedDb: row.exposureDb } as const;

    expect(measureBurstErrorDb(burst, getExposure)).toBeLessThan(0.3);
  });

  it.each(SINGLE_IMPULSE_BURSTS)('reads LAImax of a $durationMs ms burst within 0.3 dB', (row) => {
    expect(measureBurstErrorDb({ ...row, timeWeighting: 'I' }, getMaximum)).toBeLessThan(0.3);
  });

  it.each(REPEATED_IMPULSE_BURSTS)(
    'reads LAImax of 5 ms bursts repeated at $repetitionHz Hz within 0.3 dB',
    ({ repetitionHz, expectedDb }) => {
      const burst = createBurst(BURST_FREQUENCY_HZ, 0, 0.005);
      const signal: Signal = (timeS) => burst(timeS % (1 / repetitionHz));

      const blocks = measureSignal(signal, 2, { sampleRate, timeWeighting: 'I' });

      expect(Math.abs(toResponseDb(getMaximum(blocks)) - expectedDb)).toBeLessThan(0.3);
    },
  );

  it.each(DECAY_RATES)(
    'decays at $expectedDbPerS dB/s under $timeWeighting',
    ({ timeWeighting, expectedDbPerS }) => {
      const signal = createBurst(BURST_FREQUENCY_HZ, -1, 1);

      const blocks = measureSignal(signal, 1.5, { sampleRate, timeWeighting });

      const decayDb =
        toRelativeDb(blocks[2].selected.last) - toRelativeDb(blocks[10].selected.last);
      expect(decayDb).toBeCloseTo(expectedDbPerS, 1);
    },
  );
});
