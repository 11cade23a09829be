import {
  applyCaptureFormat,
  createDeviceSnapshot,
  getDeviceStatus,
  getMeasuringChain,
} from '@/core/microphones/device-status';
import type { CalibratorReading, Device, Measurement, MediaItem, Project } from '@/core/records';
import { saveReading } from '@/lib/calibration/save-calibration';
import type { Dependencies } from '@/lib/dependencies';
import { createDevice, isDeviceOfInput } from '@/lib/devices/connected-microphone';
import { computeResults } from '@/lib/samples';
import { getMeasurementDirectory, getPhotoPath } from '@/lib/storage/paths';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { SIMULATED_POSITION } from '../stand-ins/fake-system';
import { SIMULATED_INPUTS } from '../stand-ins/simulated-inputs';
import { writeSyntheticSamples } from '../synthetic-samples';
import { createBandOffsetsDb } from './level-profiles';

/** The demo's last record is at 22:16 on its last day. */
const LAST_DAY_END = { hours: 22, minutes: 17 };
const CALIBRATOR = { calibratorModel: 'Larson Davis CAL200', calibratorSerialNumber: '18342' };
const SERIAL_NUMBERS = { builtIn: undefined, usbClass2: '7104420', class1Set: '152207' };

export interface DemoMeasurement
  extends
    Pick<Measurement, 'id' | 'projectId' | 'name' | 'startedAt'>,
    Partial<Omit<Measurement, 'id' | 'projectId' | 'name' | 'startedAt' | 'device'>> {
  device: Device;
  samples: Parameters<typeof writeSyntheticSamples>[2];
  media?: DemoMediaItem[];
}

type DemoMediaItem = Pick<MediaItem, 'type' | 'tOffsetS' | 'text' | 'caption'> & {
  imageUri?: string;
};

/** Stores demo records and their files. Results come from the app's own computation. */
export class DemoWriter {
  constructor(readonly dependencies: Dependencies) {}

  /** Returns the local time (HH:mm) daysAgo before the demo's last day, which is never in the future. */
  getTimestamp(daysAgo: number, time: string): string {
    const now = this.dependencies.clock.getNow();
    const lastDay = now < set(now, LAST_DAY_END) ? subDays(now, 1) : now;
    const [hours, minutes] = time.split(':').map(Number);
    return set(subDays(lastDay, daysAgo), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    }).toISOString();
  }

  saveProject(project: Omit<Project, 'updatedAt'>): Promise<Project> {
    return this.dependencies.records.projects.save({ ...project, updatedAt: project.createdAt });
  }

  /** Reuses a saved unit, because a second one makes Setup ask which is connected. */
  async findOrCreateDevice(inputName: keyof typeof SERIAL_NUMBERS): Promise<Device> {
    const { devices } = this.dependencies.records;
    const input = SIMULATED_INPUTS[inputName];
    const saved = (await devices.list()).records.find((device) => isDeviceOfInput(device, input));
    const device = saved ?? {
      ...createDevice(`demo-${inputName}`, input),
      serialNumber: SERIAL_NUMBERS[inputName],
    };
    return devices.save(applyCaptureFormat(device, input));
  }

  /** Saves a passing reading, which comes into force unless device has a later one. */
  async saveCalibration(device: Device, at: string, offsetDb: number): Promise<CalibratorReading> {
    const { records } = this.dependencies;
    const reading: CalibratorReading = {
      id: `${device.id}-${Date.parse(at)}`,
      deviceId: device.id,
      device: createDeviceSnapshot(device),
      traceable: true,
      passed: true,
      nominalDb: 94,
      frequencyHz: 1000,
      measuredDb: 94 - offsetDb,
      offsetDb,
      at,
      ...CALIBRATOR,
    };
    const saved = (await records.calibrations.list()).records;
    const isSuperseded = saved.some((other) => other.deviceId === device.id && other.at > at);
    if (isSuperseded) await records.calibrations.save(reading);
    else await saveReading(this.dependencies, reading, CALIBRATOR);
    return reading;
  }

  async saveMeasurement({
    device,
    samples,
    media = [],
    ...fields
  }: DemoMeasurement): Promise<void> {
    const { dataFiles, records, region } = this.dependencies;
    const measurement = {
      freqWeighting: 'A',
      timeWeighting: 'F',
      tierAtStart: 'premium',
      state: 'stopped',
      timeZone: region.getTimeZone(),
      location: SIMULATED_POSITION,
      metadata: {},
      excludedRanges: [],
      ...getMeasuringChain(getDeviceStatus(device, fields.calibration), device),
      ...fields,
    } satisfies Partial<Measurement>;

    dataFiles.remove(getMeasurementDirectory(measurement.id));
    writeSyntheticSamples(dataFiles, measurement, {
      bandOffsetsDb: createBandOffsetsDb(),
      ...samples,
    });
    for (const [index, item] of media.entries()) {
      await this.saveMediaItem(measurement.id, `${measurement.id}-${index}`, item);
    }
    const computed = await computeResults(this.dependencies, measurement);
    await records.measurements.save({ ...measurement, ...computed });
  }

  private async saveMediaItem(measurementId: string, id: string, item: DemoMediaItem) {
    const { dataFiles, imageProcessor, records } = this.dependencies;
    const mediaItems = records.getMediaItems(measurementId);
    if (!item.imageUri) return mediaItems.save({ ...item, id, measurementId });

    const fileName = `${id}.jpg`;
    const uri = await imageProcessor.resizeToFile(item.imageUri, {
      maxEdgePx: 1200,
      format: 'jpeg',
    });
    await dataFiles.importFile(uri, getPhotoPath(measurementId, fileName));
    return mediaItems.save({ ...item, id, measurementId, fileName, location: SIMULATED_POSITION });
  }
}
