import { findHistoryBucket, type History, mergeHistory } from './history';

function buildHistory(...edgesS: number[]): History {
  return {
    buckets: edgesS.slice(1).map((toS, index) => ({ fromS: edgesS[index], toS })),
    spans: [],
  };
}

describe('mergeHistory', () => {
  it('replaces the overview where there is detail', () => {
    const merged = mergeHistory(buildHistory(0, 10, 20, 30), buildHistory(10, 15, 20));
    expect(merged).toEqual(buildHistory(0, 10, 15, 20, 30));
  });
});

describe('findHistoryBucket', () => {
  it('returns the later bucket at a shared edge', () => {
    expect(findHistoryBucket(buildHistory(0, 10, 20), 10)).toEqual({ fromS: 10, toS: 20 });
  });

  it('returns the last bucket at the end of the history', () => {
    expect(findHistoryBucket(buildHistory(0, 10, 20), 20)).toEqual({ fromS: 10, toS: 20 });
  });
});
