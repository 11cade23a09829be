import { computePeriodLevels } from '@/lib/samples';

import { setUpSamples } from '../../../tests/support/synthetic-measurement';

const HOUR_S = 3600;

jest.setTimeout(60_000);

/** Measures from startedAt in London, with one level for each run of hours. */
function computeLevels(startedAt: string, runs: [hourCount: number, levelDb: number][]) {
  const hourlyLevelsDb = runs.flatMap(([hourCount, levelDb]) => Array(hourCount).fill(levelDb));
  const { services, measurement } = setUpSamples(
    {
      spanS: hourlyLevelsDb.length * HOUR_S,
      getLevelDb: (offsetS) => hourlyLevelsDb[Math.floor(offsetS / HOUR_S)],
    },
    { startedAt, timeZone: 'Europe/London' },
  );
  return computePeriodLevels(services, measurement);
}

it.each([
  { name: '23 h', startedAt: '2027-03-27T10:00:00.000Z', nightHourCount: 7 },
  { name: '25 h', startedAt: '2027-10-30T09:00:00.000Z', nightHourCount: 9 },
])('divides a day of $name by the local clock', async ({ startedAt, nightHourCount }) => {
  const levels = await computeLevels(startedAt, [
    [9, 60],
    [4, 58],
    [nightHourCount, 45],
    [3, 60],
  ]);
  expect(levels).toMatchObject({
    day: { laeq: expect.closeTo(60, 6), evaluatedS: 12 * HOUR_S, coverage: 1 },
    evening: { laeq: expect.closeTo(58, 6), evaluatedS: 4 * HOUR_S, coverage: 1 },
    night: { laeq: expect.closeTo(45, 6), evaluatedS: nightHourCount * HOUR_S, coverage: 1 },
    // 10 lg((12 x 10^6 + 4 x 10^6.3 + 8 x 10^5.5) / 24)
    lden: expect.closeTo(59.722, 3),
  });
});

describe('one hour of evening and one of night', () => {
  const computeTwoHours = () => computeLevels('2027-01-10T22:00:00.000Z', [[2, 50]]);

  it('covers a fraction of each period', async () => {
    const { day, evening, night } = await computeTwoHours();
    expect([day.coverage, evening.coverage, night.coverage]).toEqual([0, 1 / 4, 1 / 8]);
  });

  it('has no day level and no Lden', async () => {
    const { day, lden } = await computeTwoHours();
    expect([day.laeq, lden]).toEqual([undefined, undefined]);
  });
});
