import type { ExcludedRange } from '@/core/records';

import { createRangeSchema } from './range-form';
import { buildMeasurement } from '../../../tests/support/record-builders';

function parseRange(fromS: string, toS: string, otherRanges: ExcludedRange[] = []) {
  const context = { measurement: buildMeasurement(), range: { fromS: 24, toS: 36 }, otherRanges };
  return createRangeSchema(context).safeParse({ timeBase: 'elapsed', fromS, toS, reason: ' Bus ' });
}

describe('createRangeSchema', () => {
  it('returns the range with its trimmed reason', () => {
    expect(parseRange('0:10', '0:20').data).toEqual({ fromS: 10, toS: 20, reason: 'Bus' });
  });

  it.each([
    ['later', '0:20', 'fromS', 'Enter a time such as 01:00'],
    ['0:10', '1:01', 'toS', 'Enter 00:00 to 01:00'],
    ['0:20', '0:20', 'toS', 'Enter a time after From'],
    ['0:00', '1:00', 'toS', 'Leave part of the measurement in'],
  ])('rejects "%s" to "%s" at %s with "%s"', (fromS, toS, fieldName, message) => {
    expect(parseRange(fromS, toS).error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('rejects a range that covers the measurement together with the others', () => {
    expect(parseRange('0:30', '1:00', [{ fromS: 0, toS: 30 }]).success).toBe(false);
  });
});
