import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { formatTime, getInstantMs, type TimeStyle } from '@/core/format/times';
import type { Measurement } from '@/core/records';

/** Formats the instant at offsetS on the clock of the measurement's site. */
export function formatOffset(measurement: Measurement, offsetS: number, style: TimeStyle): string {
  return formatTime(getInstantMs(measurement, offsetS), measurement.timeZone, style);
}

/** Returns "22:00:42", with the day in front when it is not the day of the start. */
export function formatClockTime(measurement: Measurement, offsetS: number): string {
  const time = formatOffset(measurement, offsetS, 'second');
  const day = formatOffset(measurement, offsetS, 'dayMonth');
  return day === formatOffset(measurement, 0, 'dayMonth') ? time : `${day} ${time}`;
}

/** Returns "10 Jan 2027, 21:55:00–22:10:00 (UTC+00:00)", or both ends in full when they differ. */
export function formatMeasurementPeriod(measurement: Measurement): string {
  const getParts = (offsetS: number) => ({
    date: formatOffset(measurement, offsetS, 'date'),
    time: formatOffset(measurement, offsetS, 'second'),
    zone: formatOffset(measurement, offsetS, 'utcOffset'),
  });
  const start = getParts(0);
  const end = getParts(measurement.spanS);
  const startZone = start.zone === end.zone ? '' : ` (${start.zone})`;
  const separator = start.date === end.date ? '–' : ` – ${end.date}, `;
  return `${start.date}, ${start.time}${startZone}${separator}${end.time} (${end.zone})`;
}

/** Returns the first and last day on which any of measurements ran. */
export function formatSurveyDates(measurements: readonly Measurement[]): string {
  const first = minBy(measurements, (measurement) => getInstantMs(measurement, 0));
  const last = maxBy(measurements, (measurement) => getInstantMs(measurement, measurement.spanS));
  if (!first || !last) return '';
  return uniq([formatOffset(first, 0, 'date'), formatOffset(last, last.spanS, 'date')]).join(' – ');
}
