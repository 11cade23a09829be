import { getDeviceStatus } from '@/core/microphones/device-status';
import type { Calibration, Device } from '@/core/records';

import { summarizeCalibration } from './calibration-text';
import { buildCalibration, buildDeviceSnapshot } from '../../../tests/support/record-builders';

const NOW = '2027-01-10T22:00:00.000Z';
const failedAttempt = { failure: 'unstable', at: NOW } as const;

function summarize(overrides: Partial<Device>, calibration?: Calibration) {
  const status = getDeviceStatus({ ...buildDeviceSnapshot(), ...overrides }, calibration);
  return summarizeCalibration(status, 'Europe/London', new Date(NOW));
}

it.each([
  [NOW, 'success', 'Calibrated just now'],
  ['2027-01-10T21:24:00.000Z', 'success', 'Calibrated 36 minutes ago'],
  ['2027-01-10T20:30:00.000Z', 'success', 'Calibrated 1 hour ago'],
  ['2027-01-08T13:55:00.000Z', 'warning', 'Calibrated 2 days ago'],
])('gives the age of a calibration made at %s', (at, tone, title) => {
  expect(summarize({}, buildCalibration({ at }))).toMatchObject({ tone, title });
});

it('warns that an uncalibrated microphone gives indicative results', () => {
  expect(summarize({})).toMatchObject({ tone: 'warning', message: 'Results will be indicative' });
});

it('names the pass that still applies after a failed attempt', () => {
  expect(summarize({ failedAttempt }, buildCalibration())).toMatchObject({
    title: 'Latest calibration failed',
    message: 'The level was not stable. The last pass (Today 21:24) still applies.',
  });
});

it('asks for the offset of an unknown input', () => {
  expect(summarize({ kind: 'other', deviceClass: 'indicative' }).title).toBe('Offset needed');
});
