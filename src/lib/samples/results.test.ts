import type { Measurement } from '@/core/records';

import { computeResults } from './sample-analysis';
import type { SyntheticSamples } from '../../../dev/synthetic-samples';
import { isWithin, setUpSamples } from '../../../tests/support/synthetic-measurement';

const HALVES: SyntheticSamples = { spanS: 60, getLevelDb: (offsetS) => (offsetS < 30 ? 60 : 70) };

function compute(samples: SyntheticSamples, overrides: Partial<Measurement> = {}) {
  const { services, measurement } = setUpSamples(samples, overrides);
  return computeResults(services, measurement);
}

describe('levels', () => {
  it('returns 67.4 dB for equal halves at 60 dB and 70 dB', async () => {
    const { results } = await compute(HALVES);
    expect(results.laeq).toBeCloseTo(67.404, 3);
  });

  it('adds 10 lg(evaluated time) to LAeq for LAE', async () => {
    const { results } = await compute({ spanS: 100, getLevelDb: () => 60 });
    expect(results.lae).toBeCloseTo(80, 9);
  });

  it('leaves excluded time out of LAE', async () => {
    const excludedRanges = [{ fromS: 10, toS: 100 }];
    const { results } = await compute({ spanS: 100, getLevelDb: () => 60 }, { excludedRanges });
    expect(results.lae).toBeCloseTo(70, 9);
  });

  it('returns the levels exceeded for 10, 50 and 90 % of a linear rise', async () => {
    const { results } = await compute({ spanS: 400, getLevelDb: (offsetS) => 40 + offsetS / 10 });
    expect(results.l10).toBeCloseTo(76, 1);
    expect(results.l50).toBeCloseTo(60, 1);
    expect(results.l90).toBeCloseTo(44, 1);
  });

  it('keeps the summary A-weighted and Fast when C and Slow are selected', async () => {
    const { results } = await compute(HALVES, { freqWeighting: 'C', timeWeighting: 'S' });
    expect(results).toMatchObject({ lmax: 70, lmin: 60 });
    expect(results.selected).toEqual({ leq: results.lceq, lmax: 77, lmin: 67 });
  });

  it('has no levels when every block is paused', async () => {
    const { results } = await compute({ ...HALVES, getState: () => 'paused' });
    const { laeq, lae, lmax, lmin, lpeak, l90, bands } = results;
    expect([laeq, lae, lmax, lmin, lpeak, l90, bands[0].leq]).toEqual(Array(7).fill(undefined));
  });

  it('has no levels when there are no records', async () => {
    const { results, spanS } = await compute({ ...HALVES, spanS: 0 });
    expect([spanS, results.laeq, results.sparklineDb]).toEqual([0, undefined, []]);
  });

  it('follows the levels with the sparkline', async () => {
    const { results } = await compute(HALVES);
    expect([results.sparklineDb[0], results.sparklineDb[31]]).toEqual([60, 70]);
  });
});

describe('times', () => {
  it('separates the span, the duration and the evaluated time', async () => {
    const getState = (offsetS: number) => {
      if (isWithin(offsetS, 10, 20)) return 'paused';
      return isWithin(offsetS, 40, 42) ? 'gap' : 'measured';
    };
    const { spanS, durationS, results } = await compute({ ...HALVES, getState });
    expect([spanS, durationS, results.evaluatedS]).toEqual([60, 48, 47.75]);
  });

  it('counts only measured time as excluded', async () => {
    const { results } = await compute(
      { ...HALVES, getState: (offsetS) => (isWithin(offsetS, 10, 20) ? 'paused' : 'measured') },
      { excludedRanges: [{ fromS: 5, toS: 25 }] },
    );
    expect(results.excludedS).toBe(10);
  });
});

describe('overloads', () => {
  const samples: SyntheticSamples = {
    spanS: 180,
    getLevelDb: () => 60,
    getState: (offsetS) =>
      isWithin(offsetS, 10, 11) || isWithin(offsetS, 55, 125) ? 'overload' : 'measured',
  };

  it('counts an episode that crosses minutes once', async () => {
    expect((await compute(samples)).overloadCount).toBe(2);
  });

  it('marks results that include an overload as lower bounds', async () => {
    expect((await compute(samples)).results.isLowerBound).toBe(true);
  });

  it('keeps the count but drops the lower bound when the overloads are excluded', async () => {
    const { overloadCount, results } = await compute(samples, {
      excludedRanges: [{ fromS: 10, toS: 125 }],
    });
    expect([overloadCount, results.isLowerBound]).toEqual([2, false]);
  });
});

