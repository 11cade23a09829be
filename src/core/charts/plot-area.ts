/** Chart coordinates are in points, with the origin at the top left. */
export interface ChartSize {
  width: number;
  height: number;
  /** Size of the axis labels, which sets the margins. Defaults to AXIS_FONT_SIZE. */
  fontSize?: number;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
  width: number;
  height: number;
  /** Size of the axis labels around the area. */
  fontSize: number;
}

/** A label on the horizontal axis; anchor is an SVG text-anchor. */
export interface AxisLabel {
  x: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

export const AXIS_FONT_SIZE = 11;

// The advance of a tabular digit, as a fraction of the font size.
const DIGIT_WIDTH_EM = 0.6;

/** Returns the area inside the axis labels, below a header row of headerHeight. */
export function getPlotArea(size: ChartSize, headerHeight = 0): PlotArea {
  const { fontSize = AXIS_FONT_SIZE } = size;
  const left = Math.round(fontSize * 2.4);
  const top = Math.max(headerHeight, Math.round(fontSize * 0.7));
  const right = Math.max(left + 1, size.width - 1);
  const bottom = Math.max(top + 1, size.height - Math.round(fontSize * 1.8));
  return { left, right, top, bottom, width: right - left, height: bottom - top, fontSize };
}

export function estimateLabelWidth(characterCount: number, fontSize = AXIS_FONT_SIZE): number {
  return characterCount * fontSize * DIGIT_WIDTH_EM;
}
