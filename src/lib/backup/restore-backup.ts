import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';

import type { Project } from '@/core/records';
import { throwIfAborted } from '@/lib/abort';
import type { Dependencies } from '@/lib/dependencies';
import { runInSlices, type TaskOptions } from '@/lib/run-in-slices';
import { finishPendingDeletions } from '@/lib/storage/deletion';
import { getMeasurementDirectory } from '@/lib/storage/paths';
import { WriteQueue } from '@/lib/storage/write-queue';

import { assertFreeStorage, type ProjectRecords } from './backup-format';
import { copyRecords } from './copy-records';
import { type BackupArchive, extractFiles, inspectArchive } from './read-archive';

type RestoreDependencies = Pick<
  Dependencies,
  'records' | 'dataFiles' | 'cacheFiles' | 'keyValueStore' | 'clock' | 'idGenerator'
>;

// In cacheFiles.
const WORKING_DIRECTORY = 'restore';
const ARCHIVE_PATH = `${WORKING_DIRECTORY}/archive.zip`;
const STAGING_DIRECTORY = `${WORKING_DIRECTORY}/staging`;

// A cancelled restore must finish removing its records before the next one uses the same ids.
const restoreQueue = new WriteQueue();

export interface OpenedBackup {
  archive: BackupArchive;
  /** The project is already on this phone, so restoring adds a copy beside it. */
  isDuplicate: boolean;
}

export function closeBackup({ cacheFiles }: Pick<Dependencies, 'cacheFiles'>): void {
  cacheFiles.remove(WORKING_DIRECTORY);
}

async function hasAnyRecord({ records }: RestoreDependencies, backup: ProjectRecords) {
  const measurementIds = backup.measurements.map(({ id }) => id);
  return (
    (await records.projects.listIds()).includes(backup.project.id) ||
    intersection(await records.measurements.listIds(), measurementIds).length > 0
  );
}

/** Takes over a picked file and checks it. Rejects with BackupError; imports nothing. */
export async function openBackup(
  dependencies: RestoreDependencies,
  sourceUri: string,
): Promise<OpenedBackup> {
  const { cacheFiles, dataFiles } = dependencies;
  await restoreQueue.enqueue(WORKING_DIRECTORY, () => finishPendingDeletions(dependencies));
  await cacheFiles.importFile(sourceUri, ARCHIVE_PATH);
  try {
    const archive = inspectArchive(cacheFiles, ARCHIVE_PATH);
    assertFreeStorage(dataFiles, archive.sizeBytes);
    return { archive, isDuplicate: await hasAnyRecord(dependencies, archive.records) };
  } catch (error) {
    closeBackup(dependencies);
    throw error;
  }
}

/**
 * Saving the project's record commits the import. Until then a deletion mark makes the next launch
 * remove whatever a failure or a kill left behind.
 */
async function importProject(
  dependencies: RestoreDependencies,
  { project, measurements, mediaItems, calibrations }: ProjectRecords,
  importFiles: () => Promise<void>,
): Promise<void> {
  const { records } = dependencies;
  await records.pendingDeletions.save({ id: project.id, target: 'project' });
  try {
    for (const measurement of measurements) await records.measurements.save(measurement);
    for (const item of mediaItems) await records.getMediaItems(item.measurementId).save(item);
    await importFiles();
    // No device record is restored, so none of these becomes a calibration in force.
    const savedIds = await records.calibrations.listIds();
    for (const calibration of calibrations) {
      if (!savedIds.includes(calibration.id)) await records.calibrations.save(calibration);
    }
    await records.projects.save(project);
  } finally {
    await finishPendingDeletions(dependencies).catch(console.warn);
  }
}

/** Imports the whole project or nothing, and never changes a record that exists. */
export async function restoreBackup(
  dependencies: RestoreDependencies,
  { archive, isDuplicate }: OpenedBackup,
  options?: TaskOptions,
): Promise<Project> {
  const { cacheFiles, dataFiles, clock, idGenerator } = dependencies;
  const getTargetId = memoize((id: string) => (isDuplicate ? idGenerator.createId() : id));
  const records = isDuplicate ? copyRecords(archive.records, getTargetId) : archive.records;

  async function importFiles(): Promise<void> {
    for (const { path, measurementId, fileName } of archive.files) {
      const targetPath = `${getMeasurementDirectory(getTargetId(measurementId))}/${fileName}`;
      await dataFiles.importFile(cacheFiles.getUri(`${STAGING_DIRECTORY}/${path}`), targetPath);
    }
    throwIfAborted(options?.signal);
  }

  await restoreQueue.enqueue(WORKING_DIRECTORY, async () => {
    cacheFiles.remove(STAGING_DIRECTORY);
    await runInSlices(clock, extractFiles(cacheFiles, archive, STAGING_DIRECTORY), options);
    await importProject(dependencies, records, importFiles);
  });
  return records.project;
}
