import type { Measurement } from '@/core/records';
import { HEADER_BYTE_COUNT, RECORD_BYTE_COUNT } from '@/core/sample-file';
import { getSampleFilePath } from '@/lib/samples';

import { BlockRecorder } from './block-recorder';
import { createTestServices } from '../../../dev/stand-ins';
import { buildMeterBlock } from '../../../tests/support/meter-block-builder';
import { buildMeasurement } from '../../../tests/support/record-builders';

function createBlockRecorder(overrides: Partial<Measurement>) {
  const services = createTestServices();
  const measurement = buildMeasurement(overrides);
  const blocks = new BlockRecorder(services, measurement, 0);
  const block = buildMeterBlock(60);
  const path = getSampleFilePath(measurement.id);
  return {
    blocks,
    addBlocks(blockCount: number, isPaused = false) {
      for (let index = 0; index < blockCount; index++) blocks.addBlock(block, isPaused);
    },
    countStoredRecords: () =>
      (services.dataFiles.getSizeBytes(path) - HEADER_BYTE_COUNT) / RECORD_BYTE_COUNT,
  };
}

it('appends to the sample file every 0.5 s', () => {
  const { addBlocks, countStoredRecords } = createBlockRecorder({});
  addBlocks(7);
  expect(countStoredRecords()).toBe(4);
  addBlocks(1);
  expect(countStoredRecords()).toBe(8);
});

it('ends an open measurement of the free tier at 5 min', () => {
  const { blocks, addBlocks, countStoredRecords } = createBlockRecorder({ tierAtStart: 'free' });
  addBlocks(2500);
  expect(blocks.end).toEqual({ cause: undefined });
  expect(countStoredRecords()).toBe(2400);
});

it('does not count a pause towards the planned duration', () => {
  const { blocks, addBlocks } = createBlockRecorder({ plannedDurationS: 1 });
  addBlocks(16, true);
  addBlocks(16);
  expect(blocks.spanS).toBe(3);
});

it('offers the live exclusion only after more than 10 s', () => {
  const { blocks, addBlocks } = createBlockRecorder({});
  addBlocks(80);
  expect(blocks.getLiveValues().canExcludeRecent).toBe(false);
  addBlocks(1);
  expect(blocks.getLiveValues().canExcludeRecent).toBe(true);
});

it('withdraws the live exclusion after a pause of more than 90 s', () => {
  const { blocks, addBlocks } = createBlockRecorder({});
  addBlocks(81);
  addBlocks(720, true);
  expect(blocks.getLiveValues().canExcludeRecent).toBe(true);
  addBlocks(1, true);
  expect(blocks.getLiveValues().canExcludeRecent).toBe(false);
});
