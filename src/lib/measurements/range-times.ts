import minBy from 'lodash/minBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { formatElapsed } from '@/core/format/durations';
import { formatOffset, getInstantMs, getUtcOffsetMs } from '@/core/format/times';
import type { Measurement } from '@/core/records';

export const TIME_BASES = ['elapsed', 'clock'] as const;
export type TimeBase = (typeof TIME_BASES)[number];

type TimedMeasurement = Pick<Measurement, 'startedAt' | 'timeZone' | 'spanS'>;

const HALF_DAY_S = 12 * 3600;

export function formatRangeTime(
  measurement: TimedMeasurement,
  offsetS: number,
  timeBase: TimeBase,
): string {
  return timeBase === 'clock'
    ? formatOffset(measurement, offsetS, 'second')
    : formatElapsed(offsetS);
}

/** Splits "5:42", "05.42" or "5 42" into numbers; each part after the first is below 60. */
function parseTimeParts(text: string): number[] | undefined {
  const normalized = text.normalize('NFKC').trim();
  if (!/^\d+((\s*[:.,]\s*|\s+)[0-5]\d){0,2}$/.test(normalized)) return undefined;
  return normalized.split(/\D+/).map(Number);
}

/** Returns the occurrence of a time of day that is inside the measurement and nearest to nearS. */
function findClockOffsetS(measurement: TimedMeasurement, timeOfDay: string, nearS: number): number {
  const { startedAt, timeZone, spanS } = measurement;
  const probeOffsetsS = [...range(0, spanS, HALF_DAY_S), spanS];
  const dates = probeOffsetsS.map((offsetS) => formatOffset(measurement, offsetS, 'isoDate'));
  // When the clocks go back, one date has the same time of day at two UTC offsets.
  const utcOffsetsMs = uniq(
    probeOffsetsS.map((offsetS) => getUtcOffsetMs(getInstantMs(measurement, offsetS), timeZone)),
  );
  const offsetsS = dates
    .map((date) => Date.parse(`${date}T${timeOfDay}Z`) - Date.parse(startedAt))
    .flatMap((shiftedMs) => utcOffsetsMs.map((utcOffsetMs) => (shiftedMs - utcOffsetMs) / 1000))
    .filter((offsetS) => formatOffset(measurement, offsetS, 'second') === timeOfDay);
  // The second in which the measurement started begins up to 1 s before offset 0.
  const insideOffsetsS = offsetsS.filter((offsetS) => offsetS > -1 && offsetS <= spanS);
  const nearestS = minBy(insideOffsetsS, (offsetS) => Math.abs(offsetS - nearS));
  return nearestS === undefined ? (offsetsS[0] ?? -1) : Math.max(nearestS, 0);
}

/**
 * Returns the offset that text names, which can lie outside the measurement, or undefined when
 * text is not a time. Elapsed time is [[h:]mm:]ss and clock time is HH:mm[:ss]. currentS is the
 * value that the field showed: it keeps its fraction of a second, and selects the day.
 */
export function parseRangeTime(
  measurement: TimedMeasurement,
  text: string,
  timeBase: TimeBase,
  currentS: number,
): number | undefined {
  if (text === formatRangeTime(measurement, currentS, timeBase)) return currentS;
  const parts = parseTimeParts(text);
  if (!parts) return undefined;
  if (timeBase === 'elapsed') return parts.reduce((totalS, part) => totalS * 60 + part);

  const [hours, minutes, seconds = 0] = parts;
  if (parts.length < 2 || hours > 23) return undefined;
  const timeOfDay = [hours, minutes, seconds].map((part) => String(part).padStart(2, '0'));
  return findClockOffsetS(measurement, timeOfDay.join(':'), currentS);
}
