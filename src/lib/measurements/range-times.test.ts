import { parseRangeTime } from './range-times';

// 21:55:00.5 on the site's clock, for 30 h.
const MEASUREMENT = {
  startedAt: '2027-01-10T20:55:00.500Z',
  timeZone: 'Europe/Berlin',
  spanS: 30 * 3600,
};

describe('parseRangeTime with elapsed time', () => {
  it.each([
    ['5:42', 342],
    [' 05.42 ', 342],
    ['5,42', 342],
    ['5 42', 342],
    ['90', 90],
    ['90:00', 5400],
    ['1:04:12', 3852],
  ])('parses "%s" as %d s', (text, expectedS) => {
    expect(parseRangeTime(MEASUREMENT, text, 'elapsed', 0)).toBe(expectedS);
  });

  it.each(['', 'soon', '-5', '5:61', '1.5', '1:02:03:04'])('rejects "%s"', (text) => {
    expect(parseRangeTime(MEASUREMENT, text, 'elapsed', 0)).toBeUndefined();
  });

  it('keeps the fraction of an unchanged value', () => {
    expect(parseRangeTime(MEASUREMENT, '00:12', 'elapsed', 12.375)).toBe(12.375);
  });
});

describe('parseRangeTime with clock time', () => {
  it('reads the time in the zone of the site', () => {
    expect(parseRangeTime(MEASUREMENT, '22:00', 'clock', 0)).toBe(299.5);
  });

  it('finds a time after midnight', () => {
    expect(parseRangeTime(MEASUREMENT, '6:55:00', 'clock', 0)).toBe(9 * 3600 - 0.5);
  });

  it('takes the day nearest to currentS when the time occurs twice', () => {
    expect(parseRangeTime(MEASUREMENT, '22:00', 'clock', 23 * 3600)).toBe(24 * 3600 + 299.5);
  });

  it.each(['2027-10-31T00:10:00.000Z', '2027-10-31T01:10:00.000Z'])(
    'finds a time in the repeated hour for a measurement that starts at %s',
    (startedAt) => {
      const measurement = { startedAt, timeZone: 'Europe/Berlin', spanS: 900 };
      expect(parseRangeTime(measurement, '02:15', 'clock', 0)).toBe(300);
    },
  );

  it('finds a time after the clocks go forward', () => {
    const measurement = { ...MEASUREMENT, startedAt: '2027-03-27T23:00:00.000Z' };
    expect(parseRangeTime(measurement, '04:00', 'clock', 0)).toBe(3 * 3600);
  });

  it('maps the second of the start to offset 0', () => {
    expect(parseRangeTime(MEASUREMENT, '21:55', 'clock', 60)).toBe(0);
  });

  it('returns a negative offset for a time before the start', () => {
    expect(parseRangeTime({ ...MEASUREMENT, spanS: 60 }, '21:00', 'clock', 0)).toBeLessThan(0);
  });

  it.each(['22', '24:00'])('rejects "%s"', (text) => {
    expect(parseRangeTime(MEASUREMENT, text, 'clock', 0)).toBeUndefined();
  });
});
