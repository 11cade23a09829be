import type { PendingDeletion } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import { listMeasurementsInProgress } from './measurements-in-progress';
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

export class MeasurementInProgressError extends Error {
  constructor(measurementId: string) {
    super(`Measurement ${measurementId} cannot be deleted while it is running or paused`);
  }
}

/** Checks the measurements with the given ids, or all measurements. */
async function assertNoneInProgress({ records }: Storage, measurementIds?: string[]) {
  const [inProgress] = await listMeasurementsInProgress(records, measurementIds);
  if (inProgress) throw new MeasurementInProgressError(inProgress.id);
}

async function removeMeasurement({ records, dataFiles }: Storage, measurementId: string) {
  dataFiles.remove(getMeasurementDirectory(measurementId));
  const mediaItems = records.getMediaItems(measurementId);
  for (const mediaItemId of await mediaItems.listIds()) await mediaItems.remove(mediaItemId);
  await records.measurements.remove(measurementId);
}

async function removeProjectMeasurements(storage: Storage, projectId: string) {
  for (const measurementId of await listProjectMeasurementIds(storage.records, projectId)) {
    await removeMeasurement(storage, measurementId);
  }
}

function removeTemplateFiles({ dataFiles }: Storage, templateId: string) {
  dataFiles.remove(getTemplateDirectory(templateId));
}

const TARGETS = {
  measurement: { collection: 'measurements', removeContents: removeMeasurement },
  project: { collection: 'projects', removeContents: removeProjectMeasurements },
  template: { collection: 'templates', removeContents: removeTemplateFiles },
} as const;

/** Removing the target's record commits the deletion; the mark lets a launch finish it. */
async function runDeletion(storage: Storage, deletion: PendingDeletion): Promise<void> {
  const { records } = storage;
  const { collection, removeContents } = TARGETS[deletion.target];
  await records.pendingDeletions.save(deletion);
  await records[collection].remove(deletion.id);
  await removeContents(storage, deletion.id);
  await records.pendingDeletions.remove(deletion.id);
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

/** Is not resumed at launch: after a failure the user can save new work, which must survive. */
export async function deleteAllData(storage: Storage): Promise<void> {
  const { records, dataFiles, cacheFiles, keyValueStore } = storage;
  await assertNoneInProgress(storage);
  for (const recordType of USER_RECORD_TYPES) await records.removeAll(recordType);
  for (const files of [dataFiles, cacheFiles]) {
    for (const name of files.listDirectory('')) files.remove(name);
  }
  await keyValueStore.removeItem(QUERY_CACHE_KEY);
}

/** Finishes the committed deletions that a kill or a failed write cut short. Runs at launch. */
export async function finishPendingDeletions(storage: Storage): Promise<void> {
  const { records } = storage;
  for (const { id, target } of (await records.pendingDeletions.list()).records) {
    const { collection, removeContents } = TARGETS[target];
    const isCommitted = !(await records[collection].listIds()).includes(id);
    if (isCommitted) await removeContents(storage, id);
    await records.pendingDeletions.remove(id);
  }
}
