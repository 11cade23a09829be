import range from 'lodash/range';

import { computeLiveGeometry, type LiveBlock, type LiveGraphInput } from './live-geometry';

function buildBlocks(fromS: number, toS: number, overrides: Partial<LiveBlock> = {}): LiveBlock[] {
  return range(fromS, toS, 0.125).map((offsetS) => ({
    toS: offsetS + 0.125,
    levelDb: 55,
    isPaused: false,
    isOverloaded: false,
    ...overrides,
  }));
}

function computeGeometry(overrides: Partial<LiveGraphInput>) {
  return computeLiveGeometry({
    width: 327,
    height: 200,
    nowS: 12,
    blocks: buildBlocks(0, 12),
    excludedRanges: [],
    markers: [],
    nowLabel: 'now',
    ...overrides,
  });
}

it.each([0, 0.5, 60, 60.5, 86_399.5])('covers the minute before %s s with its strip', (nowS) => {
  const { strip, pointsPerSecond } = computeGeometry({ nowS });
  expect(strip.fromS).toBeLessThan(nowS - 61);
  expect(strip.fromS + strip.width / pointsPerSecond).toBeGreaterThanOrEqual(nowS);
});

it('joins consecutive paused blocks into one span', () => {
  const blocks = [...buildBlocks(0, 10), ...buildBlocks(10, 12, { isPaused: true })];
  const { strip, pointsPerSecond } = computeGeometry({ blocks });
  expect(strip.spans).toMatchObject([{ kind: 'pause', width: 2 * pointsPerSecond }]);
});

it('breaks the trace at a gap', () => {
  const gap = buildBlocks(5, 6, { levelDb: undefined });
  const { strip } = computeGeometry({
    blocks: [...buildBlocks(0, 5), ...gap, ...buildBlocks(6, 12)],
  });
  expect(strip.tracePath.match(/M/g)).toHaveLength(2);
});

it('extends the level axis to the limit', () => {
  const { levelTicks } = computeGeometry({ limitDb: 85 });
  expect(levelTicks.map(({ text }) => text)).toEqual(['50', '60', '70', '80', '90']);
});
