import { type Interval, isLimitExceeded } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';
import { INTERVAL_COLUMNS } from '@/lib/assessment/interval-table';

import { createTimestampFormatter, type CsvFormat } from './csv-format';

export function getIntervalHeadings(): string[] {
  return [
    t('exporting.columns.measurement'),
    t('exporting.columns.deviceClass'),
    t('exporting.columns.start'),
    t('exporting.columns.end'),
    ...INTERVAL_COLUMNS.map(({ subscript }) => `L${subscript} (dB)`),
    t('exporting.columns.evaluated'),
    t('exporting.columns.coverage'),
    t('exporting.columns.flags'),
  ];
}

export function formatIntervalRows(
  format: CsvFormat,
  { name, deviceClass, timeZone, limitDb }: Measurement,
  intervals: readonly Interval[],
): string {
  const formatTimestamp = createTimestampFormatter(timeZone);
  const nameCell = format.formatText(name);
  const rows = intervals.map((interval) => {
    const flags = [
      interval.isLowerBound && 'overload',
      isLimitExceeded(interval.laeq, limitDb) && 'over-limit',
    ];
    return format.joinCells([
      nameCell,
      String(deviceClass),
      formatTimestamp(interval.startMs),
      formatTimestamp(interval.endMs),
      ...INTERVAL_COLUMNS.map(({ field }) => format.formatNumber(interval[field], 1)),
      format.formatNumber(interval.evaluatedS, 3),
      format.formatNumber(interval.coverage * 100, 1),
      flags.filter(Boolean).join(' '),
    ]);
  });
  return rows.join('');
}
