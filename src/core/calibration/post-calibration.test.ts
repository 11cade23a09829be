import type { CalibratorReading } from '@/core/records';

import { findPostCalibration } from './post-calibration';
import {
  buildCalibration,
  buildDeviceSnapshot,
  buildMeasurement,
} from '../../../tests/support/record-builders';

// Runs from 21:55:00 to 21:56:00 with an offset of +1.4 dB.
const measurement = buildMeasurement();

function buildCheck(overrides: Partial<CalibratorReading> = {}) {
  return buildCalibration({ id: 'check', at: '2027-01-10T22:30:00.000Z', ...overrides });
}

it('gives the difference between the offsets as drift', () => {
  const postCalibration = findPostCalibration(measurement, [buildCheck({ offsetDb: 1.1 })]);
  expect(postCalibration?.driftDb).toBeCloseTo(-0.3);
});

it.each([
  [1.9, false],
  [1.91, true],
  [2, true],
  [0.9, false],
  [0.89, true],
  [0.8, true],
])('flags an offset of %d dB after +1.4 dB as excessive: %s', (offsetDb, expected) => {
  const postCalibration = findPostCalibration(measurement, [buildCheck({ offsetDb })]);
  expect(postCalibration?.isDriftExcessive).toBe(expected);
});

it('takes the first reading after the measurement', () => {
  const laterCheck = buildCheck({ id: 'later', at: '2027-01-10T23:00:00.000Z' });
  expect(findPostCalibration(measurement, [laterCheck, buildCheck()])?.reading.id).toBe('check');
});

it('accepts a reading beyond 3 dB', () => {
  const check = buildCheck({ passed: false, failure: 'offsetTooLarge', offsetDb: 6 });
  expect(findPostCalibration(measurement, [check])?.driftDb).toBeCloseTo(4.6);
});

it('accepts a reading 24 h after the end of the measurement', () => {
  const check = buildCheck({ at: '2027-01-11T21:56:00.000Z' });
  expect(findPostCalibration(measurement, [check])?.reading).toBe(check);
});

it('covers every measurement since the calibration with one check', () => {
  const laterMeasurement = buildMeasurement({ startedAt: '2027-01-10T22:10:00.000Z' });
  const readingIds = [measurement, laterMeasurement].map(
    (covered) => findPostCalibration(covered, [buildCheck()])?.reading.id,
  );
  expect(readingIds).toEqual(['check', 'check']);
});

it.each<[string, Partial<CalibratorReading>]>([
  ['from before the measurement', { at: '2027-01-10T21:54:00.000Z' }],
  ['over 24 h after the measurement', { at: '2027-01-11T21:56:01.000Z' }],
  ['that is unstable', { passed: false, failure: 'unstable' }],
  ['that clipped', { passed: false, failure: 'clipping' }],
  ['at the wrong frequency', { passed: false, failure: 'wrongFrequency' }],
  ['of another unit', { device: buildDeviceSnapshot({ id: 'device-2' }) }],
  ['at another sensitivity', { device: buildDeviceSnapshot({ sensFactorDb: 1 }) }],
])('ignores a reading %s', (_, overrides) => {
  expect(findPostCalibration(measurement, [buildCheck(overrides)])).toBeUndefined();
});

it('finds none for a measurement without a calibration', () => {
  const uncalibrated = buildMeasurement({ calibration: undefined });
  expect(findPostCalibration(uncalibrated, [buildCheck()])).toBeUndefined();
});
