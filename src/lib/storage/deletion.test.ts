import {
  deleteAllData,
  deleteMeasurement,
  deleteProject,
  finishPendingDeletions,
  MeasurementInProgressError,
} from './deletion';
import { getPhotoPath } from './paths';
import { createTestServices, relaunchTestServices } from '../../../dev/stand-ins';
import { buildMeasurement, buildProject } from '../../../tests/support/record-builders';

async function saveMeasurement({ records, dataFiles }, id, projectId) {
  await records.measurements.save(buildMeasurement({ id, projectId }));
  await records
    .getMediaItems(id)
    .save({ id: 'photo', measurementId: id, type: 'photo', tOffsetS: 1, fileName: 'photo.jpg' });
  dataFiles.appendBytes(getPhotoPath(id, 'photo.jpg'), new Uint8Array(4));
}

/** Project p1 holds m1 and m10; project p2 holds m2. */
async function setUp() {
  const services = createTestServices();
  await services.records.projects.save(buildProject({ id: 'p1' }));
  await services.records.projects.save(buildProject({ id: 'p2' }));
  await saveMeasurement(services, 'm1', 'p1');
  await saveMeasurement(services, 'm10', 'p1');
  await saveMeasurement(services, 'm2', 'p2');
  return services;
}

async function listContents({ keyValueStore, dataFiles }) {
  return {
    keys: (await keyValueStore.getAllKeys()).map((key) => key.replace('levelbook/', '')).sort(),
    directories: dataFiles.listDirectory('measurements').sort(),
  };
}

const CONTENTS_OF_P2 = {
  keys: ['measurement/m2', 'mediaItem/m2/photo', 'project/p2'],
  directories: ['m2'],
};

it('removes a measurement with its files and media, and nothing else', async () => {
  const services = await setUp();
  await deleteMeasurement(services, 'm1');
  expect(await listContents(services)).toEqual({
    keys: [...CONTENTS_OF_P2.keys, 'measurement/m10', 'mediaItem/m10/photo', 'project/p1'].sort(),
    directories: ['m10', 'm2'],
  });
});

it('removes a project with its measurements, and nothing else', async () => {
  const services = await setUp();
  await deleteProject(services, 'p1');
  expect(await listContents(services)).toEqual(CONTENTS_OF_P2);
});

it.each([
  ['the measurement', (services) => deleteMeasurement(services, 'm1')],
  ['its project', (services) => deleteProject(services, 'p1')],
  ['all data', deleteAllData],
])('refuses to delete %s while a measurement is paused', async (_target, runDeletion) => {
  const services = await setUp();
  await services.records.measurements.update('m1', (stored) => ({ ...stored, state: 'paused' }));
  await expect(runDeletion(services)).rejects.toThrow(MeasurementInProgressError);
});

it('finishes a committed deletion at the next launch', async () => {
  const services = await setUp();
  await services.records.pendingDeletions.save({ id: 'p1', target: 'project' });
  await services.records.projects.remove('p1');
  const relaunched = relaunchTestServices(services);
  await finishPendingDeletions(relaunched);
  expect(await listContents(relaunched)).toEqual(CONTENTS_OF_P2);
});

it('abandons a deletion that failed before it removed anything', async () => {
  const services = await setUp();
  const expected = await listContents(services);
  await services.records.pendingDeletions.save({ id: 'p1', target: 'project' });
  await finishPendingDeletions(services);
  expect(await listContents(services)).toEqual(expected);
});

it('deletes all data, exports and the query snapshot but keeps the entitlement', async () => {
  const services = await setUp();
  await services.records.entitlement.update(() => ({ premium: true }));
  await services.keyValueStore.setItem('query-cache', '{}');
  services.cacheFiles.appendBytes('exports/report.pdf', new Uint8Array(4));
  await deleteAllData(services);
  expect(await listContents(services)).toEqual({ keys: ['entitlement'], directories: [] });
  expect(services.cacheFiles.listDirectory('')).toEqual([]);
});

it('deletes all data when an unreadable measurement is marked as running', async () => {
  const services = await setUp();
  const damagedRecord = { formatVersion: 1, id: 'm1', state: 'running' };
  await services.keyValueStore.setItem('levelbook/measurement/m1', JSON.stringify(damagedRecord));
  await deleteAllData(services);
  expect(await services.records.measurements.listIds()).toEqual([]);
});
