import { openBackup, restoreBackup } from '@/lib/backup/restore-backup';
import { saveMeasurementEdits } from '@/lib/measurements/save-edits';
import { capturePhoto, findPhotoUri } from '@/lib/media/photos';
import { listProjectSummaries } from '@/lib/projects/project-summaries';
import { createProject } from '@/lib/projects/save-project';
import { Recorder } from '@/lib/recording/recorder';
import { computeResults } from '@/lib/samples';
import { deleteMeasurement, deleteProject, finishPendingDeletions } from '@/lib/storage/deletion';

import { createImageBytes, createTestServices, relaunchTestServices } from '../dev/stand-ins';
import { createBackup, readUserData, setUpBackupSource } from './support/backup';
import { buildRequest, PRE_ROLL_S } from './support/recording';

// A kill lets no later write through. The fractions cut a failing append inside a record.
const FAULT_MODES = {
  'fails once': { partialAppendFraction: 0.37, isFailing: (index, first) => index === first },
  'is the last before a kill': {
    partialAppendFraction: 0.81,
    isFailing: (index, first) => index >= first,
  },
};

const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/** Relaunches, and checks that every record and every measurement's samples open. */
async function launchAgain(previous) {
  const services = relaunchTestServices(previous);
  const onError = jest.fn();
  await finishPendingDeletions(services);
  await new Recorder(services, onError).recover();
  expect(onError).not.toHaveBeenCalled();
  expect((await listProjectSummaries(services)).unreadableCount).toBe(0);
  for (const measurement of (await services.records.measurements.list()).records) {
    if (!measurement.results) continue;
    const { results } = await computeResults(services, measurement);
    expect(results.laeq).toBe(measurement.results.laeq);
  }
  return services;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe.each(Object.entries(FAULT_MODES))('when each write in turn %s', (_name, mode) => {
  /** Runs act on a copy of initial for each of its writes, then verify after a relaunch. */
  async function injectAtEachWrite(initial, act, verify) {
    for (let faultIndex = 0; ; faultIndex++) {
      const services = relaunchTestServices(initial);
      const { writeFaults } = services;
      writeFaults.failWhen(({ index }) => mode.isFailing(index, faultIndex));
      writeFaults.partialAppendFraction = mode.partialAppendFraction;
      const outcome = await act(services);
      await verify(await launchAgain(services), outcome);
      if (writeFaults.writeCount <= faultIndex) return expect(faultIndex).toBeGreaterThan(0);
    }
  }

  it('a created project exists exactly when it was reported as saved', async () => {
    await injectAtEachWrite(
      createTestServices(),
      (services) => succeeds(createProject(services, { name: 'Depot East' })),
      async ({ records }, isSaved) =>
        expect(await records.projects.listIds()).toHaveLength(isSaved ? 1 : 0),
    );
  });

  it('a measurement keeps all that was reported as saved', async () => {
    const initial = createTestServices();
    const request = await buildRequest(initial);
    await injectAtEachWrite(
      initial,
      async (services) => {
        const recorder = new Recorder(services, () => {});
        if (!(await succeeds(recorder.start(request)))) return undefined;
        await services.audioInput.advanceAsync(PRE_ROLL_S + 2);
        await recorder.setPaused(true);
        await services.audioInput.advanceAsync(1);
        await recorder.setPaused(false);
        await services.audioInput.advanceAsync(1);
        await recorder.stop();
        while (recorder.store.getState().phase === 'saving')
          await services.clock.yieldToEventLoop();
        return recorder.store.getState();
      },
      async ({ records }, state) => {
        const stored = (await records.measurements.list()).records;
        expect(stored.filter((item) => /running|paused/.test(item.state))).toEqual([]);
        if (state) expect(stored).toHaveLength(1);
        if (state?.phase === 'ended') expect(stored[0]).toEqual(state.measurement);
      },
    );
  });

  it('a photo has its record and its file exactly when it was reported as saved', async () => {
    const stamp = { measurementId: 'residual', tOffsetS: 10 };
    await injectAtEachWrite(
      await setUpBackupSource(),
      (services) => {
        const takePhoto = async () =>
          services.volume.createTemporaryFile('a.jpg', createImageBytes());
        return succeeds(capturePhoto(services, stamp, { takePhoto }));
      },
      async (services, isSaved) => {
        const photos = (await services.records.getMediaItems('residual').list()).records;
        const uris = photos.map((photo) => findPhotoUri(services, photo));
        expect(uris).toEqual(isSaved ? [expect.any(String)] : []);
      },
    );
  });

  it('an edit is stored whole or not at all', async () => {
    const initial = await setUpBackupSource();
    const before = await initial.records.measurements.get('measurement-1');
    const edits = { name: 'Edited', metadata: {}, excludedRanges: [{ fromS: 0, toS: 100 }] };
    await injectAtEachWrite(
      initial,
      (services) => saveMeasurementEdits(services, before.id, edits).catch(() => before),
      async ({ records }, expected) =>
        expect(await records.measurements.get(before.id)).toEqual(expected),
    );
  });

  it.each([
    ['measurement', (services) => deleteMeasurement(services, 'measurement-1')],
    ['project', (services) => deleteProject(services, 'project-1')],
  ])('a %s is deleted whole or not at all', async (_target, runDeletion) => {
    const initial = await setUpBackupSource();
    const deleted = relaunchTestServices(initial);
    await runDeletion(deleted);
    await injectAtEachWrite(
      initial,
      (services) => succeeds(runDeletion(services)),
      (services, isDeleted) => {
        const allowed = isDeleted ? [deleted] : [deleted, initial];
        expect(allowed.map(readUserData)).toContainEqual(readUserData(services));
      },
    );
  });

  it('a restore imports the whole project or none of it', async () => {
    const source = await setUpBackupSource();
    const initial = createTestServices();
    const uri = initial.volume.createTemporaryFile('backup.zip', await createBackup(source));
    const restore = async (services) => restoreBackup(services, await openBackup(services, uri));
    await injectAtEachWrite(
      initial,
      (services) => succeeds(restore(services)),
      (services, isRestored) => {
        const data = readUserData(services);
        if (isRestored) return expect(data).toEqual(readUserData(source));
        // Calibrations are shared history, and may stay.
        expect(Object.keys(data).filter((key) => !key.includes('/calibration/'))).toEqual([]);
      },
    );
  });
});
