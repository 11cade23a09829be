import { buf as computeCrc32 } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';

import { formatTime } from '@/core/format/times';
import type { Steps } from '@/core/levels/steps';
import { isInProgress } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { buildFileName } from '@/lib/export/file-name';
import { type ShareDependencies, shareExport } from '@/lib/export/share-export';
import { runInSlices, type TaskOptions } from '@/lib/run-in-slices';

import { BackupError } from './backup-error';
import {
  assertFreeStorage,
  BACKUP_FORMAT_VERSION,
  BACKUP_MIME_TYPE,
  type Manifest,
  MANIFEST_PATH,
  readChunks,
  RECORDS_PATH,
} from './backup-format';
import { type ProjectContents, readProjectContents } from './project-contents';

type BackupDependencies = ShareDependencies &
  Pick<Dependencies, 'records' | 'dataFiles' | 'region'>;

// Zip offsets have 32 bits; the margin is for the records and headers.
const MAX_CONTENT_BYTES = 4e9;

/** Entries are stored uncompressed: photos do not shrink, and deflate is slow on Hermes. */
function* writeArchive(
  { dataFiles, cacheFiles }: BackupDependencies,
  { records, files, sizeBytes }: ProjectContents,
  archivePath: string,
): Steps<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    cacheFiles.appendBytes(archivePath, bytes);
  });
  const manifest: Manifest = { formatVersion: BACKUP_FORMAT_VERSION, entries: [] };
  let writtenBytes = 0;

  function* addEntry(path: string, chunks: Iterable<Uint8Array<ArrayBuffer>>): Steps<void> {
    // crc-32 is several times as fast on Hermes as the checksum of fflate's ZipPassThrough.
    const entry: ZipInputFile = { filename: path, compression: 0, size: 0, crc: 0 };
    zip.add(entry);
    for (const chunk of chunks) {
      entry.size += chunk.length;
      entry.crc = computeCrc32(chunk, entry.crc);
      entry.ondata?.(null, chunk, false);
      writtenBytes += chunk.length;
      yield Math.min(1, writtenBytes / sizeBytes);
    }
    entry.ondata?.(null, new Uint8Array(), true);
    manifest.entries.push({ path, sizeBytes: entry.size, crc32: entry.crc });
  }

  for (const file of files) {
    yield* addEntry(file.path, readChunks(dataFiles, file.path, 0, file.sizeBytes));
  }
  yield* addEntry(RECORDS_PATH, [strToU8(JSON.stringify(records))]);
  yield* addEntry(MANIFEST_PATH, [strToU8(JSON.stringify(manifest))]);
  zip.end();
}

/** Writes the project to one zip file and opens the share sheet. */
export async function shareBackup(
  dependencies: BackupDependencies,
  projectId: string,
  options: TaskOptions = {},
): Promise<void> {
  const { clock, region, cacheFiles } = dependencies;
  const contents = await readProjectContents(dependencies, projectId);
  const { project, measurements } = contents.records;
  if (measurements.some(isInProgress)) throw new BackupError('inProgress');
  if (contents.sizeBytes > MAX_CONTENT_BYTES) throw new BackupError('tooLarge');
  assertFreeStorage(cacheFiles, contents.sizeBytes);

  const date = formatTime(clock.getNow(), region.getTimeZone(), 'isoDate');
  await shareExport(dependencies, {
    fileName: buildFileName([project.name, t('backup.fileLabel'), date], 'zip'),
    mimeType: BACKUP_MIME_TYPE,
    write: (path) => runInSlices(clock, writeArchive(dependencies, contents, path), options),
    signal: options.signal,
  });
}
