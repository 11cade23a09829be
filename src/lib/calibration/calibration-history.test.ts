import { getCalibrationHistory, isCalibrationStale } from './calibration-history';
import { buildCalibration } from '../../../tests/support/record-builders';

it("lists one device's calibrations, newest first", () => {
  const calibrations = [
    buildCalibration({ id: 'older', at: '2027-01-08T10:00:00.000Z' }),
    buildCalibration({ id: 'foreign', deviceId: 'device-2' }),
    buildCalibration({ id: 'newer', at: '2027-01-09T10:00:00.000Z' }),
  ];
  const ids = getCalibrationHistory(calibrations, 'device-1').map(({ id }) => id);
  expect(ids).toEqual(['newer', 'older']);
});

it.each([
  ['2027-01-11T10:00:00.000Z', false],
  ['2027-01-11T10:00:01.000Z', true],
])('judges a calibration of 10:00 the day before at %s as stale: %s', (now, expected) => {
  expect(isCalibrationStale({ at: '2027-01-10T10:00:00.000Z' }, new Date(now))).toBe(expected);
});
