import type { Calibration, Device } from '@/core/records';

import { getDeviceStatus, getMaxLevelDb, getMeasuringChain } from './device-status';
import { buildCalibration, buildDeviceSnapshot } from '../../../tests/support/record-builders';

const umik: Device = buildDeviceSnapshot();
const builtIn = buildDeviceSnapshot({
  kind: 'builtin',
  modelId: 'builtin',
  deviceClass: 'indicative',
});
const unknownInput = buildDeviceSnapshot({
  kind: 'other',
  modelId: 'other',
  deviceClass: 'indicative',
});

function buildManualOffset(device: Calibration['device'], offsetDb: number): Calibration {
  const { id, deviceId, at } = buildCalibration();
  return { id, deviceId, at, device, offsetDb, traceable: false, passed: false };
}

describe('getDeviceStatus', () => {
  it("gives the model's class with a passing calibration", () => {
    expect(getDeviceStatus(umik, buildCalibration()).deviceClass).toBe(2);
  });

  it('is indicative without a calibration', () => {
    expect(getDeviceStatus(umik).deviceClass).toBe('indicative');
  });

  it('ignores a failed reading', () => {
    const reading = buildCalibration({ passed: false, failure: 'offsetTooLarge' });
    expect(getDeviceStatus(umik, reading).calibration).toBeUndefined();
  });

  it('stays indicative with a manual offset', () => {
    const calibration = buildManualOffset(buildDeviceSnapshot(), 1);
    expect(getDeviceStatus(umik, calibration).deviceClass).toBe('indicative');
  });

  it.each([
    { id: 'device-2' },
    { serialNumber: '7175488' },
    { channelIndex: 1 },
    { sensFactorDb: -0.5 },
    { sensitivityMvPa: 48 },
  ])('ignores a calibration of a device that differs in %j', (difference) => {
    const { calibration } = getDeviceStatus({ ...umik, ...difference }, buildCalibration());
    expect(calibration).toBeUndefined();
  });

  it('requires an offset for an unknown input', () => {
    expect(getDeviceStatus(unknownInput).isOffsetMissing).toBe(true);
  });
});

describe('getMeasuringChain', () => {
  it('adds the calibration offset to the full-scale level', () => {
    const chain = getMeasuringChain(getDeviceStatus(umik, buildCalibration()), umik);
    expect(chain.levelOffsetDb).toBeCloseTo(125.4);
  });

  it("takes the built-in microphone's sensitivity from the capture", () => {
    const format = { sampleRate: 48000, builtInSource: 'iosMeasurement' } as const;
    expect(getMeasuringChain(getDeviceStatus(builtIn), format).levelOffsetDb).toBe(107);
  });

  it('applies a manual offset that was entered before the first capture', () => {
    const status = getDeviceStatus(builtIn, buildManualOffset(builtIn, 2));
    const format = { sampleRate: 48000, builtInSource: 'iosMeasurement' } as const;
    expect(getMeasuringChain(status, format).levelOffsetDb).toBe(109);
  });

  it('drops a manual offset that was entered for another built-in source', () => {
    const device = { ...builtIn, builtInSource: 'androidVoiceRecognition' } as const;
    const status = getDeviceStatus(device, buildManualOffset(device, 2));
    const format = { sampleRate: 48000, builtInSource: 'androidUnprocessed' } as const;
    expect(getMeasuringChain(status, format).levelOffsetDb).toBe(130);
  });

  it("uses an unknown input's offset as its full-scale level", () => {
    const status = getDeviceStatus(unknownInput, buildManualOffset(unknownInput, 120));
    expect(getMeasuringChain(status, unknownInput).levelOffsetDb).toBe(120);
  });
});

describe('getMaxLevelDb', () => {
  it('is 3 dB below the calibrated full-scale level', () => {
    expect(getMaxLevelDb(getDeviceStatus(umik, buildCalibration()))).toBeCloseTo(122.39, 2);
  });

  it.each([builtIn, unknownInput])(
    'is undefined while the $kind sensitivity is unknown',
    (device) => {
      expect(getMaxLevelDb(getDeviceStatus(device))).toBeUndefined();
    },
  );
});
