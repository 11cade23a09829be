import clamp from 'lodash/clamp';

/** The part of a measurement that a chart shows, as offsets from its start. */
export interface TimeWindow {
  fromS: number;
  toS: number;
}

export const MIN_WINDOW_S = 5;

export function getWindowLengthS({ fromS, toS }: TimeWindow): number {
  return toS - fromS;
}

function fitWindow(fromS: number, lengthS: number, spanS: number): TimeWindow {
  if (fromS + lengthS >= spanS) return { fromS: spanS - lengthS, toS: spanS };
  const fittedFromS = Math.max(fromS, 0);
  return { fromS: fittedFromS, toS: fittedFromS + lengthS };
}

/** Magnifies by factor and puts focusS at focusFraction of the width, where spanS allows. */
export function zoomWindow(
  window: TimeWindow,
  factor: number,
  focusS: number,
  spanS: number,
  focusFraction = (focusS - window.fromS) / getWindowLengthS(window),
): TimeWindow {
  const lengthS = clamp(getWindowLengthS(window) / factor, Math.min(MIN_WINDOW_S, spanS), spanS);
  return fitWindow(focusS - focusFraction * lengthS, lengthS, spanS);
}

export function panWindow(window: TimeWindow, deltaS: number, spanS: number): TimeWindow {
  return fitWindow(window.fromS + deltaS, getWindowLengthS(window), spanS);
}

export function centerWindow(window: TimeWindow, offsetS: number, spanS: number): TimeWindow {
  const lengthS = getWindowLengthS(window);
  return fitWindow(offsetS - lengthS / 2, lengthS, spanS);
}

export function isInWindow({ fromS, toS }: TimeWindow, offsetS: number): boolean {
  return offsetS >= fromS && offsetS <= toS;
}

export function overlapsWindow(window: TimeWindow, { fromS, toS }: TimeWindow): boolean {
  return toS > window.fromS && fromS < window.toS;
}
