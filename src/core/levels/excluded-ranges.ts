import { BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';

export interface TimeRange {
  fromS: number;
  toS: number;
}

/** The records from fromIndex up to, and not including, toIndex. */
export interface BlockRange {
  fromIndex: number;
  toIndex: number;
}

export type RangeProblem = 'reversed' | 'outside';

/** Returns the blocks that range touches. */
export function toBlockRange({ fromS, toS }: TimeRange): BlockRange {
  return {
    fromIndex: Math.floor(fromS * BLOCKS_PER_SECOND),
    toIndex: Math.ceil(toS * BLOCKS_PER_SECOND),
  };
}

export function toTimeRange({ fromIndex, toIndex }: BlockRange): TimeRange {
  return { fromS: fromIndex * BLOCK_DURATION_S, toS: toIndex * BLOCK_DURATION_S };
}

/** Returns the blocks of ranges in ascending order, with overlapping and adjacent ranges joined. */
export function mergeRanges(ranges: readonly TimeRange[]): BlockRange[] {
  const sortedRanges = ranges
    .filter(({ fromS, toS }) => toS > fromS)
    .map(toBlockRange)
    .sort((first, second) => first.fromIndex - second.fromIndex);
  const mergedRanges: BlockRange[] = [];
  for (const range of sortedRanges) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.fromIndex <= previous.toIndex) {
      previous.toIndex = Math.max(previous.toIndex, range.toIndex);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

export function overlapsBlocks(range: BlockRange, blocks: BlockRange): boolean {
  return range.fromIndex < blocks.toIndex && range.toIndex > blocks.fromIndex;
}

export function containsBlocks(range: BlockRange, blocks: BlockRange): boolean {
  return range.fromIndex <= blocks.fromIndex && range.toIndex >= blocks.toIndex;
}

export function findRangeProblem(
  { fromS, toS }: TimeRange,
  spanS: number,
): RangeProblem | undefined {
  const isInside = (offsetS: number) => offsetS >= 0 && offsetS <= spanS;
  if (!isInside(fromS) || !isInside(toS)) return 'outside';
  return toS > fromS ? undefined : 'reversed';
}

/** Returns true when no block is left for Leq, which also omits the block after each range. */
export function coversWholeSpan(ranges: readonly TimeRange[], spanS: number): boolean {
  const span = toBlockRange({ fromS: 0, toS: spanS });
  const extendedRanges = ranges.map(({ fromS, toS }) => ({ fromS, toS: toS + BLOCK_DURATION_S }));
  return mergeRanges(extendedRanges).some((range) => containsBlocks(range, span));
}
