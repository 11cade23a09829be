import { formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';

/** Names the time and cause of an interruption; undefined when there was none. */
export function describeInterruption({
  interruption,
  timeZone,
}: Pick<Measurement, 'interruption' | 'timeZone'>): { title: string; cause: string } | undefined {
  if (!interruption) return undefined;
  return {
    title: t('interruptions.title', { time: formatTime(interruption.at, timeZone, 'second') }),
    cause: t(`interruptions.causes.${interruption.cause}`),
  };
}
