import sortBy from 'lodash/sortBy';

import { type DeviceStatus, isSameConfiguration } from '@/core/microphones/device-status';
import type { Device } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import type { RecordList } from '@/lib/storage/record-collection';

import { createDevice, loadDeviceStatus } from './connected-microphone';

export type DeviceDetails = Pick<
  Device,
  'serialNumber' | 'channelIndex' | 'sensitivityMvPa' | 'sensFactorDb'
>;

export async function listDeviceStatuses(
  dependencies: Pick<Dependencies, 'records'>,
): Promise<RecordList<DeviceStatus>> {
  const { records: devices, unreadableIds } = await dependencies.records.devices.list();
  const statuses = sortBy(devices, 'label', 'serialNumber').map((device) =>
    loadDeviceStatus(dependencies, device),
  );
  return { records: await Promise.all(statuses), unreadableIds };
}

/** Any change ends the calibration in force. */
export function updateDeviceDetails(
  { records }: Pick<Dependencies, 'records'>,
  deviceId: string,
  details: DeviceDetails,
): Promise<Device> {
  return records.devices.update(deviceId, (stored) => {
    const changed = { ...stored, ...details };
    if (isSameConfiguration(stored, changed)) return stored;
    return { ...changed, lastCalibrationId: undefined, failedAttempt: undefined };
  });
}

/** Saves another, uncalibrated unit that reports the same input name as existing. */
export function addUnit(
  { records, idGenerator }: Pick<Dependencies, 'records' | 'idGenerator'>,
  existing: Device,
  details: DeviceDetails,
): Promise<Device> {
  const unit = createDevice(idGenerator.createId(), { name: existing.inputName, isBuiltIn: false });
  return records.devices.save({ ...unit, ...details });
}
