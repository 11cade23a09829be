import {
  type Calibration,
  type Device,
  type DeviceClass,
  type DeviceSnapshot,
  deviceSnapshotSchema,
} from '@/core/records';

import { getModel } from './catalogue';

// The RMS level of a sine is 3 dB below its peak.
const SINE_CREST_FACTOR_DB = 10 * Math.log10(2);

const CONFIGURATION_FIELDS = [
  'id',
  'serialNumber',
  'channelIndex',
  'sensitivityMvPa',
  'sensFactorDb',
] as const;

type DeviceConfiguration = Pick<Device, (typeof CONFIGURATION_FIELDS)[number]>;

/** What a capture reveals about its input. */
export type CaptureFormat = Pick<Device, 'sampleRate' | 'builtInSource'>;

export interface DeviceStatus {
  device: Device;
  /** The passing calibration or manual offset in force. */
  calibration?: Calibration;
  /** The class that a measurement started now would get. */
  deviceClass: DeviceClass;
  /** True for an input of unknown sensitivity, which cannot measure until it has an offset. */
  isOffsetMissing: boolean;
}

/** The device fields of a Measurement, and the level offset of its sample file. */
export interface MeasuringChain {
  deviceId: string;
  device: DeviceSnapshot;
  calibrationId?: string;
  calibration?: Calibration;
  deviceClass: DeviceClass;
  /** dB SPL = dBFS + levelOffsetDb, calibration included. */
  levelOffsetDb: number;
}

/** Returns true for the same unit, channel and sensitivity, which is what a calibration is for. */
export function isSameConfiguration(a: DeviceConfiguration, b: DeviceConfiguration): boolean {
  return CONFIGURATION_FIELDS.every((field) => a[field] === b[field]);
}

/** Returns true when device takes an acoustic calibrator rather than a manual offset. */
export function isCalibratable({ deviceClass }: Pick<Device, 'deviceClass'>): boolean {
  return deviceClass !== 'indicative';
}

function isApplicable(calibration: Calibration, device: Device): boolean {
  const { builtInSource = device.builtInSource } = calibration.device;
  return (
    (calibration.passed || !calibration.traceable) &&
    isSameConfiguration(calibration.device, device) &&
    builtInSource === device.builtInSource
  );
}

/** Ignores lastCalibration when it failed or was made for another configuration. */
export function getDeviceStatus(device: Device, lastCalibration?: Calibration): DeviceStatus {
  const calibration =
    lastCalibration && isApplicable(lastCalibration, device) ? lastCalibration : undefined;
  return {
    device,
    calibration,
    deviceClass: calibration?.passed ? device.deviceClass : 'indicative',
    isOffsetMissing: device.kind === 'other' && !calibration,
  };
}

export function createDeviceSnapshot(device: Device): DeviceSnapshot {
  const fullScaleDb = getModel(device).getFullScaleDb(device) ?? 0;
  return deviceSnapshotSchema.parse({ ...device, fullScaleDb });
}

export function applyCaptureFormat(device: Device, format: CaptureFormat): Device {
  return { ...device, sampleRate: format.sampleRate, builtInSource: format.builtInSource };
}

/** format must come from the open capture: it sets the built-in microphone's sensitivity. */
export function getMeasuringChain(status: DeviceStatus, format: CaptureFormat): MeasuringChain {
  const device = applyCaptureFormat(status.device, format);
  const { calibration, deviceClass } = getDeviceStatus(device, status.calibration);
  const snapshot = createDeviceSnapshot(device);
  return {
    deviceId: device.id,
    device: snapshot,
    calibrationId: calibration?.id,
    calibration,
    deviceClass,
    levelOffsetDb: snapshot.fullScaleDb + (calibration?.offsetDb ?? 0),
  };
}

/** Returns the level of the loudest unclipped sine; undefined when the sensitivity is unknown. */
export function getMaxLevelDb(status: DeviceStatus): number | undefined {
  const { device, isOffsetMissing } = status;
  if (isOffsetMissing || (device.kind === 'builtin' && !device.builtInSource)) return undefined;
  return getMeasuringChain(status, device).levelOffsetDb - SINE_CREST_FACTOR_DB;
}
