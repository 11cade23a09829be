import { scaleLinear } from 'd3-scale';
import range from 'lodash/range';

import { formatTime, getInstantMs, getUtcOffsetMs, type SiteClock } from '@/core/format/times';

import { type AxisLabel, estimateLabelWidth, type PlotArea } from './plot-area';
import { getWindowLengthS, type TimeWindow } from './time-window';

const MINUTE_S = 60;
const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
const TICK_STEPS_S = [
  ...[1, 2, 5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_S),
  ...[1, 2, 3, 6, 12].map((hours) => hours * HOUR_S),
];
// Leaves room for a label at the edge, which is shifted inward by up to half its width.
const TICK_SPACING_RATIO = 1.6;

export interface TimeScale {
  getX(offsetS: number): number;
  /** Positions outside the plot are clamped to the window. */
  getOffsetS(x: number): number;
}

export function createTimeScale(window: TimeWindow, plot: PlotArea): TimeScale {
  const scale = scaleLinear([window.fromS, window.toS], [plot.left, plot.right]);
  return { getX: scale, getOffsetS: scale.copy().clamp(true).invert };
}

function getLabelWidth(stepS: number, fontSize: number): number {
  return estimateLabelWidth(stepS < MINUTE_S ? 'HH:mm:ss'.length : 'HH:mm'.length, fontSize);
}

function chooseStepS(window: TimeWindow, plot: PlotArea): number {
  const secondsPerPoint = getWindowLengthS(window) / plot.width;
  const getMinStepS = (stepS: number) =>
    getLabelWidth(stepS, plot.fontSize) * TICK_SPACING_RATIO * secondsPerPoint;
  return (
    TICK_STEPS_S.find((stepS) => stepS >= getMinStepS(stepS)) ??
    Math.ceil(getMinStepS(DAY_S) / DAY_S) * DAY_S
  );
}

/** Returns labels at round times on the site's clock, kept inside the plot. */
export function getTimeLabels(
  siteClock: SiteClock,
  window: TimeWindow,
  plot: PlotArea,
): AxisLabel[] {
  const { timeZone } = siteClock;
  const stepS = chooseStepS(window, plot);
  const stepMs = stepS * 1000;
  const style = stepS >= DAY_S ? 'dayMonth' : stepS >= MINUTE_S ? 'minute' : 'second';
  const fromMs = getInstantMs(siteClock, window.fromS);
  const toMs = getInstantMs(siteClock, window.toS);
  const utcOffsetMs = getUtcOffsetMs(fromMs, timeZone);
  const firstTickMs = Math.ceil((fromMs + utcOffsetMs) / stepMs) * stepMs - utcOffsetMs;
  const halfWidth = getLabelWidth(stepS, plot.fontSize) / 2;
  const getX = scaleLinear([fromMs, toMs], [plot.left, plot.right]);

  if (firstTickMs > toMs) {
    return [{ x: plot.left, text: formatTime(fromMs, timeZone, style), anchor: 'start' }];
  }
  return range(firstTickMs, toMs + 1, stepMs).map((tickMs) => {
    const x = getX(tickMs);
    const text = formatTime(tickMs, timeZone, style);
    if (x - halfWidth < plot.left) return { x: plot.left, text, anchor: 'start' };
    if (x + halfWidth > plot.right) return { x: plot.right, text, anchor: 'end' };
    return { x, text, anchor: 'middle' };
  });
}
