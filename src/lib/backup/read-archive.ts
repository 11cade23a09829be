import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import type { z } from 'zod';

import type { Steps } from '@/core/levels/steps';
import type { FileStore } from '@/services';

import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  manifestVersionSchema,
  type MeasurementFile,
  parseEntryPath,
  type ProjectRecords,
  projectRecordsSchema,
  readChunks,
  RECORDS_PATH,
} from './backup-format';
import { readContentOffset, readZipEntries, type ZipEntry } from './zip-index';

const MAX_JSON_BYTE_COUNT = 32 * 1024 * 1024;

export interface BackupArchive {
  path: string;
  records: ProjectRecords;
  files: (ZipEntry & MeasurementFile)[];
  sizeBytes: number;
}

function readJson<T>(files: FileStore, archivePath: string, entry: ZipEntry, schema: z.ZodType<T>) {
  if (entry.sizeBytes > MAX_JSON_BYTE_COUNT) throw new BackupError('altered');
  const contentOffset = readContentOffset(files, archivePath, entry);
  const bytes = files.readBytes(archivePath, contentOffset, entry.sizeBytes);
  if (computeCrc32(bytes) !== entry.crc32) throw new BackupError('altered');
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new BackupError('altered');
  }
}

/** Checks all but the contents of the samples and photos, so a refusal is quick at any size. */
export function inspectArchive(files: FileStore, path: string): BackupArchive {
  const allEntries = readZipEntries(files, path);
  const manifestEntry = allEntries.find((entry) => entry.path === MANIFEST_PATH);
  if (!manifestEntry) throw new BackupError('foreign');
  const { formatVersion } = readJson(files, path, manifestEntry, manifestVersionSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError('newerFormat');

  const entries = allEntries.filter((entry) => entry !== manifestEntry);
  const recordsEntry = entries.find((entry) => entry.path === RECORDS_PATH);
  if (!recordsEntry) throw new BackupError('altered');
  const records = readJson(files, path, recordsEntry, projectRecordsSchema);

  const measurementIds = new Set(records.measurements.map(({ id }) => id));
  const measurementFiles = entries
    .filter((entry) => entry !== recordsEntry)
    .map((entry) => {
      const file = parseEntryPath(entry.path);
      if (!file || !measurementIds.has(file.measurementId))
        throw new BackupError('unexpectedEntry');
      return { ...entry, ...file };
    });

  const listed = entries.map(({ path, sizeBytes, crc32 }) => ({ path, sizeBytes, crc32 }));
  if (!isEqual(listed, readJson(files, path, manifestEntry, manifestSchema).entries)) {
    throw new BackupError('altered');
  }
  return { path, records, files: measurementFiles, sizeBytes: sumBy(entries, 'sizeBytes') };
}

/** Copies the samples and photos to outputDirectory and verifies their checksums. */
export function* extractFiles(
  files: FileStore,
  archive: BackupArchive,
  outputDirectory: string,
): Steps<void> {
  let extractedBytes = 0;
  for (const entry of archive.files) {
    const outputPath = `${outputDirectory}/${entry.path}`;
    const contentOffset = readContentOffset(files, archive.path, entry);
    let crc32 = 0;
    // Creates the file even when the entry is empty.
    files.appendBytes(outputPath, new Uint8Array());
    for (const chunk of readChunks(files, archive.path, contentOffset, entry.sizeBytes)) {
      crc32 = computeCrc32(chunk, crc32);
      files.appendBytes(outputPath, chunk);
      extractedBytes += chunk.length;
      yield extractedBytes / archive.sizeBytes;
    }
    if (crc32 !== entry.crc32) throw new BackupError('altered');
  }
}
