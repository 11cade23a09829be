import type {
  CalibratorReading,
  DeviceSnapshot,
  Measurement,
  MediaItem,
  Project,
  Results,
} from '@/core/records';

const TIMESTAMP = '2027-01-10T21:55:00.000Z';

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    name: 'Depot East',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildDeviceSnapshot(overrides: Partial<DeviceSnapshot> = {}): DeviceSnapshot {
  return {
    id: 'device-1',
    kind: 'usbClass2',
    modelId: 'umik-1',
    label: 'miniDSP UMIK-1',
    inputName: 'Umik-1  Gain: 18dB',
    deviceClass: 2,
    sampleRate: 48000,
    channelIndex: 0,
    fullScaleDb: 124,
    ...overrides,
  };
}

export function buildCalibration(overrides: Partial<CalibratorReading> = {}): CalibratorReading {
  return {
    id: 'calibration-1',
    deviceId: 'device-1',
    device: buildDeviceSnapshot(),
    traceable: true,
    passed: true,
    nominalDb: 94,
    frequencyHz: 1000,
    measuredDb: 92.6,
    offsetDb: 1.4,
    at: '2027-01-10T21:24:00.000Z',
    ...overrides,
  };
}

export function buildResults(overrides: Partial<Results> = {}): Results {
  return {
    laeq: 54.8,
    lmax: 65.2,
    lmin: 47.9,
    lpeak: 84.6,
    l10: 58.1,
    l50: 52.4,
    l90: 50.2,
    selected: { leq: 54.8, lmax: 65.2, lmin: 47.9 },
    bands: [],
    laeqBeforeExclusions: 54.8,
    evaluatedS: 60,
    excludedS: 0,
    isLowerBound: false,
    sparklineDb: [],
    computedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    id: 'measurement-1',
    projectId: 'project-1',
    name: 'North façade',
    deviceId: 'device-1',
    device: buildDeviceSnapshot(),
    calibrationId: 'calibration-1',
    calibration: buildCalibration(),
    deviceClass: 2,
    freqWeighting: 'A',
    timeWeighting: 'F',
    tierAtStart: 'free',
    state: 'stopped',
    startedAt: TIMESTAMP,
    timeZone: 'Europe/London',
    spanS: 60,
    durationS: 60,
    overloadCount: 0,
    metadata: {},
    excludedRanges: [],
    results: buildResults(),
    ...overrides,
  };
}

export function buildMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  return {
    id: 'media-1',
    measurementId: 'measurement-1',
    type: 'note',
    tOffsetS: 20,
    text: 'Second chiller started',
    ...overrides,
  };
}
