import { coversWholeSpan, findRangeProblem, mergeRanges, toBlockRange } from './excluded-ranges';

const createRange = (fromS: number, toS: number) => ({ fromS, toS });

describe('toBlockRange', () => {
  it('extends a range outward to whole blocks', () => {
    expect(toBlockRange(createRange(1.1, 2.01))).toEqual({ fromIndex: 8, toIndex: 17 });
  });
});

describe('mergeRanges', () => {
  it('sorts ranges and joins those that overlap, touch or contain each other', () => {
    const ranges = [createRange(9, 10), createRange(4, 5), createRange(1, 4), createRange(2, 3)];
    expect(mergeRanges(ranges)).toEqual([
      { fromIndex: 8, toIndex: 40 },
      { fromIndex: 72, toIndex: 80 },
    ]);
  });
});

describe('findRangeProblem', () => {
  it.each([
    [0, 60, undefined],
    [-1, 10, 'outside'],
    [50, 60.1, 'outside'],
    [NaN, 10, 'outside'],
    [20, 10, 'reversed'],
    [10, 10, 'reversed'],
  ])('finds in %d s to %d s of 60 s: %s', (fromS, toS, expected) => {
    expect(findRangeProblem({ fromS, toS }, 60)).toBe(expected);
  });
});

describe('coversWholeSpan', () => {
  it('is true for ranges that cover the span only together', () => {
    expect(coversWholeSpan([createRange(30, 60), createRange(0, 35)], 60)).toBe(true);
  });

  it('is true when only the block after a range remains', () => {
    expect(coversWholeSpan([createRange(0, 59.875)], 60)).toBe(true);
  });

  it('is false when one block remains for Leq', () => {
    expect(coversWholeSpan([createRange(0.125, 60)], 60)).toBe(false);
  });
});
