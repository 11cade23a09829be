import type { SampleSource } from '@/core/levels';
import {
  encodeMinuteEntry,
  isMinuteEntryValid,
  type MinuteFileFormat,
} from '@/core/levels/minute-file';
import { getCompleteMinuteCount, getMinuteBlocks, getMinuteCount } from '@/core/levels/minute-grid';
import type { Steps } from '@/core/levels/steps';
import type { FileStore } from '@/services';

import { getMinuteFilePath, getSampleFilePath } from './sample-paths';

function replaceFile(dataFiles: FileStore, path: string, bytes: Uint8Array): void {
  try {
    dataFiles.remove(path);
    dataFiles.appendBytes(path, bytes);
  } catch {
    // The file is a cache: on a full disk the measurement still opens, and the next load retries.
  }
}

/**
 * Returns an entry for every minute. Entries that are missing or damaged are rebuilt from the
 * sample file and saved. The incomplete last minute is computed on every load and never saved.
 */
export function* loadMinuteFile(
  dataFiles: FileStore,
  measurementId: string,
  format: MinuteFileFormat,
  { grid, recordCount, readRecords }: Pick<SampleSource, 'grid' | 'recordCount' | 'readRecords'>,
): Steps<ArrayBuffer> {
  const path = getMinuteFilePath(measurementId, format);
  const minuteCount = getMinuteCount(grid, recordCount);
  const completeMinuteCount = getCompleteMinuteCount(grid, recordCount);
  const storedByteCount = completeMinuteCount * format.entryByteCount;
  const bytes = new Uint8Array(minuteCount * format.entryByteCount);
  const words = new Int32Array(bytes.buffer);
  if (dataFiles.exists(path)) bytes.set(dataFiles.readBytes(path, 0, storedByteCount));

  let isRebuilt = false;
  for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
    const isComplete = minuteIndex < completeMinuteCount;
    if (!isComplete || !isMinuteEntryValid(format, grid, minuteIndex, words)) {
      const records = readRecords(getMinuteBlocks(grid, minuteIndex, recordCount));
      const entry = encodeMinuteEntry(format, grid, minuteIndex, records);
      bytes.set(entry, minuteIndex * format.entryByteCount);
      if (isComplete) isRebuilt = true;
    }
    yield (minuteIndex + 1) / minuteCount;
  }

  // The measurement can be deleted between two steps; a write would then recreate its directory.
  if (isRebuilt && dataFiles.exists(getSampleFilePath(measurementId))) {
    replaceFile(dataFiles, path, bytes.slice(0, storedByteCount));
  }
  return bytes.buffer;
}
