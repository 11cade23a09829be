import { formatRelativeDay } from './relative-day';

describe('formatRelativeDay', () => {
  const now = new Date('2027-01-10T22:00:00Z');

  it.each([
    ['2027-01-10T00:00:00Z', 'Today'],
    ['2027-01-09T23:59:00Z', 'Yesterday'],
    ['2027-01-06T12:00:00Z', '6 Jan'],
    ['2026-12-18T12:00:00Z', '18 Dec 2026'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatRelativeDay(instant, 'Europe/London', now)).toBe(expected);
  });

  it('counts days on the clock of timeZone', () => {
    expect(formatRelativeDay('2027-01-10T10:00:00Z', 'Asia/Tokyo', now)).toBe('Yesterday');
  });

  it('counts a 23 h day as one day', () => {
    const afterClockChange = new Date('2027-03-28T23:10:00Z');

    expect(formatRelativeDay('2027-03-28T00:10:00Z', 'Europe/London', afterClockChange)).toBe(
      'Yesterday',
    );
  });
});
