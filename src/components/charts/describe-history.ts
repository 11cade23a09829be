import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { History } from '@/core/charts/history';
import { overlapsWindow, type TimeWindow } from '@/core/charts/time-window';
import { formatLevel } from '@/core/format/numbers';
import { formatClockTime, type SiteClock } from '@/core/format/times';
import { t } from '@/i18n';

/** Returns the spoken summary of the part of history that lies in window. */
export function describeHistory(
  siteClock: SiteClock,
  history: History,
  window: TimeWindow,
): string {
  const from = formatClockTime(siteClock, window.fromS);
  const to = formatClockTime(siteClock, window.toS);
  const buckets = history.buckets.filter((bucket) => overlapsWindow(window, bucket));
  const peakBucket = maxBy(buckets, 'maxDb');
  if (!peakBucket) return t('charts.history.empty', { from, to });

  return t('charts.history.summary', {
    from,
    to,
    min: formatLevel(minBy(buckets, 'minDb')?.minDb),
    max: formatLevel(peakBucket.maxDb),
    peakTime: formatClockTime(siteClock, peakBucket.fromS),
  });
}
