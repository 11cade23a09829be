import sortBy from 'lodash/sortBy';

import { formatDuration } from '@/core/format/durations';
import { formatClockTime } from '@/core/format/times';
import { t } from '@/i18n';

import { isLongTable, renderSection, renderTable, renderTypedText } from '../markup/blocks';
import type { Content } from '../markup/html';
import type { ReportEntry } from '../report-data';

export function renderExclusions({ measurement }: ReportEntry): Content {
  if (measurement.excludedRanges.length === 0) return undefined;
  const columns = [
    { heading: t('report.exclusions.from'), widthPercent: 16 },
    { heading: t('report.exclusions.to'), widthPercent: 16 },
    { heading: t('report.exclusions.length'), widthPercent: 18 },
    { heading: t('report.exclusions.reason') },
  ];
  const rows = sortBy(measurement.excludedRanges, 'fromS').map(({ fromS, toS, reason }) => [
    formatClockTime(measurement, fromS),
    formatClockTime(measurement, toS),
    formatDuration(toS - fromS),
    renderTypedText(reason || t('report.exclusions.noReason')),
  ]);
  const table = renderTable(columns, rows);
  return renderSection(t('report.exclusions.title'), table, isLongTable(rows.length));
}
