import { formatCoordinates } from '@/core/format/numbers';
import { formatClockTime, formatTime, type SiteClock } from '@/core/format/times';
import type { MediaItem } from '@/core/records';
import { t } from '@/i18n';

/** Returns a line for when the item was made and, with a position, a line for where. */
export function describeMediaOrigin(
  siteClock: SiteClock,
  { tOffsetS, addedAt, location }: MediaItem,
): string[] {
  const time = addedAt
    ? t('capture.timeline.addedLater', { date: formatTime(addedAt, siteClock.timeZone, 'date') })
    : formatClockTime(siteClock, tOffsetS);
  return location ? [time, formatCoordinates(location)] : [time];
}
