import { millisecondsInDay } from 'date-fns/constants';

import { formatTime } from '@/core/format/times';

import { t } from '.';

/** Returns "Today", "Yesterday", "6 Jan" in the current year, or "18 Dec 2026". */
export function formatRelativeDay(instant: string, timeZone: string, now: Date): string {
  const isoDate = formatTime(instant, timeZone, 'isoDate');
  const todayIsoDate = formatTime(now, timeZone, 'isoDate');
  // Both dates parse as UTC midnight, so a 23 h or 25 h day still counts as one.
  const ageDays = (Date.parse(todayIsoDate) - Date.parse(isoDate)) / millisecondsInDay;
  if (ageDays === 0) return t('common.today');
  if (ageDays === 1) return t('common.yesterday');
  const isCurrentYear = isoDate.slice(0, 4) === todayIsoDate.slice(0, 4);
  return formatTime(instant, timeZone, isCurrentYear ? 'dayMonth' : 'date');
}

/** Returns "Today 21:55" or "8 Jan 14:02". */
export function formatRelativeDayTime(instant: string, timeZone: string, now: Date): string {
  return `${formatRelativeDay(instant, timeZone, now)} ${formatTime(instant, timeZone, 'minute')}`;
}
