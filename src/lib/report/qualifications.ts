import compact from 'lodash/compact';

import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import { formatDuration } from '@/core/format/durations';
import { formatLevel, formatLevelDifference } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';
import { describeInterruption } from '@/lib/recording/interruption-text';

import type { Tone } from './markup/blocks';
import type { ReportEntry } from './report-data';

export type QualifiedMeasurement = Pick<ReportEntry, 'measurement' | 'postCalibration'>;

/** A fact that limits what a measurement proves. Every template prints these. */
export interface Qualification {
  tone: Tone;
  title: string;
  detail: string;
}

function describeIndicativeClass({ deviceClass, device }: Measurement): Qualification | undefined {
  if (deviceClass !== 'indicative') return undefined;
  const details = {
    builtin: t('report.qualifications.indicativeBuiltIn'),
    other: t('report.qualifications.indicativeUnsupported'),
    usbClass2: t('report.qualifications.indicativeUncalibrated'),
    class1Set: t('report.qualifications.indicativeUncalibrated'),
  };
  const title = t('report.qualifications.indicative');
  return { tone: 'warning', title, detail: details[device.kind] };
}

function describeOverloads({ overloadCount, results }: Measurement): Qualification | undefined {
  if (overloadCount === 0) return undefined;
  const title = t('report.qualifications.overload', { count: overloadCount });
  return results?.isLowerBound
    ? { tone: 'danger', title, detail: t('report.qualifications.overloadEvaluated') }
    : { tone: 'neutral', title, detail: t('report.qualifications.overloadNotEvaluated') };
}

function describeDrift({ postCalibration }: QualifiedMeasurement): Qualification | undefined {
  if (!postCalibration?.isDriftExcessive) return undefined;
  const drift = formatLevelDifference(postCalibration.driftDb, MAX_DRIFT_DB);
  return {
    tone: 'danger',
    title: t('report.qualifications.drift', { drift }),
    detail: t('report.qualifications.driftDetail', { limit: MAX_DRIFT_DB }),
  };
}

function describeEarlyEnd(measurement: Measurement): Qualification | undefined {
  const interruption = describeInterruption(measurement);
  return interruption && { tone: 'warning', title: interruption.title, detail: interruption.cause };
}

function describeExclusions(measurement: Measurement): Qualification | undefined {
  const { excludedRanges, results, overloadCount } = measurement;
  if (excludedRanges.length === 0) return undefined;
  const duration = formatDuration(results?.excludedS ?? 0);
  return {
    tone: 'neutral',
    title: t('report.qualifications.excluded', { duration }),
    detail: t('report.qualifications.excludedDetail', {
      before: formatLevel(results?.laeqBeforeExclusions, overloadCount > 0),
      after: formatLevel(results?.laeq, results?.isLowerBound),
    }),
  };
}

function describeUnmeasuredTime({ spanS, durationS }: Measurement): Qualification | undefined {
  if (spanS <= durationS) return undefined;
  return {
    tone: 'neutral',
    title: t('report.qualifications.unmeasured', { duration: formatDuration(spanS - durationS) }),
    detail: t('report.qualifications.unmeasuredDetail'),
  };
}

export function getQualifications(entry: QualifiedMeasurement): Qualification[] {
  const { measurement } = entry;
  return compact([
    describeIndicativeClass(measurement),
    describeOverloads(measurement),
    describeDrift(entry),
    describeEarlyEnd(measurement),
    describeExclusions(measurement),
    describeUnmeasuredTime(measurement),
  ]);
}
