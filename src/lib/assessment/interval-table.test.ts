import { computeIntervals } from '@/lib/samples';

import { chooseIntervalLength, formatIntervalRow } from './interval-table';
import { setUpSamples } from '../../../tests/support/synthetic-measurement';

describe('chooseIntervalLength', () => {
  it.each([
    [15, 1],
    [60, 5],
    [6 * 60, 15],
    [72 * 60, 60],
  ])('gives a measurement of %d min intervals of %d min', (spanMin, expectedLengthMin) => {
    expect(chooseIntervalLength(spanMin * 60)).toBe(expectedLengthMin);
  });
});

describe('formatIntervalRow', () => {
  it('adds the UTC offset after the clocks go back', async () => {
    const { services, measurement } = setUpSamples(
      { spanS: 120, getLevelDb: () => 60 },
      { startedAt: '2026-10-25T00:59:00.000Z', timeZone: 'Europe/London' },
    );
    const [, interval] = await computeIntervals(services, measurement, 1);
    expect(formatIntervalRow(interval, measurement).time).toBe('01:00–01:01 (UTC+00:00)');
  });
});
