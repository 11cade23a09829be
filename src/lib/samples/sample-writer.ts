import { encodeMinuteEntry } from '@/core/levels/minute-file';
import { createMinuteGrid, getMinuteBlocks, RECORDS_PER_MINUTE } from '@/core/levels/minute-grid';
import type { Measurement } from '@/core/records';
import {
  encodeHeader,
  FIELD_COUNT,
  HEADER_BYTE_COUNT,
  RECORD_BYTE_COUNT,
  SampleFileError,
  type SampleRecord,
} from '@/core/sample-file';
import type { Dependencies } from '@/lib/dependencies';

import { getMinuteFilePath, getSampleFilePath, MINUTE_FILES } from './sample-paths';

/** Both methods throw when a write fails, and both can be called again afterwards. */
export interface SampleWriter {
  /** Copies record into a buffer of one minute, which it flushes first when it is full. */
  append(record: SampleRecord): void;
  flush(): void;
}

/** Creates the measurement's sample file. startedAt is the instant of the first record. */
export function createSampleWriter(
  { dataFiles }: Pick<Dependencies, 'dataFiles'>,
  { id, startedAt }: Pick<Measurement, 'id' | 'startedAt'>,
): SampleWriter {
  const path = getSampleFilePath(id);
  if (dataFiles.exists(path)) throw new Error(`sample file (${path}) already exists`);
  dataFiles.appendBytes(path, encodeHeader());

  const grid = createMinuteGrid(startedAt);
  const buffer = new Int16Array(RECORDS_PER_MINUTE * FIELD_COUNT);
  let recordCount = 0;
  let minuteIndex = 0;
  let minute = getMinuteBlocks(grid, minuteIndex);

  function writeRecords(records: Int16Array): void {
    // The file's size is the write position, so a retry continues after a partial write.
    const sizeBytes = dataFiles.getSizeBytes(path);
    const writtenByteCount = sizeBytes - HEADER_BYTE_COUNT - minute.fromIndex * RECORD_BYTE_COUNT;
    if (writtenByteCount < 0) {
      throw new SampleFileError('missing', `sample file (${path}) shrank to ${sizeBytes} bytes`);
    }
    const bytes = new Uint8Array(buffer.buffer).slice(writtenByteCount, records.byteLength);
    if (bytes.length > 0) dataFiles.appendBytes(path, bytes);
  }

  function finishMinute(records: Int16Array): void {
    const finishedIndex = minuteIndex++;
    minute = getMinuteBlocks(grid, minuteIndex);
    for (const format of MINUTE_FILES) {
      const entry = encodeMinuteEntry(format, grid, finishedIndex, records);
      dataFiles.appendBytes(getMinuteFilePath(id, format), entry);
    }
  }

  function flush(): void {
    const records = buffer.subarray(0, (recordCount - minute.fromIndex) * FIELD_COUNT);
    writeRecords(records);
    if (recordCount === minute.toIndex) finishMinute(records);
  }

  function append(record: SampleRecord): void {
    if (recordCount === minute.toIndex) flush();
    buffer.set(record, (recordCount - minute.fromIndex) * FIELD_COUNT);
    recordCount++;
  }

  return { append, flush };
}
