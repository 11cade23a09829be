import { millisecondsInDay } from 'date-fns/constants';
import minBy from 'lodash/minBy';

import { exceedsTolerance } from '@/core/format/numbers';
import { getInstantMs } from '@/core/format/times';
import { isSameConfiguration } from '@/core/microphones/device-status';
import type { Calibration, CalibratorReading, Measurement } from '@/core/records';

import { MAX_DRIFT_DB } from './tolerances';

type CalibratedMeasurement = Pick<Measurement, 'calibration' | 'startedAt' | 'spanS'>;

export interface PostCalibration {
  reading: CalibratorReading;
  /** The offset after the measurement minus the offset before it. */
  driftDb: number;
  isDriftExcessive: boolean;
}

/** Returns true for a stable, unclipped, in-band reading, whatever its offset. */
export function isValidReading({ failure }: Pick<CalibratorReading, 'failure'>): boolean {
  return failure === undefined || failure === 'offsetTooLarge';
}

/** Returns true when a calibrator reading at instantMs can be the post-calibration. */
export function isInPostCalibrationWindow(
  measurement: CalibratedMeasurement,
  instantMs: number,
): boolean {
  return (
    measurement.calibration?.passed === true &&
    instantMs >= getInstantMs(measurement, 0) &&
    instantMs <= getInstantMs(measurement, measurement.spanS) + millisecondsInDay
  );
}

export function computeDrift(before: Calibration, afterOffsetDb: number) {
  const driftDb = afterOffsetDb - before.offsetDb;
  return { driftDb, isDriftExcessive: exceedsTolerance(driftDb, MAX_DRIFT_DB) };
}

/**
 * Returns the first valid reading of the same device configuration within 24 h after measurement.
 * A measurement without a passing calibration has none.
 */
export function findPostCalibration(
  measurement: CalibratedMeasurement,
  calibrations: readonly Calibration[],
): PostCalibration | undefined {
  const before = measurement.calibration;
  if (!before) return undefined;
  const candidates = calibrations
    .filter((calibration) => calibration.traceable)
    .filter(
      (reading) =>
        reading.id !== before.id &&
        isValidReading(reading) &&
        isSameConfiguration(reading.device, before.device) &&
        isInPostCalibrationWindow(measurement, Date.parse(reading.at)),
    );
  const reading = minBy(candidates, ({ at }) => Date.parse(at));
  return reading && { reading, ...computeDrift(before, reading.offsetDb) };
}
