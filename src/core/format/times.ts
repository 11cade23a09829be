import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

// Time zones change their offset only at a quarter-hour of UTC.
const OFFSET_PERIOD_MS = 15 * 60 * 1000;

const TIME_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  isoDate: 'yyyy-MM-dd',
  isoOffset: 'xxx',
  minute: 'HH:mm',
  second: 'HH:mm:ss',
  utcOffset: "'UTC'xxx",
};

export type TimeStyle = keyof typeof TIME_PATTERNS;

/** Formats instant (an ISO string, epoch milliseconds or a Date) on the clock of timeZone. */
export function formatTime(
  instant: string | number | Date,
  timeZone: string,
  style: TimeStyle,
): string {
  return formatInTimeZone(instant, timeZone, TIME_PATTERNS[style]);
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
