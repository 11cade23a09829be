import type { History, HistoryBucket, HistorySpan } from '@/core/charts/history';
import { decodeLevel, RecordFlag } from '@/core/sample-file';

import { Envelope } from './envelope';
import { type BlockRange, toBlockRange, toTimeRange } from './excluded-ranges';
import { CELL_RESOLUTIONS, type CellResolution } from './overview-file';
import type { SampleSource } from './sample-source';

const SPAN_FLAGS: readonly [HistorySpan['kind'], number][] = [
  ['pause', RecordFlag.paused],
  ['gap', RecordFlag.gap],
  ['overload', RecordFlag.overload],
];

interface Bucket {
  blocks: BlockRange;
  envelope: Envelope;
}

/**
 * Divides the units that cover fromUnit to toUnit into buckets of unitsPerBucket on average.
 * The edges depend only on unitsPerBucket, so the trace keeps its shape while the chart pans.
 */
function listBucketEdges(fromUnit: number, toUnit: number, unitsPerBucket: number): number[] {
  const firstBucket = Math.floor(fromUnit / unitsPerBucket);
  const edgeCount = Math.ceil(toUnit / unitsPerBucket) - firstBucket + 1;
  const edges: number[] = [];
  for (let index = 0; index < edgeCount; index++) {
    edges.push(Math.ceil((firstBucket + index) * unitsPerBucket));
  }
  // Rounding up can move the first edge past fromUnit, by less than one unit.
  edges[0] = Math.min(edges[0], Math.floor(fromUnit));
  return edges;
}

function readRecordBuckets(
  source: SampleSource,
  window: BlockRange,
  blocksPerBucket: number,
): Bucket[] {
  const edges = listBucketEdges(window.fromIndex, window.toIndex, blocksPerBucket).map((edge) =>
    Math.min(edge, source.recordCount),
  );
  const [firstIndex] = edges;
  const records = source.readRecords({ fromIndex: firstIndex, toIndex: edges[edges.length - 1] });
  return edges.slice(1).map((toIndex, bucketIndex) => {
    const fromIndex = edges[bucketIndex];
    const envelope = new Envelope();
    envelope.addRecords(records, fromIndex - firstIndex, toIndex - firstIndex);
    return { blocks: { fromIndex, toIndex }, envelope };
  });
}

function readCellBuckets(
  { grid, overview, recordCount }: SampleSource,
  window: BlockRange,
  blocksPerBucket: number,
  { blockCount, getCellOffset }: CellResolution,
): Bucket[] {
  const toCell = (recordIndex: number) => (recordIndex + grid.leadBlockCount) / blockCount;
  const toRecordIndex = (cellIndex: number) =>
    Math.min(recordCount, Math.max(0, cellIndex * blockCount - grid.leadBlockCount));
  const cellCount = Math.ceil(toCell(recordCount));
  const cellsPerBucket = blocksPerBucket / blockCount;
  const edges = listBucketEdges(toCell(window.fromIndex), toCell(window.toIndex), cellsPerBucket);
  return edges.slice(1).map((toCellIndex, bucketIndex) => {
    const fromCellIndex = edges[bucketIndex];
    const envelope = new Envelope();
    const endCellIndex = Math.min(toCellIndex, cellCount);
    for (let cellIndex = fromCellIndex; cellIndex < endCellIndex; cellIndex++) {
      envelope.addCell(overview, getCellOffset(cellIndex));
    }
    const blocks = { fromIndex: toRecordIndex(fromCellIndex), toIndex: toRecordIndex(toCellIndex) };
    return { blocks, envelope };
  });
}

function toHistoryBucket({ blocks, envelope }: Bucket): HistoryBucket {
  const { fromS, toS } = toTimeRange(blocks);
  const meanDb = envelope.getMeanDb();
  return {
    fromS,
    toS,
    meanDb,
    minDb: decodeLevel(envelope.minLevel) ?? meanDb,
    maxDb: decodeLevel(envelope.maxLevel),
  };
}

function findSpans(buckets: readonly Bucket[]): HistorySpan[] {
  return SPAN_FLAGS.flatMap(([kind, flag]) => {
    const spans: HistorySpan[] = [];
    for (const { blocks } of buckets.filter(({ envelope }) => envelope.flags & flag)) {
      const { fromS, toS } = toTimeRange(blocks);
      const previous = spans[spans.length - 1];
      if (previous?.toS === fromS) previous.toS = toS;
      else spans.push({ kind, fromS, toS });
    }
    return spans;
  });
}

/**
 * Returns the selected weighting's level in about bucketCount buckets that cover fromS to toS,
 * none shorter than a block. Spans extend outward to whole buckets. Exclusions are not applied.
 */
export function readHistory(
  source: SampleSource,
  fromS: number,
  toS: number,
  bucketCount: number,
): History {
  const window = toBlockRange({ fromS: Math.max(0, fromS), toS: Math.min(source.spanS, toS) });
  if (window.toIndex <= window.fromIndex || bucketCount < 1) return { buckets: [], spans: [] };

  const windowBlockCount = toBlockRange({ fromS: 0, toS: toS - fromS }).toIndex;
  const blocksPerBucket = Math.max(1, windowBlockCount / bucketCount);
  const resolution = CELL_RESOLUTIONS.find(({ blockCount }) => blockCount <= blocksPerBucket);
  const buckets = (
    resolution
      ? readCellBuckets(source, window, blocksPerBucket, resolution)
      : readRecordBuckets(source, window, blocksPerBucket)
  ).filter(({ blocks }) => blocks.toIndex > blocks.fromIndex);
  return { buckets: buckets.map(toHistoryBucket), spans: findSpans(buckets) };
}
