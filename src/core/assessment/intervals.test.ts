import sumBy from 'lodash/sumBy';

import { formatTime } from '@/core/format/times';
import { toEnergy } from '@/core/levels';
import type { Measurement } from '@/core/records';
import { computeIntervals, computeResults } from '@/lib/samples';

import { INTERVAL_LENGTHS_MIN, type IntervalLengthMin } from './intervals';
import {
  getVaryingLevelDb,
  isWithin,
  setUpSamples,
} from '../../../tests/support/synthetic-measurement';

function computeSteadyIntervals(
  spanS: number,
  lengthMin: IntervalLengthMin,
  overrides: Partial<Measurement>,
) {
  const { services, measurement } = setUpSamples({ spanS, getLevelDb: () => 50 }, overrides);
  return computeIntervals(services, measurement, lengthMin);
}

it('aligns intervals to the clock and gives the coverage of each', async () => {
  const intervals = await computeSteadyIntervals(600, 5, { startedAt: '2027-01-10T21:58:30.000Z' });
  expect(
    intervals.map(({ startMs, endMs, fromS, toS, coverage }) => [
      formatTime(startMs, 'UTC', 'second'),
      formatTime(endMs, 'UTC', 'second'),
      fromS,
      toS,
      coverage,
    ]),
  ).toEqual([
    ['21:55:00', '22:00:00', 0, 90, 0.3],
    ['22:00:00', '22:05:00', 90, 390, 1],
    ['22:05:00', '22:10:00', 390, 600, 0.7],
  ]);
});

it("aligns hours to the site's clock in a zone 5 h 45 min from UTC", async () => {
  const timeZone = 'Asia/Kathmandu';
  const startedAt = '2027-01-10T06:10:00.000Z';
  const intervals = await computeSteadyIntervals(600, 60, { startedAt, timeZone });
  expect(intervals.map(({ startMs }) => formatTime(startMs, timeZone, 'minute'))).toEqual([
    '11:00',
    '12:00',
  ]);
});

it('lists the repeated hour twice when the clocks go back', async () => {
  const intervals = await computeSteadyIntervals(7200, 60, {
    startedAt: '2027-10-31T00:00:00.000Z',
  });
  expect(intervals.map(({ startMs }) => formatTime(startMs, 'Europe/London', 'minute'))).toEqual([
    '01:00',
    '01:00',
  ]);
});

it('gives each interval its own levels', async () => {
  const getLevelDb = (offsetS: number) => {
    if (offsetS < 60) return 40;
    return offsetS < 90 ? 60 : 70;
  };
  const { services, measurement } = setUpSamples({ spanS: 120, getLevelDb });
  expect(await computeIntervals(services, measurement, 1)).toMatchObject([
    { laeq: 40, lmax: 40, l10: 40, l90: 40 },
    { laeq: expect.closeTo(67.4, 1), lmax: 70, l10: 70, l90: 60 },
  ]);
});

it('has no levels and no coverage in an excluded interval', async () => {
  const excludedRanges = [{ fromS: 60, toS: 120 }];
  const [, interval] = await computeSteadyIntervals(180, 1, { excludedRanges });
  expect(interval).toMatchObject({ laeq: undefined, lmax: undefined, l90: undefined, coverage: 0 });
});

it('returns no intervals without records', async () => {
  expect(await computeSteadyIntervals(0, 15, {})).toEqual([]);
});

it.each(INTERVAL_LENGTHS_MIN)(
  'sums the energy of %d min intervals to the total',
  async (length) => {
    const { services, measurement } = setUpSamples(
      {
        spanS: 4000,
        getLevelDb: getVaryingLevelDb,
        getState: (offsetS) => (isWithin(offsetS, 700, 900) ? 'paused' : 'measured'),
      },
      { startedAt: '2027-01-10T21:55:23.400Z', excludedRanges: [{ fromS: 250.3, toS: 410 }] },
    );
    const { results } = await computeResults(services, measurement);
    const intervals = await computeIntervals(services, measurement, length);
    const exposure = sumBy(intervals, ({ laeq = 0, evaluatedS }) => toEnergy(laeq) * evaluatedS);
    expect(10 * Math.log10(exposure)).toBeCloseTo(results.lae!, 9);
  },
);

it('reads only the last, incomplete minute from the sample file', async () => {
  const { services, measurement } = setUpSamples(
    { spanS: 1800, getLevelDb: getVaryingLevelDb },
    { startedAt: '2027-01-10T21:55:23.400Z' },
  );
  const readBytes = jest.spyOn(services.dataFiles, 'readBytes');
  await computeIntervals(services, measurement, 1);
  const sampleReads = readBytes.mock.calls.filter(([path]) => path.endsWith('samples.bin'));
  expect(sumBy(sampleReads, ([, , byteCount]) => byteCount)).toBeLessThan(480 * 84);
});