describe('exclusions', () => {
  it.each(['F', 'S', 'I'] as const)(
    'returns 60.0 dB without the 70 dB half under %s',
    async (timeWeighting) => {
      const excludedRanges = [{ fromS: 30, toS: 60 }];
      const { results } = await compute(HALVES, { timeWeighting, excludedRanges });
      expect(results.laeq).toBeCloseTo(60, 9);
    },
  );

  it('leaves the excluded half out of the sparkline', async () => {
    const { results } = await compute(HALVES, { excludedRanges: [{ fromS: 30, toS: 60 }] });
    expect(results.sparklineDb).toEqual([...Array(16).fill(60), ...Array(16).fill(null)]);
  });

  it('reports the LAeq before exclusions', async () => {
    const original = await compute(HALVES);
    const { results } = await compute(HALVES, { excludedRanges: [{ fromS: 30, toS: 60 }] });
    expect(results.laeqBeforeExclusions).toBe(original.results.laeq);
  });

  it('extends ranges to whole blocks and counts their overlap once', async () => {
    const excludedRanges = [
      { fromS: 15, toS: 29.9 },
      { fromS: 10.1, toS: 20 },
    ];
    expect((await compute(HALVES, { excludedRanges })).results.excludedS).toBe(20);
  });

  it('counts a new loud event while the excluded one still decays', async () => {
    const getLevelDb = (offsetS: number) => {
      if (isWithin(offsetS, 10, 20)) return 85;
      return isWithin(offsetS, 20.25, 21.5) ? 95 : 35;
    };
    const excludedRanges = [{ fromS: 10, toS: 20 }];
    const { results } = await compute({ spanS: 60, getLevelDb }, { excludedRanges });
    expect(results.lmax).toBeCloseTo(95, 1);
  });

  it('leaves a detector that rises from an excluded silence out of the minimum', async () => {
    const { results } = await compute(
      { spanS: 60, getLevelDb: (offsetS) => (isWithin(offsetS, 10, 30) ? 0 : 60) },
      { timeWeighting: 'S', excludedRanges: [{ fromS: 10, toS: 30 }] },
    );
    expect(results.lmin).toBeGreaterThan(59.7);
    expect(results.selected.lmin).toBeGreaterThan(59.7);
  });

  it('has no minimum when only the decay of the excluded sound remains', async () => {
    const { results } = await compute(
      { spanS: 11, getLevelDb: (offsetS) => (offsetS < 10 ? 85 : 35) },
      { excludedRanges: [{ fromS: 0, toS: 10 }] },
    );
    expect(results.lmin).toBeUndefined();
  });

  it('follows the decay of a Slow detector into the next minute', async () => {
    const { results } = await compute(
      { spanS: 180, getLevelDb: (offsetS) => (isWithin(offsetS, 30, 119) ? 85 : 35) },
      { timeWeighting: 'S', excludedRanges: [{ fromS: 30, toS: 119 }] },
    );
    expect(results.selected.lmax).toBeLessThan(35.25);
  });

  it('follows the decay after a range that covers whole minutes', async () => {
    const { results } = await compute(
      { spanS: 180, getLevelDb: (offsetS) => (isWithin(offsetS, 60, 120) ? 85 : 35) },
      { timeWeighting: 'S', excludedRanges: [{ fromS: 60, toS: 120 }] },
    );
    expect(results.lmax).toBeLessThan(35.25);
    expect(results.selected.lmax).toBeLessThan(35.25);
  });

  it('keeps L90 from falling below LAFmin while the detector rises', async () => {
    const { results } = await compute(
      { spanS: 11, getLevelDb: (offsetS) => (offsetS < 10 ? 0 : 60) },
      { excludedRanges: [{ fromS: 0, toS: 10 }] },
    );
    expect([results.lmin, results.l90]).toEqual([59.78, 59.78]);
  });

  it('restores every value exactly when the exclusion is removed', async () => {
    const { services, measurement } = setUpSamples(HALVES);
    const original = await computeResults(services, measurement);
    await computeResults(services, { ...measurement, excludedRanges: [{ fromS: 20, toS: 40 }] });
    expect(await computeResults(services, measurement)).toEqual(original);
  });
});
