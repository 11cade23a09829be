import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

import type { Measurement } from '@/core/records';

// Time zones change their offset only at a quarter-hour of UTC.
const OFFSET_PERIOD_MS = 15 * 60 * 1000;

const TIME_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  isoDate: 'yyyy-MM-dd',
  isoOffset: 'xxx',
  utcOffset: "'UTC'xxx",
};

// The length of each time of day within an ISO string's "HH:mm:ss".
const TIME_OF_DAY_LENGTHS = { minute: 5, second: 8 };

export type SiteClock = Pick<Measurement, 'startedAt' | 'timeZone'>;

export type TimeStyle = keyof typeof TIME_PATTERNS | keyof typeof TIME_OF_DAY_LENGTHS;

/** Formats instant (an ISO string, epoch milliseconds or a Date) on the clock of timeZone. */
export function formatTime(
  instant: string | number | Date,
  timeZone: string,
  style: TimeStyle,
): string {
  if (style !== 'minute' && style !== 'second') {
    return formatInTimeZone(instant, timeZone, TIME_PATTERNS[style]);
  }
  // formatInTimeZone is an hour late for a time of day that the phone's own zone skips that day.
  const instantMs = new Date(instant).getTime();
  const [, timeOfDay] = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone))
    .toISOString()
    .split('T');
  return timeOfDay.slice(0, TIME_OF_DAY_LENGTHS[style]);
}

/** Returns the epoch milliseconds at offsetS into a measurement. */
export function getInstantMs({ startedAt }: { startedAt: string }, offsetS: number): number {
  return Date.parse(startedAt) + offsetS * 1000;
}

/** Returns how far the clock of timeZone is ahead of UTC at instantMs. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  // Given a zone name, getTimezoneOffset reads its date as wall-clock time, not as an instant.
  return getTimezoneOffset(formatInTimeZone(instantMs, timeZone, 'xxx'));
}

/** Like getUtcOffsetMs, but computes each quarter-hour once, since Intl is slow on the phone. */
export function createUtcOffsetLookup(timeZone: string): (instantMs: number) => number {
  const offsetsMs = new Map<number, number>();
  return (instantMs) => {
    const periodIndex = Math.floor(instantMs / OFFSET_PERIOD_MS);
    const offsetMs = offsetsMs.get(periodIndex) ?? getUtcOffsetMs(instantMs, timeZone);
    offsetsMs.set(periodIndex, offsetMs);
    return offsetMs;
  };
}

/** Formats the instant at offsetS on the clock of the measurement's site. */
export function formatOffset(siteClock: SiteClock, offsetS: number, style: TimeStyle): string {
  return formatTime(getInstantMs(siteClock, offsetS), siteClock.timeZone, style);
}

/** Returns "22:00:42", with the day in front when it is not the day of the start. */
export function formatClockTime(siteClock: SiteClock, offsetS: number): string {
  const time = formatOffset(siteClock, offsetS, 'second');
  const day = formatOffset(siteClock, offsetS, 'dayMonth');
  return day === formatOffset(siteClock, 0, 'dayMonth') ? time : `${day} ${time}`;
}

/** Returns "10 Jan 2027, 21:55–22:10", with the second day where the span crosses midnight. */
export function formatTimeSpan(siteClock: SiteClock, spanS: number): string {
  const [start, end] = [0, spanS].map((offsetS) => ({
    date: formatOffset(siteClock, offsetS, 'date'),
    time: formatOffset(siteClock, offsetS, spanS < 60 ? 'second' : 'minute'),
  }));
  const separator = start.date === end.date ? '–' : ` – ${end.date}, `;
  return `${start.date}, ${start.time}${separator}${end.time}`;
}
