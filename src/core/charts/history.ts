import type { TimeWindow } from './time-window';

/** The levels of one horizontal step of a chart; undefined where nothing was measured. */
export interface HistoryBucket extends TimeWindow {
  minDb?: number;
  maxDb?: number;
  meanDb?: number;
}

export interface HistorySpan extends TimeWindow {
  kind: 'pause' | 'gap' | 'overload';
}

export interface History {
  buckets: HistoryBucket[];
  spans: HistorySpan[];
}

/** Returns detail, continued on both sides by overview, which covers the whole measurement. */
export function mergeHistory(overview: History, detail: History | undefined): History {
  if (!detail || detail.buckets.length === 0) return overview;
  const { fromS } = detail.buckets[0];
  const { toS } = detail.buckets[detail.buckets.length - 1];
  const isBefore = (item: { toS: number }) => item.toS <= fromS;
  const isAfter = (item: { fromS: number }) => item.fromS >= toS;
  const { buckets, spans } = overview;
  return {
    buckets: [...buckets.filter(isBefore), ...detail.buckets, ...buckets.filter(isAfter)],
    spans: [...spans.filter(isBefore), ...detail.spans, ...spans.filter(isAfter)],
  };
}

/** Returns the bucket that covers offsetS; the last bucket includes its end. */
export function findHistoryBucket({ buckets }: History, offsetS: number) {
  return buckets.findLast(({ fromS, toS }) => fromS <= offsetS && offsetS <= toS);
}
