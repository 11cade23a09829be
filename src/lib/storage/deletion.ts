import { isInProgress, measurementSchema, type PendingDeletion } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import { getMeasurementDirectory, getTemplateDirectory } from './paths';
import { listProjectMeasurementIds } from './project-measurements';
import { QUERY_CACHE_KEY, type RecordType } from './record-store';

type Storage = Pick<Dependencies, 'records' | 'dataFiles' | 'cacheFiles' | 'keyValueStore'>;

// The entitlement is kept: it mirrors a purchase and is not the user's data.
const USER_RECORD_TYPES: RecordType[] = [
  'project',
  'measurement',
  'mediaItem',
  'calibration',
  'device',
  'template',
  'settings',
  'pendingDeletion',
];

const progressSchema = measurementSchema.pick({ id: true, state: true });

export class MeasurementInProgressError extends Error {
  constructor(measurementId: string) {
    super(`Measurement ${measurementId} cannot be deleted while it is running or paused`);
  }
}

/** Checks the measurements with the given ids, or all measurements. */
async function assertNoneInProgress({ records }: Storage, measurementIds?: string[]) {
  const measurements = await records.measurements.listFields(progressSchema, measurementIds);
  const inProgress = measurements.records.find(isInProgress);
  if (inProgress) throw new MeasurementInProgressError(inProgress.id);
}

async function removeMeasurement({ records, dataFiles }: Storage, measurementId: string) {
  dataFiles.remove(getMeasurementDirectory(measurementId));
  const mediaItems = records.getMediaItems(measurementId);
  for (const mediaItemId of await mediaItems.listIds()) await mediaItems.remove(mediaItemId);
  await records.measurements.remove(measurementId);
}

async function removeProject(storage: Storage, projectId: string) {
  await storage.records.projects.remove(projectId);
  for (const measurementId of await listProjectMeasurementIds(storage.records, projectId)) {
    await removeMeasurement(storage, measurementId);
  }
}

async function removeTemplate({ records, dataFiles }: Storage, templateId: string) {
  await records.templates.remove(templateId);
  dataFiles.remove(getTemplateDirectory(templateId));
}

async function removeAllData({ records, dataFiles, cacheFiles, keyValueStore }: Storage) {
  for (const recordType of USER_RECORD_TYPES) await records.removeAll(recordType);
  for (const files of [dataFiles, cacheFiles]) {
    for (const name of files.listDirectory('')) files.remove(name);
  }
  await keyValueStore.removeItem(QUERY_CACHE_KEY);
}

const REMOVERS = {
  measurement: removeMeasurement,
  project: removeProject,
  template: removeTemplate,
};

async function finishDeletion(storage: Storage, { id, target }: PendingDeletion): Promise<void> {
  await REMOVERS[target](storage, id);
  await storage.records.pendingDeletions.remove(id);
}

async function runDeletion(storage: Storage, deletion: PendingDeletion): Promise<void> {
  await storage.records.pendingDeletions.save(deletion);
  await finishDeletion(storage, deletion);
}

export async function deleteMeasurement(storage: Storage, measurementId: string): Promise<void> {
  await assertNoneInProgress(storage, [measurementId]);
  await runDeletion(storage, { id: measurementId, target: 'measurement' });
}

export async function deleteProject(storage: Storage, projectId: string): Promise<void> {
  await assertNoneInProgress(storage, await listProjectMeasurementIds(storage.records, projectId));
  await runDeletion(storage, { id: projectId, target: 'project' });
}

export function deleteTemplate(storage: Storage, templateId: string): Promise<void> {
  return runDeletion(storage, { id: templateId, target: 'template' });
}

/**
 * Is never resumed at launch: after a failure the user can save new work, which a resumed
 * deletion would destroy.
 */
export async function deleteAllData(storage: Storage): Promise<void> {
  await assertNoneInProgress(storage);
  await removeAllData(storage);
}

/** Finishes the deletions that a kill or a failed write cut short. Runs at launch. */
export async function finishPendingDeletions(storage: Storage): Promise<void> {
  const deletions = await storage.records.pendingDeletions.list();
  for (const deletion of deletions.records) await finishDeletion(storage, deletion);
}
