import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { RunningLevels } from '@/core/levels';
import { encodeRecord } from '@/core/sample-file';

import { convertDbToAmplitude, createNoise, type Signal } from '../../dev/stand-ins/signals';
import { createTestTone, measureSignal, TEST_LEVEL_DB } from '../support/meter-signals';

const { abs, floor } = Math;

/** A tone or noise whose level jumps through a list of gains, one for each segment. */
const signalArbitrary = fc
  .record({
    frequencyHz: fc.option(fc.integer({ min: 20, max: 20000 }), { freq: 2 }),
    gainsDb: fc.array(fc.integer({ min: -80, max: 0 }), { minLength: 1 }),
    segmentMs: fc.integer({ min: 1, max: 1000 }),
  })
  .map(({ frequencyHz, gainsDb, segmentMs }): Signal => {
    const carrier = frequencyHz ? createTestTone(frequencyHz) : createNoise(TEST_LEVEL_DB);
    const gains = gainsDb.map(convertDbToAmplitude);
    return (timeS) => carrier(timeS) * gains[floor(abs(timeS * 1000) / segmentMs) % gains.length];
  });

it('keeps LAFmin <= L90 <= L50 <= L10 <= LAFmax for any audio', () => {
  fc.assert(
    fc.property(signalArbitrary, fc.integer({ min: 1, max: 32 }), (signal, blockCount) => {
      const runningLevels = new RunningLevels({ freqWeighting: 'A', timeWeighting: 'F' });
      for (const block of measureSignal(signal, blockCount / 8)) {
        runningLevels.add(encodeRecord(block, 120));
      }

      const { lmin, lmax } = runningLevels.getLevels();
      const { l90, l50, l10 } = runningLevels.getPercentiles();
      const levelsDb = [lmin, l90, l50, l10, lmax];
      expect(levelsDb).not.toContain(undefined);
      expect(levelsDb).toEqual(sortBy(levelsDb));
    }),
    { seed: 1, numRuns: 60 },
  );
});
