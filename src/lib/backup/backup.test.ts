import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import identity from 'lodash/identity';

import { AbortError } from '@/lib/abort';
import { buildReport } from '@/lib/report/build-report';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';
import { BUILT_IN_TEMPLATES } from '@/lib/templates/built-in-templates';

import { BackupError } from './backup-error';
import { MANIFEST_PATH, RECORDS_PATH } from './backup-format';
import { openBackup, restoreBackup } from './restore-backup';
import { shareBackup } from './share-backup';
import { createTestServices, setTier } from '../../../dev/stand-ins';
import {
  createBackup,
  openBackupBytes,
  readUserData,
  restoreBytes,
  setUpBackupSource,
} from '../../../tests/support/backup';

const SAMPLE_PATH = 'measurements/measurement-1/samples.bin';

let source;
let backup;

beforeEach(async () => {
  source = await setUpBackupSource();
  backup = await createBackup(source);
});

async function buildFullReportHtml(services) {
  const project = await services.records.projects.get('project-1');
  const { records: measurements } = await listProjectMeasurements(services.records, project.id);
  const template = BUILT_IN_TEMPLATES.find(({ id }) => id === 'full-report');
  return (await buildReport(services, { project, measurements, template })).html;
}

/** Returns a valid zip file with the backup's entries after change. */
function repackBackup(change) {
  return zipSync(change(unzipSync(backup)), { level: 0 });
}

describe('on a fresh install', () => {
  it('restores identical records and files', async () => {
    const target = createTestServices();
    await restoreBytes(target, backup);
    expect(readUserData(target)).toEqual(readUserData(source));
  });

  it('gives an identical report', async () => {
    const target = createTestServices();
    await restoreBytes(target, backup);
    await setTier(target, 'premium');
    expect(await buildFullReportHtml(target)).toBe(await buildFullReportHtml(source));
  });

  it('restores calibrations without a device on which they could be in force', async () => {
    const target = createTestServices();
    await restoreBytes(target, backup);
    expect(await target.records.calibrations.listIds()).toHaveLength(2);
    expect(await target.records.devices.listIds()).toEqual([]);
  });

  it('restores a photo that contains zip signatures', async () => {
    const signatures = strToU8('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'.repeat(4));
    source.dataFiles.appendBytes('measurements/residual/photo.jpg', signatures);
    const target = createTestServices();
    await restoreBytes(target, await createBackup(source));
    expect(readUserData(target)).toEqual(readUserData(source));
  });

  it('imports nothing when the restore is cancelled while its records are saved', async () => {
    const target = createTestServices();
    const controller = new AbortController();
    const opened = await openBackupBytes(target, backup);
    target.records.subscribe(() => controller.abort());
    await expect(restoreBackup(target, opened, controller)).rejects.toThrow(AbortError);
    expect(readUserData(target)).toEqual({});
  });

  it('restores everything when a retry starts before a cancelled restore has ended', async () => {
    const target = createTestServices();
    const controller = new AbortController();
    const opened = await openBackupBytes(target, backup);
    const firstWrite = new Promise((resolve) => target.records.subscribe(resolve));
    const cancelledRestore = restoreBackup(target, opened, controller);
    await firstWrite;
    controller.abort();
    await Promise.allSettled([cancelledRestore, restoreBackup(target, opened)]);
    expect(readUserData(target)).toEqual(readUserData(source));
  });

  it('imports nothing when the restore is cancelled', async () => {
    const target = createTestServices();
    const opened = await openBackupBytes(target, backup);
    await expect(restoreBackup(target, opened, { signal: AbortSignal.abort() })).rejects.toThrow();
    expect(readUserData(target)).toEqual({});
  });
});

describe('where the project exists', () => {
  it('reports the duplicate and changes nothing until asked', async () => {
    const expected = readUserData(source);
    expect((await openBackupBytes(source, backup)).isDuplicate).toBe(true);
    expect(readUserData(source)).toEqual(expected);
  });

  it('keeps later edits of the original when it restores a copy', async () => {
    await source.records.measurements.update('residual', (stored) => ({ ...stored, name: 'New' }));
    const expected = readUserData(source);
    const copy = await restoreBytes(source, backup);
    expect(copy.name).toBe('Depot East (restored)');
    expect(readUserData(source)).toMatchObject(expected);
  });

  it('points the copy’s assessment at the copy’s residual', async () => {
    const copy = await restoreBytes(source, backup);
    const [total, residual] = (await listProjectMeasurements(source.records, copy.id)).records;
    expect(total.sourceAssessment.residualMeasurementId).toBe(residual.id);
    expect(residual.id).not.toBe('residual');
  });
});

describe('refusal', () => {
  it.each([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a text file', 'foreign', () => strToU8('Not an archive. '.repeat(10))],
    ['another app’s zip file', 'foreign', () => zipSync({ 'photo.jpg': new Uint8Array(99) })],
    ['a truncated archive', 'truncated', () => backup.slice(0, -100)],
    [
      'a changed sample',
      'altered',
      () => backup.map((byte, index) => (index === 5000 ? ~byte : byte)),
    ],
    [
      'edited records',
      'altered',
      () =>
        repackBackup((entries) => ({
          ...entries,
          [RECORDS_PATH]: strToU8(strFromU8(entries[RECORDS_PATH]).replace('Depot', 'Plant')),
        })),
    ],
    ['a removed entry', 'altered', () => repackBackup(({ [SAMPLE_PATH]: _, ...rest }) => rest)],
    [
      'a newer format',
      'newerFormat',
      () => zipSync({ [MANIFEST_PATH]: strToU8('{"formatVersion":2}') }, { level: 0 }),
    ],
    ...['../samples.bin', 'measurements/residual/../../a.bin', 'measurements/other/a.bin'].map(
      (path) => [
        `the entry path ${path}`,
        'unexpectedEntry',
        () => repackBackup((entries) => ({ ...entries, [path]: new Uint8Array(4) })),
      ],
    ),
  ])('refuses %s as %s and imports nothing', async (_description, problem, createBytes) => {
    const target = createTestServices();
    await expect(restoreBytes(target, createBytes())).rejects.toMatchObject({ problem });
    expect(readUserData(target)).toEqual({});
  });

  it('refuses contents larger than the free storage', async () => {
    const target = createTestServices();
    const sourceUri = target.volume.createTemporaryFile('backup.zip', backup);
    target.volume.freeBytes = 1000;
    await expect(openBackup(target, sourceUri)).rejects.toMatchObject({
      problem: 'insufficientStorage',
    });
  });

  it('never restores different data after any one byte has changed', async () => {
    const expected = readUserData(source);
    // The records, manifest and central directory are at the end.
    const byteIndices = fc.integer({ min: backup.length - 12_000, max: backup.length - 1 });
    const property = fc.asyncProperty(byteIndices, async (byteIndex) => {
      const target = createTestServices();
      const damaged = backup.slice();
      damaged[byteIndex] ^= 0x10;
      const error = await restoreBytes(target, damaged).then(() => undefined, identity);
      expect(error === undefined || error instanceof BackupError).toBe(true);
      expect(readUserData(target)).toEqual(error ? {} : expected);
    });
    await fc.assert(property, { seed: 6, numRuns: 100 });
  });

  it('does not back up a project with a running measurement', async () => {
    await source.records.measurements.update('residual', (stored) => ({
      ...stored,
      state: 'running',
    }));
    await expect(shareBackup(source, 'project-1')).rejects.toMatchObject({ problem: 'inProgress' });
  });
});
