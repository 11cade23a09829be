// Records 72 h of blocks and prints one JSON line a day. Needs Node's --expose-gc.
import { HEADER_BYTE_COUNT, RECORD_BYTE_COUNT } from '@/core/sample-file';
import { BlockRecorder } from '@/lib/recording/block-recorder';
import { getSampleFilePath } from '@/lib/samples';
import type { FileStore } from '@/services';

import { buildMeterBlock } from './meter-block-builder';
import { buildMeasurement } from './record-builders';
import { createTestServices } from '../../dev/stand-ins';

const DAY_COUNT = 3;
const BLOCKS_PER_DAY = 24 * 60 * 60 * 8;

// Keeps sizes only, so that the files do not count as the recorder's memory.
const sizeBytesByPath = new Map<string, number>();
const dataFiles: FileStore = {
  ...createTestServices().dataFiles,
  exists: (path) => sizeBytesByPath.has(path),
  getSizeBytes: (path) => sizeBytesByPath.get(path) ?? 0,
  appendBytes: (path, bytes) =>
    sizeBytesByPath.set(path, dataFiles.getSizeBytes(path) + bytes.length),
};

const measurement = buildMeasurement({ tierAtStart: 'premium' });
const recorder = new BlockRecorder({ dataFiles }, measurement, 0);
const blocks = [45, 52, 61, 58, 70].map(buildMeterBlock);

for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
  for (let index = 0; index < BLOCKS_PER_DAY; index++) {
    recorder.addBlock(blocks[index % blocks.length]);
  }
  const sizeBytes = dataFiles.getSizeBytes(getSampleFilePath(measurement.id));
  const recordCount = (sizeBytes - HEADER_BYTE_COUNT) / RECORD_BYTE_COUNT;
  globalThis.gc?.();
  console.log(JSON.stringify({ recordCount, heapBytes: process.memoryUsage().heapUsed }));
}
