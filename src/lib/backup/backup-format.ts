import { z } from 'zod';

import {
  calibrationSchema,
  isInProgress,
  measurementSchema,
  mediaItemSchema,
  projectSchema,
} from '@/core/records';
import type { FileStore } from '@/services';

import { BackupError } from './backup-error';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_PATH = 'levelbook-manifest.json';
export const RECORDS_PATH = 'records.json';

/** The part of the manifest that every format version shares. */
export const manifestVersionSchema = z.object({ formatVersion: z.int() });

export const manifestSchema = manifestVersionSchema.extend({
  /** Every entry of the archive but the manifest. */
  entries: z.array(z.object({ path: z.string(), sizeBytes: z.int(), crc32: z.int() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const projectRecordsSchema = z
  .object({
    project: projectSchema,
    measurements: z.array(measurementSchema),
    mediaItems: z.array(mediaItemSchema),
    calibrations: z.array(calibrationSchema),
  })
  .refine(({ project, measurements, mediaItems }) => {
    const measurementIds = new Set(measurements.map(({ id }) => id));
    return (
      measurements.every((item) => item.projectId === project.id && !isInProgress(item)) &&
      mediaItems.every(({ measurementId }) => measurementIds.has(measurementId))
    );
  }, 'Every measurement must be ended and every record must belong to the project');
export type ProjectRecords = z.infer<typeof projectRecordsSchema>;

export interface MeasurementFile {
  measurementId: string;
  fileName: string;
}

/** Returns undefined for any path but a plain file name in a measurement's directory. */
export function parseEntryPath(path: string): MeasurementFile | undefined {
  const match = /^measurements\/([\w-]+)\/([\w-]+\.(?:bin|jpg))$/.exec(path);
  return match ? { measurementId: match[1], fileName: match[2] } : undefined;
}

export function assertFreeStorage(files: FileStore, requiredBytes: number): void {
  if (requiredBytes > (files.getFreeBytes() ?? Infinity)) {
    throw new BackupError('insufficientStorage');
  }
}

// A chunk's checksum takes a few milliseconds on Hermes.
const CHUNK_BYTE_COUNT = 128 * 1024;

export function* readChunks(
  files: FileStore,
  path: string,
  byteOffset: number,
  byteCount: number,
): Generator<Uint8Array<ArrayBuffer>> {
  for (let doneCount = 0; doneCount < byteCount; doneCount += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - doneCount);
    const chunk = files.readBytes(path, byteOffset + doneCount, chunkByteCount);
    if (chunk.length < chunkByteCount) throw new BackupError('truncated');
    yield chunk;
  }
}
