import sortBy from 'lodash/sortBy';

import { BUILT_IN_MODEL, findSupportedModel, UNKNOWN_MODEL } from '@/core/microphones/catalogue';
import {
  applyCaptureFormat,
  type CaptureFormat,
  type DeviceStatus,
  getDeviceStatus,
} from '@/core/microphones/device-status';
import type { Device } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { WriteQueue } from '@/lib/storage/write-queue';
import type { ConnectedInput } from '@/services';

type DetectionDependencies = Pick<Dependencies, 'audioInput' | 'records' | 'idGenerator'>;

/** A saved device whose input is connected. */
export interface Microphone extends DeviceStatus {
  input: ConnectedInput;
}

// The rate that a capture requests. saveCaptureFormat replaces it with the delivered rate.
const REQUESTED_SAMPLE_RATE = 48000;

// Concurrent detections of a new input must create one device.
const detectionQueue = new WriteQueue();

export function createDevice(id: string, input: ConnectedInput): Device {
  const model = input.isBuiltIn
    ? { ...BUILT_IN_MODEL, label: t('devices.builtIn') }
    : (findSupportedModel(input.name) ?? { ...UNKNOWN_MODEL, label: input.name });
  return {
    id,
    kind: model.kind,
    modelId: model.id,
    label: model.label,
    inputName: input.name,
    deviceClass: model.deviceClass,
    sampleRate: REQUESTED_SAMPLE_RATE,
    channelIndex: 0,
  };
}

export function isDeviceOfInput(
  device: Pick<Device, 'kind' | 'inputName'>,
  input: ConnectedInput,
): boolean {
  // The built-in microphone's name follows the system language.
  return device.kind === 'builtin'
    ? input.isBuiltIn
    : !input.isBuiltIn && device.inputName === input.name;
}

export async function loadDeviceStatus(
  { records }: Pick<Dependencies, 'records'>,
  device: Device,
): Promise<DeviceStatus> {
  const ids = device.lastCalibrationId ? [device.lastCalibrationId] : [];
  const calibrations = await records.calibrations.list(ids);
  return getDeviceStatus(device, calibrations.records[0]);
}

/** Returns the saved units of the connected input, saving one on first sight; none without input. */
export async function listConnectedUnits(
  dependencies: DetectionDependencies,
): Promise<Microphone[]> {
  const { audioInput, records, idGenerator } = dependencies;
  const input = await audioInput.getConnectedInput();
  if (!input) return [];
  const devices = await detectionQueue.enqueue(input.name, async () => {
    const saved = (await records.devices.list()).records;
    const units = saved.filter((device) => isDeviceOfInput(device, input));
    if (units.length > 0) return sortBy(units, 'serialNumber');
    return [await records.devices.save(createDevice(idGenerator.createId(), input))];
  });
  return Promise.all(
    devices.map(async (device) => ({ ...(await loadDeviceStatus(dependencies, device)), input })),
  );
}

/** Reads the device from storage; resolves undefined when its input is not the connected one. */
export async function resolveMicrophone(
  dependencies: DetectionDependencies,
  deviceId: string,
): Promise<Microphone | undefined> {
  const units = await listConnectedUnits(dependencies);
  return units.find(({ device }) => device.id === deviceId);
}

/** Remembers the sample rate and built-in source that a capture of device delivered. */
export async function saveCaptureFormat(
  { records }: Pick<Dependencies, 'records'>,
  device: Device,
  format: CaptureFormat,
): Promise<void> {
  if (device.sampleRate === format.sampleRate && device.builtInSource === format.builtInSource) {
    return;
  }
  await records.devices.update(device.id, (stored) => applyCaptureFormat(stored, format));
}
