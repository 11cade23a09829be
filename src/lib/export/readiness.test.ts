import type { Calibration, Measurement } from '@/core/records';

import { findConcerns } from './readiness';
import {
  buildCalibration,
  buildMeasurement,
  buildResults,
} from '../../../tests/support/record-builders';

const NOW_MS = Date.parse('2027-01-10T22:30:00.000Z');
const METADATA = { operator: 'Night team', weather: 'Dry' };
const CHECK = buildCalibration({ id: 'after', at: '2027-01-10T22:16:00.000Z' });

function findKinds(
  overrides: Partial<Measurement>,
  calibrations: Calibration[] = [CHECK],
  nowMs = NOW_MS,
) {
  const measurement = buildMeasurement({ metadata: METADATA, ...overrides });
  return findConcerns([measurement], calibrations, nowMs).map(({ kind }) => kind);
}

describe('findConcerns', () => {
  it('finds none for a checked and documented measurement', () => {
    expect(findKinds({})).toEqual([]);
  });

  it('asks for a calibration check while one still counts', () => {
    expect(findKinds({}, [])).toEqual(['postCalibrationDue']);
  });

  it('reports the check as missed after 24 h', () => {
    expect(findKinds({}, [], NOW_MS + 24 * 3600 * 1000)).toEqual(['postCalibrationMissed']);
  });

  it('asks for no check of an uncalibrated microphone', () => {
    expect(findKinds({ calibration: undefined }, [])).toEqual([]);
  });

  it('reports drift above 0.5 dB', () => {
    expect(findKinds({}, [{ ...CHECK, offsetDb: 2 }])).toEqual(['drift']);
  });

  it('reports an overload in the evaluated time', () => {
    expect(findKinds({ overloadCount: 1, results: buildResults({ isLowerBound: true }) })).toEqual([
      'overload',
    ]);
  });

  it.each([
    [5, []],
    [5.1, ['wind']],
  ])('for wind of %d m/s finds %j', (windSpeedMps, expectedKinds) => {
    expect(findKinds({ metadata: { ...METADATA, windSpeedMps } })).toEqual(expectedKinds);
  });

  it('reports a missing operator and weather', () => {
    expect(findKinds({ metadata: {} })).toEqual(['operator', 'weather']);
  });
});
