import { area, line } from 'd3-shape';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import round from 'lodash/round';

import type { SiteClock } from '@/core/format/times';
import type { ExcludedRange, MediaItem } from '@/core/records';

import type { History, HistoryBucket, HistorySpan } from './history';
import { createLevelAxis, getLevelDomain, type LevelAxis, type LevelDomain } from './level-axis';
import { type AxisLabel, type ChartSize, getPlotArea, type PlotArea } from './plot-area';
import { createTimeScale, getTimeLabels, type TimeScale } from './time-axis';
import { isInWindow, overlapsWindow, type TimeWindow } from './time-window';

export const MARKER_ICON_SIZE = 14;

export const MARKER_ROW_HEIGHT = MARKER_ICON_SIZE + 8;
// Keeps a 125 ms span visible in a 24 h chart.
const MIN_SPAN_WIDTH = 2;
const HATCH_SPACING = 7;

export type ChartMarker = Pick<MediaItem, 'id' | 'type' | 'tOffsetS'>;

export interface TimeHistoryInput extends ChartSize {
  siteClock: SiteClock;
  window: TimeWindow;
  history: History;
  excludedRanges?: readonly ExcludedRange[];
  /** In timeline order. */
  markers?: readonly ChartMarker[];
  leqDb?: number;
  limitDb?: number;
  /** Fixes the axis; by default it fits history, leqDb and limitDb. */
  levelDomain?: LevelDomain;
}

export interface SpanGeometry {
  kind: HistorySpan['kind'] | 'excluded';
  x: number;
  width: number;
}

export interface MarkerGeometry extends ChartMarker {
  x: number;
  /** Left edge of the icon, above the plot; undefined where it would cover the previous icon. */
  iconX: number | undefined;
}

export interface TimeHistoryGeometry {
  plot: PlotArea;
  levelAxis: LevelAxis;
  timeScale: TimeScale;
  timeLabels: AxisLabel[];
  /** SVG path data of the minimum-maximum envelope. Stroke it too, so that single peaks show. */
  envelopePath: string;
  /** SVG path data of the mean level. */
  tracePath: string;
  spans: SpanGeometry[];
  markers: MarkerGeometry[];
  leqY: number | undefined;
  limitY: number | undefined;
}

export function getHistoryDomain(
  { buckets }: History,
  referenceLevelsDb: readonly (number | undefined)[],
): LevelDomain {
  const levelsDb = buckets.flatMap(({ minDb, maxDb }) => [minDb, maxDb]);
  return getLevelDomain([...levelsDb, ...referenceLevelsDb]);
}

/** Returns SVG path data of diagonal lines that fill a span; a pattern would print as a bitmap. */
export function getHatchPath(
  { x, width }: Pick<SpanGeometry, 'x' | 'width'>,
  { top, bottom }: Pick<PlotArea, 'top' | 'bottom'>,
): string {
  // Each line holds the points whose x + y equals its intercept.
  const firstIntercept = Math.ceil((x + top) / HATCH_SPACING) * HATCH_SPACING;
  const lines = range(firstIntercept, x + width + bottom, HATCH_SPACING).map((intercept) => {
    const formatPoint = (pointX: number) => `${round(pointX, 1)},${round(intercept - pointX, 1)}`;
    const startX = Math.max(x, intercept - bottom);
    const endX = Math.min(x + width, intercept - top);
    return `M${formatPoint(startX)}L${formatPoint(endX)}`;
  });
  return lines.join('');
}

function layOutMarkers(
  markers: readonly ChartMarker[],
  { getX }: TimeScale,
  plot: PlotArea,
): MarkerGeometry[] {
  let nextFreeX = -Infinity;
  return markers.map(({ id, type, tOffsetS }) => {
    const x = getX(tOffsetS);
    const iconX = Math.min(x - MARKER_ICON_SIZE / 2, plot.right - MARKER_ICON_SIZE);
    const hasRoom = iconX >= nextFreeX;
    if (hasRoom) nextFreeX = iconX + MARKER_ICON_SIZE;
    return { id, type, tOffsetS, x, iconX: hasRoom ? iconX : undefined };
  });
}

export function computeTimeHistoryGeometry(input: TimeHistoryInput): TimeHistoryGeometry {
  const { window, history, excludedRanges = [], markers = [], leqDb, limitDb, fontSize } = input;
  const plot = getPlotArea(input, markers.length > 0 ? MARKER_ROW_HEIGHT : 0);
  const domain = input.levelDomain ?? getHistoryDomain(history, [leqDb, limitDb]);
  const levelAxis = createLevelAxis(domain, plot, fontSize);
  const timeScale = createTimeScale(window, plot);

  const getPlotX = (offsetS: number) => clamp(timeScale.getX(offsetS), plot.left, plot.right);
  const getBucketX = ({ fromS, toS }: HistoryBucket) => getPlotX((fromS + toS) / 2);
  const getY = (levelDb: number | undefined) => levelAxis.getY(levelDb ?? domain.minDb);
  const hasData = ({ meanDb }: HistoryBucket) => meanDb !== undefined;
  const buckets = history.buckets.filter((bucket) => overlapsWindow(window, bucket));

  const createEnvelopePath = area<HistoryBucket>()
    .defined(hasData)
    .x(getBucketX)
    .y0(({ minDb }) => getY(minDb))
    .y1(({ maxDb }) => getY(maxDb))
    .digits(1);
  const createTracePath = line<HistoryBucket>()
    .defined(hasData)
    .x(getBucketX)
    .y(({ meanDb }) => getY(meanDb))
    .digits(1);

  const excludedSpans = excludedRanges.map((span) => ({ ...span, kind: 'excluded' as const }));
  const spans = [...excludedSpans, ...history.spans]
    .filter((span) => overlapsWindow(window, span))
    .map(({ kind, fromS, toS }) => {
      const width = Math.max(MIN_SPAN_WIDTH, getPlotX(toS) - getPlotX(fromS));
      return { kind, x: Math.min(getPlotX(fromS), plot.right - width), width };
    });

  const visibleMarkers = markers.filter(({ tOffsetS }) => isInWindow(window, tOffsetS));

  return {
    plot,
    levelAxis,
    timeScale,
    timeLabels: getTimeLabels(input.siteClock, window, plot),
    envelopePath: createEnvelopePath(buckets) ?? '',
    tracePath: createTracePath(buckets) ?? '',
    spans,
    markers: layOutMarkers(visibleMarkers, timeScale, plot),
    leqY: leqDb === undefined ? undefined : levelAxis.getY(leqDb),
    limitY: limitDb === undefined ? undefined : levelAxis.getY(limitDb),
  };
}
