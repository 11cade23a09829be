import { openBackup, restoreBackup } from '@/lib/backup/restore-backup';
import { shareBackup } from '@/lib/backup/share-backup';

import { buildCalibration } from './record-builders';
import { saveMeasurement, saveMediaItem, setUpProject } from './report-fixtures';
import { getVaryingLevelDb } from './synthetic-measurement';
import type { TestServices } from '../../dev/stand-ins';

/** Project 'project-1': a source measurement with media, its residual and two calibrations. */
export async function setUpBackupSource(): Promise<TestServices> {
  const services = await setUpProject();
  await services.records.calibrations.save(buildCalibration());
  await services.records.calibrations.save(
    buildCalibration({ id: 'calibration-2', offsetDb: 1.5, at: '2027-01-10T22:30:00.000Z' }),
  );
  await saveMeasurement(
    services,
    {
      excludedRanges: [{ fromS: 10, toS: 20, reason: 'Lorry 東京' }],
      sourceAssessment: { residualMeasurementId: 'residual' },
    },
    { spanS: 300, getLevelDb: getVaryingLevelDb },
  );
  await saveMeasurement(services, { id: 'residual', startedAt: '2027-01-10T22:05:00.000Z' });
  await saveMediaItem(services, { type: 'photo', caption: 'Chiller' });
  await saveMediaItem(services, { type: 'note', text: 'Fan started' });
  return services;
}

export async function createBackup(services: TestServices): Promise<Uint8Array<ArrayBuffer>> {
  await shareBackup(services, 'project-1');
  return services.shareSheet.sharedFiles.at(-1)!.bytes;
}

export function openBackupBytes(services: TestServices, bytes: Uint8Array) {
  return openBackup(services, services.volume.createTemporaryFile('backup.zip', bytes));
}

export async function restoreBytes(services: TestServices, bytes: Uint8Array) {
  return restoreBackup(services, await openBackupBytes(services, bytes));
}

/** Returns every record but the entitlement, and every measurement file in base64. */
export function readUserData({ keyValueStore, dataFiles }: TestServices) {
  const records = [...keyValueStore.items].filter(([key]) => !key.endsWith('/entitlement'));
  const files = dataFiles.listDirectory('measurements').flatMap((id) =>
    dataFiles.listDirectory(`measurements/${id}`).map((name) => {
      const path = `measurements/${id}/${name}`;
      const bytes = dataFiles.readBytes(path, 0, dataFiles.getSizeBytes(path));
      return [path, Buffer.from(bytes).toString('base64')];
    }),
  );
  return { ...Object.fromEntries(records), ...Object.fromEntries(files) };
}
