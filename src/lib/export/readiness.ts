import {
  findPostCalibration,
  isInPostCalibrationWindow,
} from '@/core/calibration/post-calibration';
import type { Calibration, Measurement } from '@/core/records';

/** Above this, wind noise at the microphone can affect the levels. */
export const MAX_WIND_SPEED_MPS = 5;

/** In the order in which they are listed: the most serious first. */
const CONCERN_KINDS = [
  'drift',
  'overload',
  'postCalibrationDue',
  'postCalibrationMissed',
  'wind',
  'operator',
  'weather',
] as const;

export type ConcernKind = (typeof CONCERN_KINDS)[number];

/** Something that a reviewer of the report would question. */
export interface Concern {
  kind: ConcernKind;
  measurements: Measurement[];
}

function checkMeasurement(
  measurement: Measurement,
  calibrations: readonly Calibration[],
  nowMs: number,
): Record<ConcernKind, boolean> {
  const { calibration, metadata, results } = measurement;
  const postCalibration = findPostCalibration(measurement, calibrations);
  const isUnchecked = calibration?.passed === true && !postCalibration;
  const canStillCheck = isInPostCalibrationWindow(measurement, nowMs);
  return {
    drift: postCalibration?.isDriftExcessive === true,
    overload: results?.isLowerBound === true,
    postCalibrationDue: isUnchecked && canStillCheck,
    postCalibrationMissed: isUnchecked && !canStillCheck,
    wind: (metadata.windSpeedMps ?? 0) > MAX_WIND_SPEED_MPS,
    operator: !metadata.operator,
    weather: !metadata.weather,
  };
}

/** Returns each concern that applies, with the measurements that it applies to. */
export function findConcerns(
  measurements: readonly Measurement[],
  calibrations: readonly Calibration[],
  nowMs: number,
): Concern[] {
  const checks = measurements.map((measurement) =>
    checkMeasurement(measurement, calibrations, nowMs),
  );
  return CONCERN_KINDS.map((kind) => ({
    kind,
    measurements: measurements.filter((_, index) => checks[index][kind]),
  })).filter((concern) => concern.measurements.length > 0);
}
