import { millisecondsInDay } from 'date-fns/constants';
import orderBy from 'lodash/orderBy';

import type { Calibration } from '@/core/records';

/** Returns the calibrations of one device, newest first. */
export function getCalibrationHistory(
  calibrations: readonly Calibration[],
  deviceId: string,
): Calibration[] {
  const ofDevice = calibrations.filter((calibration) => calibration.deviceId === deviceId);
  return orderBy(ofDevice, ({ at }) => Date.parse(at), 'desc');
}

/** Returns true when calibration is over 24 h old. */
export function isCalibrationStale({ at }: Pick<Calibration, 'at'>, now: Date): boolean {
  return now.getTime() - Date.parse(at) > millisecondsInDay;
}
