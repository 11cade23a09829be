import type { MeterBlock } from '@/core/dsp/meter-block';

import {
  BAND_COUNT,
  encodeRecord,
  GAP_RECORD,
  getFlags,
  getLevelDb,
  RECORD_BYTE_COUNT,
  RecordField,
  RecordFlag,
} from './record';

function buildBlock(overrides: Partial<MeterBlock> = {}): MeterBlock {
  return {
    meanSquareA: 1e-1,
    meanSquareC: 1e-2,
    meanSquareZ: 1e-3,
    fastA: { last: 1e-4, max: 1e-5, min: 1e-6 },
    peakSquareC: 1e-7,
    selected: { last: 1e-8, max: 1e-9, min: 1e-10 },
    bandMeanSquares: new Float64Array(BAND_COUNT).fill(1e-11),
    isOverloaded: false,
    isSilent: false,
    ...overrides,
  };
}

it('stores 84 bytes a block', () => {
  expect([encodeRecord(buildBlock(), 0).byteLength, RECORD_BYTE_COUNT]).toEqual([84, 84]);
});

it('stores the fields in the documented order, in hundredths of a dB with the offset', () => {
  const record = encodeRecord(buildBlock(), 120.014);
  expect([...record.subarray(0, 12)]).toEqual([
    0, 11001, 10001, 9001, 8001, 7001, 6001, 5001, 4001, 3001, 2001, 1001,
  ]);
});

it.each([0, NaN])('has no level for a mean square of %d', (meanSquareA) => {
  const record = encodeRecord(buildBlock({ meanSquareA }), 120);
  expect(getLevelDb(record, 0, RecordField.laeq)).toBeUndefined();
});

it('saturates a level above the range of a field', () => {
  const record = encodeRecord(buildBlock(), 400);
  expect(getLevelDb(record, 0, RecordField.laeq)).toBe(327.67);
});

it('flags an overloaded block', () => {
  const record = encodeRecord(buildBlock({ isOverloaded: true }), 120);
  expect(getFlags(record, 0)).toBe(RecordFlag.overload);
});

it('does not flag an overload during a pause', () => {
  const record = encodeRecord(buildBlock({ isOverloaded: true }), 120, true);
  expect(getFlags(record, 0)).toBe(RecordFlag.paused);
});

it('has no level in a gap', () => {
  expect(getLevelDb(GAP_RECORD, 0, RecordField.selected)).toBeUndefined();
});
