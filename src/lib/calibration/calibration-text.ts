import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { CalibratorTone } from '@/core/calibration/reading';
import { formatLevel, formatLevelDifference } from '@/core/format/numbers';
import { type DeviceStatus, isCalibratable } from '@/core/microphones/device-status';
import { t } from '@/i18n';
import { formatRelativeDayTime } from '@/i18n/relative-day';

import { isCalibrationStale } from './calibration-history';
import type { ReadingAbortCause } from './capture-reading';

export interface CalibrationSummary {
  /** 'danger' blocks measuring; 'warning' is cured by calibrating. */
  tone: 'neutral' | 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

/** Returns "94.0 dB at 1000 Hz". */
export function describeTone({ nominalDb, frequencyHz }: CalibratorTone): string {
  return t('calibration.tone', { level: formatLevel(nominalDb), frequencyHz });
}

/** Returns "+1.4 dB". See formatLevelDifference for limitDb. */
export function describeOffset(offsetDb: number, limitDb?: number): string {
  return t('calibration.decibels', { value: formatLevelDifference(offsetDb, limitDb) });
}

export function describeAbortCause(cause: Exclude<ReadingAbortCause, 'cancelled'>): string {
  switch (cause) {
    case 'disconnected':
    case 'inputChanged':
    case 'call':
    case 'silenced':
    case 'audioError':
      return t(`interruptions.causes.${cause}`);
    default:
      return t(`calibration.aborted.${cause}`);
  }
}

function describeAge(at: string, now: Date): string {
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(at)) / millisecondsInMinute));
  if (minutes < minutesInHour) return t('calibration.status.calibratedMinutes', { count: minutes });
  return minutes < minutesInDay
    ? t('calibration.status.calibratedHours', { count: Math.floor(minutes / minutesInHour) })
    : t('calibration.status.calibratedDays', { count: Math.floor(minutes / minutesInDay) });
}

/** Says what a measurement started at now would rest on. */
export function summarizeCalibration(
  { device, calibration, isOffsetMissing }: DeviceStatus,
  timeZone: string,
  now: Date,
): CalibrationSummary {
  const offset = formatLevelDifference(calibration?.offsetDb ?? 0);
  const indicativeMessage = t('calibration.status.indicative');

  if (isOffsetMissing) {
    const message = t('calibration.status.offsetMissingMessage');
    return { tone: 'danger', title: t('calibration.status.offsetMissing'), message };
  }
  if (!isCalibratable(device)) {
    const title = calibration
      ? t('calibration.status.manualOffset', { offset })
      : t('calibration.status.notTraceable');
    return { tone: 'neutral', title, message: indicativeMessage };
  }
  if (device.failedAttempt) {
    const cause = t(`calibration.failures.${device.failedAttempt.failure}`);
    const time = calibration && formatRelativeDayTime(calibration.at, timeZone, now);
    const message = time
      ? t('calibration.status.failedWithPass', { cause, time })
      : t('calibration.status.failedWithoutPass', { cause });
    return { tone: 'warning', title: t('calibration.status.failed'), message };
  }
  if (!calibration) {
    const title = t('calibration.status.uncalibrated');
    return { tone: 'warning', title, message: indicativeMessage };
  }
  const title = describeAge(calibration.at, now);
  return isCalibrationStale(calibration, now)
    ? { tone: 'warning', title, message: t('calibration.status.stale') }
    : { tone: 'success', title, message: t('calibration.status.offset', { offset }) };
}
