import type { TimeWeighting } from '@/core/records';
import { encodeLevel, FIELD_COUNT, RecordField } from '@/core/sample-file';

import { BlockClassifier, BlockUse } from './block-classifier';

/** Returns the seconds from the end of an excluded block until use applies to a steady level. */
function getDelayS(use: number, timeWeighting: TimeWeighting, excessDb: number): number {
  const records = new Int16Array(480 * FIELD_COUNT).fill(encodeLevel(35));
  records.fill(encodeLevel(35 + excessDb), 0, FIELD_COUNT);
  for (let index = RecordField.flags; index < records.length; index += FIELD_COUNT) {
    records[index] = 0;
  }
  const classifier = new BlockClassifier(timeWeighting);
  const uses = classifier.classifyRecords(records, 0, [{ fromIndex: 0, toIndex: 1 }]);
  return uses.subarray(1).findIndex((blockUses) => blockUses & use) / 8;
}

it('leaves one block out of Leq', () => {
  expect(getDelayS(BlockUse.leq, 'F', 50)).toBe(0.125);
});

it('leaves 1.5 s out of the bands', () => {
  expect(getDelayS(BlockUse.bands, 'F', 50)).toBe(1.5);
});

// 50 dB and the 13 dB of 5 % take 14.5 time constants.
it.each([
  ['F', 1.875],
  ['S', 14.625],
  ['I', 21.875],
] as const)(
  'leaves the decay of 50 dB under %s out of the maximum for %d s',
  (weighting, delayS) => {
    expect(getDelayS(BlockUse.selectedMax, weighting, 50)).toBe(delayS);
  },
);

it('applies the Fast decay to Ln whatever is selected', () => {
  expect(getDelayS(BlockUse.percentiles, 'S', 50)).toBe(1.875);
});

it('counts the maximum at once after a much quieter break', () => {
  expect(getDelayS(BlockUse.fastMax, 'F', -20)).toBe(0);
});

it.each([
  ['F', 0.375],
  ['S', 3],
  ['I', 4.5],
] as const)('leaves three time constants of %s (%d s) out of the minimum', (weighting, delayS) => {
  expect(getDelayS(BlockUse.selectedMin, weighting, -20)).toBe(delayS);
});
