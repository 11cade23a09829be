import { createDeviceSnapshot, isCalibratable } from '@/core/microphones/device-status';
import type { Calibration, CalibratorReading, Settings } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

export type CalibratorIdentity = Pick<Settings, 'calibratorModel' | 'calibratorSerialNumber'>;

async function activateCalibration(
  { records }: Pick<Dependencies, 'records'>,
  { id, deviceId }: Calibration,
): Promise<void> {
  await records.devices.update(deviceId, (stored) => ({
    ...stored,
    lastCalibrationId: id,
    failedAttempt: undefined,
  }));
}

/** Stores reading and remembers its calibrator. Only a pass replaces the calibration in force. */
export async function saveReading(
  dependencies: Pick<Dependencies, 'records'>,
  reading: CalibratorReading,
  calibrator: CalibratorIdentity = {},
): Promise<void> {
  const { records } = dependencies;
  if (!isCalibratable(reading.device)) {
    throw new Error(
      `device ${reading.deviceId} (${reading.device.kind}) takes no calibrator reading`,
    );
  }
  await records.settings.update((stored) => ({ ...stored, ...calibrator }));
  await records.calibrations.save({ ...reading, ...calibrator });
  if (reading.passed) await activateCalibration(dependencies, reading);
}

/** Stores an offset that is not traceable, so the device stays indicative. */
export async function saveManualOffset(
  dependencies: Pick<Dependencies, 'records' | 'idGenerator' | 'clock'>,
  deviceId: string,
  offsetDb: number,
): Promise<void> {
  const { records, idGenerator, clock } = dependencies;
  const calibration = await records.calibrations.save({
    id: idGenerator.createId(),
    deviceId,
    device: createDeviceSnapshot(await records.devices.get(deviceId)),
    traceable: false,
    passed: false,
    offsetDb,
    at: clock.getNow().toISOString(),
  });
  await activateCalibration(dependencies, calibration);
}
