import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { formatOffset, getInstantMs } from '@/core/format/times';
import type { Measurement } from '@/core/records';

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
