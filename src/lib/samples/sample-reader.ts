import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { SampleSource } from '@/core/levels';
import type { BlockRange } from '@/core/levels/excluded-ranges';
import { createMinuteGrid } from '@/core/levels/minute-grid';
import { OVERVIEW_FILE, readOverviewTotals } from '@/core/levels/overview-file';
import type { Steps } from '@/core/levels/steps';
import { SUMMARY_FILE } from '@/core/levels/summary-file';
import type { Measurement } from '@/core/records';
import {
  HEADER_BYTE_COUNT,
  RECORD_BYTE_COUNT,
  SampleFileError,
  validateHeader,
} from '@/core/sample-file';
import type { FileStore } from '@/services';

import { loadMinuteFile } from './minute-file-loader';
import { getSampleFilePath } from './sample-paths';

/** What is needed to interpret a measurement's sample file. */
export type SampledMeasurement = Pick<
  Measurement,
  'id' | 'startedAt' | 'freqWeighting' | 'timeWeighting'
>;

/** Counts whole records; a kill during a write can leave part of another. */
function readRecordCount(dataFiles: FileStore, path: string): number {
  if (!dataFiles.exists(path)) {
    throw new SampleFileError('missing', `sample file (${path}) does not exist`);
  }
  validateHeader(dataFiles.readBytes(path, 0, HEADER_BYTE_COUNT));
  const recordByteCount = Math.max(0, dataFiles.getSizeBytes(path) - HEADER_BYTE_COUNT);
  return Math.floor(recordByteCount / RECORD_BYTE_COUNT);
}

export function* loadSampleSource(
  dataFiles: FileStore,
  { id, startedAt, freqWeighting, timeWeighting }: SampledMeasurement,
): Steps<SampleSource> {
  const path = getSampleFilePath(id);

  function readRecords({ fromIndex, toIndex }: BlockRange): Int16Array {
    const byteOffset = HEADER_BYTE_COUNT + fromIndex * RECORD_BYTE_COUNT;
    const bytes = dataFiles.readBytes(path, byteOffset, (toIndex - fromIndex) * RECORD_BYTE_COUNT);
    const fieldCount = bytes.length / Int16Array.BYTES_PER_ELEMENT;
    return new Int16Array(bytes.buffer, bytes.byteOffset, fieldCount);
  }

  const recordCount = readRecordCount(dataFiles, path);
  const samples = { grid: createMinuteGrid(startedAt), recordCount, readRecords };
  const overview = new Int16Array(yield* loadMinuteFile(dataFiles, id, OVERVIEW_FILE, samples));
  return {
    ...samples,
    ...readOverviewTotals(overview),
    spanS: recordCount * BLOCK_DURATION_S,
    freqWeighting,
    timeWeighting,
    overview,
    loadSummaryFile: () => loadMinuteFile(dataFiles, id, SUMMARY_FILE, samples),
  };
}
