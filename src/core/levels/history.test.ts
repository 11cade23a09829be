import fc from 'fast-check';

import { openSampleSource } from '@/lib/samples';

import { readHistory } from './history';
import type { SampleSource } from './sample-source';
import type { BlockState, SyntheticSamples } from '../../../dev/synthetic-samples';
import { isWithin, setUpSamples } from '../../../tests/support/synthetic-measurement';

const DAY_S = 24 * 3600;
const PEAK_OFFSET_S = 51_234.5;
// One block at 90 dB raises a Fast detector to 90 + 10 lg(1 - 1/e).
const PEAK_DB = 88.01;

async function openSamples(samples: SyntheticSamples) {
  const { services, measurement } = setUpSamples(samples, {
    startedAt: '2027-01-10T21:55:23.400Z',
  });
  return { services, source: await openSampleSource(services, measurement) };
}

describe('a 24 h measurement with one loud block and one overloaded block', () => {
  let day: Awaited<ReturnType<typeof openSamples>>;

  beforeAll(async () => {
    day = await openSamples({
      spanS: DAY_S,
      getLevelDb: (offsetS) => (offsetS === PEAK_OFFSET_S ? 90 : 40),
      getState: (offsetS) => (offsetS === 1000 ? 'overload' : 'measured'),
    });
  }, 60_000);

  it('shows the 125 ms peak in the whole chart', () => {
    const { buckets } = readHistory(day.source, 0, DAY_S, 330);
    const peak = buckets.find(({ fromS, toS }) => isWithin(PEAK_OFFSET_S, fromS, toS));
    expect(peak?.maxDb).toBe(PEAK_DB);
  });

  it('shows the peak in every window that holds it', () => {
    const marginS = fc.double({ min: -3, max: 15, noNaN: true }).map((exponent) => 2 ** exponent);
    const bucketCount = fc.integer({ min: 1, max: 1000 });
    const property = fc.property(marginS, marginS, bucketCount, (beforeS, afterS, count) => {
      const history = readHistory(
        day.source,
        PEAK_OFFSET_S - beforeS,
        PEAK_OFFSET_S + afterS,
        count,
      );
      expect(Math.max(...history.buckets.map(({ maxDb }) => maxDb ?? 0))).toBe(PEAK_DB);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('covers every window with adjoining buckets, close to the requested number', () => {
    const offsetS = fc.double({ min: 0, max: DAY_S - 1, noNaN: true });
    const lengthS = fc.double({ min: 0, max: 17, noNaN: true }).map((exponent) => 2 ** exponent);
    const property = fc.property(offsetS, lengthS, (fromS, windowS) => {
      const toS = Math.min(DAY_S, fromS + windowS);
      const { buckets } = readHistory(day.source, fromS, toS, 330);
      const starts = buckets.map((bucket) => bucket.fromS);
      const ends = buckets.map((bucket) => bucket.toS);
      expect(starts.slice(1)).toEqual(ends.slice(0, -1));
      expect(starts[0]).toBeLessThanOrEqual(fromS);
      expect(ends[ends.length - 1]).toBeGreaterThanOrEqual(toS);
      expect(buckets.length).toBeLessThanOrEqual(332);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('shows the overload in the whole chart', () => {
    const { spans } = readHistory(day.source, 0, DAY_S, 330);
    expect(spans.map(({ kind, fromS, toS }) => [kind, isWithin(1000, fromS, toS)])).toEqual([
      ['overload', true],
    ]);
  });

  it('reads at most 2 MB of the 58 MB at any zoom', () => {
    for (let windowS = 1; windowS < DAY_S; windowS *= 1.5) readHistory(day.source, 0, windowS, 330);
    expect(day.services.volume.maxReadByteCount).toBeLessThan(2e6);
  });
});

describe('a measurement with a pause and a gap', () => {
  let source: SampleSource;

  function getState(offsetS: number): BlockState {
    if (isWithin(offsetS, 10, 20)) return 'paused';
    return isWithin(offsetS, 30, 30.5) ? 'gap' : 'measured';
  }

  beforeAll(async () => {
    const getLevelDb = (offsetS: number) => (isWithin(offsetS, 10, 15) ? 90 : 50);
    ({ source } = await openSamples({ spanS: 60, getLevelDb, getState }));
  });

  it('returns their spans', () => {
    expect(readHistory(source, 0, 60, 480).spans).toEqual([
      { kind: 'pause', fromS: 10, toS: 20 },
      { kind: 'gap', fromS: 30, toS: 30.5 },
    ]);
  });

  it('has no levels inside the pause', () => {
    expect(readHistory(source, 10, 20, 5).buckets).toEqual(
      [10, 12, 14, 16, 18].map((fromS) => ({ fromS, toS: fromS + 2 })),
    );
  });

  it('returns nothing for a window after the end', () => {
    expect(readHistory(source, 70, 80, 100)).toEqual({ buckets: [], spans: [] });
  });
});

it('traces the energy mean of the selected weighting', async () => {
  const samples = { spanS: 7200, getLevelDb: (offsetS: number) => (offsetS % 20 < 10 ? 60 : 70) };
  const { services, measurement } = setUpSamples(samples, { freqWeighting: 'C' });
  const source = await openSampleSource(services, measurement);
  const [, bucket] = readHistory(source, 0, 7200, 10).buckets;
  expect(bucket).toMatchObject({ minDb: 67, maxDb: 77, meanDb: expect.closeTo(74.4, 1) });
});
