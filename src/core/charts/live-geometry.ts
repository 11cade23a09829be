import { area } from 'd3-shape';

import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import { formatDecimal } from '@/core/format/numbers';
import type { ExcludedRange } from '@/core/records';

import { createLevelAxis, getLevelDomain } from './level-axis';
import { type AxisLabel, type ChartSize, getPlotArea } from './plot-area';
import { type ChartMarker, MARKER_ROW_HEIGHT, type SpanGeometry } from './time-history-geometry';
import { isInWindow, overlapsWindow, type TimeWindow } from './time-window';

export const LIVE_WINDOW_S = 60;

// The strip is drawn wider than the plot and moves in whole steps, so its content stays in place.
const STRIP_STEP_S = 10;
const STRIP_LENGTH_S = LIVE_WINDOW_S + 2 * STRIP_STEP_S;
const LABEL_STEP_S = 20;

export interface LiveBlock {
  toS: number;
  /** The selected weighting's level; undefined in a gap. */
  levelDb: number | undefined;
  isPaused: boolean;
  isOverloaded: boolean;
}

export interface LiveGraphInput extends ChartSize {
  nowS: number;
  /** Oldest first. */
  blocks: readonly LiveBlock[];
  excludedRanges: readonly ExcludedRange[];
  markers: readonly ChartMarker[];
  leqDb?: number;
  limitDb?: number;
  /** The axis label at the right edge. */
  nowLabel: string;
}

type Span = TimeWindow & Pick<SpanGeometry, 'kind'>;

function getSpanKind({ levelDb, isPaused, isOverloaded }: LiveBlock): Span['kind'] | undefined {
  if (levelDb === undefined) return 'gap';
  if (isPaused) return 'pause';
  return isOverloaded ? 'overload' : undefined;
}

function findSpans(blocks: readonly LiveBlock[]): Span[] {
  const spans: Span[] = [];
  for (const block of blocks) {
    const kind = getSpanKind(block);
    if (!kind) continue;
    const fromS = block.toS - BLOCK_DURATION_S;
    const previous = spans[spans.length - 1];
    if (previous?.kind === kind && previous.toS === fromS) previous.toS = block.toS;
    else spans.push({ kind, fromS, toS: block.toS });
  }
  return spans;
}

/** The 60 s graph: fixed axes and a strip that scrolls behind them. Strip x starts at its fromS. */
export function computeLiveGeometry(input: LiveGraphInput) {
  const { nowS, blocks, excludedRanges, markers, leqDb, limitDb } = input;
  const plot = getPlotArea(input, MARKER_ROW_HEIGHT);
  const domain = getLevelDomain([...blocks.map(({ levelDb }) => levelDb), leqDb, limitDb]);
  const levelAxis = createLevelAxis(domain, plot);
  const pointsPerSecond = plot.width / LIVE_WINDOW_S;

  const toS = Math.ceil(nowS / STRIP_STEP_S) * STRIP_STEP_S;
  const window = { fromS: toS - STRIP_LENGTH_S, toS };
  const getX = (offsetS: number) => Math.max(0, offsetS - window.fromS) * pointsPerSecond;

  const createAreaPath = area<LiveBlock>()
    .defined(({ levelDb }) => levelDb !== undefined)
    .x((block) => getX(block.toS))
    .y0(plot.bottom)
    .y1(({ levelDb }) => levelAxis.getY(levelDb ?? domain.minDb))
    .digits(1);

  const excludedSpans = excludedRanges.map<Span>((range) => ({ ...range, kind: 'excluded' }));
  const getTickX = (ageS: number) => plot.right - ageS * pointsPerSecond;
  const timeLabels: AxisLabel[] = [
    { x: plot.left, text: `${formatDecimal(-LIVE_WINDOW_S, 0)} s`, anchor: 'start' },
    ...[2 * LABEL_STEP_S, LABEL_STEP_S].map<AxisLabel>((ageS) => ({
      x: getTickX(ageS),
      text: formatDecimal(-ageS, 0),
      anchor: 'middle',
    })),
    { x: plot.right, text: input.nowLabel, anchor: 'end' },
  ];

  return {
    plot,
    levelTicks: levelAxis.ticks,
    timeLabels,
    leqY: leqDb === undefined ? undefined : levelAxis.getY(leqDb),
    limitY: limitDb === undefined ? undefined : levelAxis.getY(limitDb),
    pointsPerSecond,
    strip: {
      fromS: window.fromS,
      width: STRIP_LENGTH_S * pointsPerSecond,
      areaPath: createAreaPath(blocks) ?? '',
      tracePath: createAreaPath.lineY1().digits(1)(blocks) ?? '',
      spans: [...excludedSpans, ...findSpans(blocks)]
        .filter((span) => overlapsWindow(window, span))
        .map<SpanGeometry>(({ kind, fromS, toS: spanToS }) => ({
          kind,
          x: getX(fromS),
          width: getX(spanToS) - getX(fromS),
        })),
      markers: markers
        .filter(({ tOffsetS }) => isInWindow(window, tOffsetS))
        .map(({ id, type, tOffsetS }) => ({ id, type, x: getX(tOffsetS) })),
    },
  };
}

export type LiveGeometry = ReturnType<typeof computeLiveGeometry>;
