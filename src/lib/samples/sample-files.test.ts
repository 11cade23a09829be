import fc from 'fast-check';

import { GAP_RECORD, HEADER_BYTE_COUNT, RECORD_BYTE_COUNT } from '@/core/sample-file';
import type { FileStore } from '@/services';

import { computeResults, openSampleSource } from './sample-analysis';
import { getMinuteFilePath, getSampleFilePath, MINUTE_FILES } from './sample-paths';
import { createSampleWriter } from './sample-writer';
import { createTestServices } from '../../../dev/stand-ins';
import { generateSyntheticRecords } from '../../../dev/synthetic-samples';
import { buildMeasurement } from '../../../tests/support/record-builders';
import { getVaryingLevelDb, setUpSamples } from '../../../tests/support/synthetic-measurement';

const SAMPLES = { spanS: 200, getLevelDb: getVaryingLevelDb };
const MEASUREMENT = buildMeasurement({ startedAt: '2027-01-10T21:55:23.400Z' });
const SAMPLE_PATH = getSampleFilePath(MEASUREMENT.id);

jest.setTimeout(60_000);

const createServices = () => setUpSamples(SAMPLES, MEASUREMENT).services;
const readFile = (files: FileStore, path: string) => files.readBytes(path, 0, 1e9);

function editFile(files: FileStore, path: string, edit: (bytes: Uint8Array) => Uint8Array): void {
  const bytes = edit(readFile(files, path));
  files.remove(path);
  files.appendBytes(path, bytes);
}

function setByte(index: number, getByte: (byte: number) => number) {
  return (bytes: Uint8Array) => bytes.fill(getByte(bytes[index]), index, index + 1);
}

describe('the writer', () => {
  it('stores nothing until it is flushed', () => {
    const services = createTestServices();
    createSampleWriter(services, MEASUREMENT).append(GAP_RECORD);
    expect(services.dataFiles.getSizeBytes(SAMPLE_PATH)).toBe(HEADER_BYTE_COUNT);
  });

  it('refuses to write over an existing sample file', () => {
    expect(() => createSampleWriter(createServices(), MEASUREMENT)).toThrow('already exists');
  });

  it('throws when the file was removed while measuring', () => {
    const services = createTestServices();
    const writer = createSampleWriter(services, MEASUREMENT);
    services.dataFiles.remove(SAMPLE_PATH);
    expect(writer.flush).toThrow('shrank to 0 bytes');
  });

  it('completes the file after a write that failed partway', () => {
    const services = createTestServices();
    const writer = createSampleWriter(services, MEASUREMENT);
    for (const record of generateSyntheticRecords(MEASUREMENT, SAMPLES)) writer.append(record);
    services.writeFaults.partialAppendFraction = 0.37;
    services.writeFaults.failWhen(() => true);
    expect(writer.flush).toThrow('Injected failure');

    services.writeFaults.clear();
    writer.flush();
    expect(readFile(services.dataFiles, SAMPLE_PATH)).toEqual(
      readFile(createServices().dataFiles, SAMPLE_PATH),
    );
  });

  it('leaves nothing for the reader to rebuild', async () => {
    const services = createServices();
    const { writeCount } = services.writeFaults;
    await computeResults(services, MEASUREMENT);
    expect(services.writeFaults.writeCount).toBe(writeCount);
  });
});

describe('the sample file', () => {
  it('opens with all its whole records when it is cut at any byte', async () => {
    const sizeBytes = createServices().dataFiles.getSizeBytes(SAMPLE_PATH);
    const cutArbitrary = fc.oneof(fc.nat(200), fc.nat(sizeBytes));
    const property = fc.asyncProperty(cutArbitrary, async (byteCount) => {
      const services = createServices();
      editFile(services.dataFiles, SAMPLE_PATH, (bytes) => bytes.slice(0, byteCount));
      const recordCount = Math.floor(
        Math.max(0, byteCount - HEADER_BYTE_COUNT) / RECORD_BYTE_COUNT,
      );
      const uncut = setUpSamples({ ...SAMPLES, spanS: recordCount / 8 }, MEASUREMENT).services;
      expect(await computeResults(services, MEASUREMENT)).toEqual(
        await computeResults(uncut, MEASUREMENT),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 40, examples: [[0], [3], [8], [92]] });
  });

  it('is reported when it is missing', async () => {
    const source = openSampleSource(createTestServices(), MEASUREMENT);
    await expect(source).rejects.toMatchObject({ name: 'SampleFileError', reason: 'missing' });
  });

  it.each([
    { reason: 'foreign', byteIndex: 0 },
    { reason: 'newerFormat', byteIndex: 7 },
  ])('is reported as $reason when byte $byteIndex differs', async ({ reason, byteIndex }) => {
    const services = createServices();
    editFile(
      services.dataFiles,
      SAMPLE_PATH,
      setByte(byteIndex, (byte) => byte + 1),
    );
    await expect(openSampleSource(services, MEASUREMENT)).rejects.toMatchObject({ reason });
  });
});

describe.each(MINUTE_FILES)('$fileName', (format) => {
  const path = getMinuteFilePath(MEASUREMENT.id, format);

  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['empty', () => new Uint8Array(0)],
    ['cut inside an entry', (bytes) => bytes.slice(0, format.entryByteCount + 31)],
    ['zeroed', (bytes) => bytes.fill(0)],
    ['altered by one bit', setByte(format.entryByteCount + 47, (byte) => byte ^ 128)],
    ['without its first entry', (bytes) => bytes.slice(format.entryByteCount)],
  ])('is rebuilt when it is %s', async (_damage, edit) => {
    const services = createServices();
    const expected = readFile(services.dataFiles, path);
    editFile(services.dataFiles, path, edit);
    await computeResults(services, MEASUREMENT);
    expect(readFile(services.dataFiles, path)).toEqual(expected);
  });

  it('is not needed for the results, even on a full disk', async () => {
    const services = createServices();
    const expected = await computeResults(services, MEASUREMENT);
    services.dataFiles.remove(path);
    services.writeFaults.failWhen(() => true);
    expect(await computeResults(services, MEASUREMENT)).toEqual(expected);
  });

  it('is not used when it was written for another start time', async () => {
    const measurement = { ...MEASUREMENT, startedAt: '2027-01-10T21:55:40.000Z' };
    const services = createServices();
    await computeResults(services, measurement);
    const expectedFiles = setUpSamples(SAMPLES, measurement).services.dataFiles;
    expect(readFile(services.dataFiles, path)).toEqual(readFile(expectedFiles, path));
  });
});
