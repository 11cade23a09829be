import { createLevelMeter, PRE_ROLL_BLOCK_COUNT } from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { Results, TimeWeighting } from '@/core/records';
import { encodeRecord } from '@/core/sample-file';

import { computeResults } from './sample-analysis';
import { createSampleWriter } from './sample-writer';
import { createTestServices } from '../../../dev/stand-ins';
import { createNoise, createTone, type Signal } from '../../../dev/stand-ins/signals';
import { buildMeasurement } from '../../../tests/support/record-builders';
import { isWithin } from '../../../tests/support/synthetic-measurement';

const SAMPLE_RATE = 48000;
const FULL_SCALE_DB = 120;
const PRE_ROLL_S = PRE_ROLL_BLOCK_COUNT * BLOCK_DURATION_S;
const SPAN_S = 30;
const BREAK = { fromS: 3, toS: 5 };

jest.setTimeout(60_000);

type BreakKind = 'exclusion' | 'pause';

/** Meters background, with event added during BREAK, through the real signal path. */
async function measure(
  breakKind: BreakKind,
  timeWeighting: TimeWeighting,
  background: Signal,
  event: Signal,
): Promise<Results> {
  const services = createTestServices();
  const excludedRanges = breakKind === 'exclusion' ? [BREAK] : [];
  const measurement = buildMeasurement({ timeWeighting, excludedRanges });
  const writer = createSampleWriter(services, measurement);
  const isInBreak = (offsetS: number) => isWithin(offsetS, BREAK.fromS, BREAK.toS);
  let blockCount = 0;
  const meter = createLevelMeter({
    sampleRate: SAMPLE_RATE,
    freqWeighting: 'A',
    timeWeighting,
    onBlock(block) {
      const isPaused = breakKind === 'pause' && isInBreak(blockCount++ * BLOCK_DURATION_S);
      writer.append(encodeRecord(block, FULL_SCALE_DB, isPaused));
    },
  });
  const samples = new Float32Array((PRE_ROLL_S + SPAN_S) * SAMPLE_RATE).map((_, index) => {
    const offsetS = index / SAMPLE_RATE - PRE_ROLL_S;
    const pressure = background(offsetS) + (isInBreak(offsetS) ? event(offsetS) : 0);
    return pressure / 10 ** (FULL_SCALE_DB / 20);
  });
  meter.process(samples);
  writer.flush();
  return (await computeResults(services, measurement)).results;
}

describe.each(['exclusion', 'pause'] as const)(
  'an 85 dB event that ends with a %s',
  (breakKind) => {
    it.each(['F', 'S', 'I'] as const)(
      'leaves the levels of a 35 dB background under %s',
      async (timeWeighting) => {
        const results = await measure(breakKind, timeWeighting, createTone(35), createTone(85));
        expect(results.laeq).toBeCloseTo(35, 1);
        // toBeCloseTo with 0 digits allows 0.5 dB.
        expect(results.lmax).toBeCloseTo(35, 0);
        expect(results.l10).toBeCloseTo(35, 0);
        expect(results.lpeak).toBeCloseTo(38, 0);
        expect(results.selected.lmax).toBeCloseTo(35, 0);
      },
    );

    it.each([100, 1000])(
      'at %d Hz moves no band of a noise background by 0.5 dB',
      async (eventHz) => {
        const { bands } = await measure(breakKind, 'F', createNoise(35), createTone(85, eventHz));
        const expected = await measure(breakKind, 'F', createNoise(35), () => 0);
        expect(bands).toEqual(
          expected.bands.map(({ centerHz, leq }) => ({ centerHz, leq: expect.closeTo(leq!, 0) })),
        );
      },
    );

    it('at 100 Hz moves no broadband level of a noise background by 0.5 dB', async () => {
      const results = await measure(breakKind, 'F', createNoise(35), createTone(85, 100));
      const expected = await measure(breakKind, 'F', createNoise(35), () => 0);
      for (const name of ['laeq', 'lceq', 'lzeq', 'lmax', 'lmin', 'lpeak', 'l10'] as const) {
        expect([name, results[name]]).toEqual([name, expect.closeTo(expected[name]!, 0)]);
      }
    });
  },
);
