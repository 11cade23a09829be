import type { LevelTick } from '@/core/charts/level-axis';
import type { AxisLabel, ChartSize, PlotArea } from '@/core/charts/plot-area';

import { type Content, html, type Html } from './html';
import { colors } from './paper-colors';

export const CHART_WIDTH = 665;
export const CHART_FONT_SIZE = 10;

interface ChartFrame {
  size: ChartSize;
  label: string;
  plot: PlotArea;
  ticks: LevelTick[];
  axisLabels: AxisLabel[];
}

/** Draws content over the level grid, inside both axes. The chart scales to the page's width. */
export function renderChart(
  { size, label, plot, ticks, axisLabels }: ChartFrame,
  content: Content,
) {
  const gridPath = ticks.map(({ y }) => `M${plot.left} ${y}H${plot.right}`).join('');
  const levelLabels = ticks.map(
    ({ y, text }) =>
      html`<text x="${plot.left - 6}" y="${y + 3.5}" text-anchor="end">${text}</text>`,
  );
  const bottomLabels = axisLabels.map(
    ({ x, text, anchor }) =>
      html`<text x="${x}" y="${plot.bottom + 14}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`<svg
    class="chart"
    role="img"
    aria-label="${label}"
    viewBox="0 0 ${size.width} ${size.height}"
  >
    <path d="${gridPath}" stroke="${colors.border}" />
    <g fill="${colors.textMuted}">${levelLabels}${bottomLabels}</g>
    ${content}
  </svg>`;
}

export function renderLineKey(attributes: Html, label: Content): Html {
  return html`<span
    ><svg width="18" height="9"><path d="M0 4.5H18" ${attributes} /></svg>${label}</span
  >`;
}

export function renderAreaKey(color: string, label: Content): Html {
  return html`<span
    ><svg width="9" height="9"><rect width="9" height="9" rx="2" fill="${color}" /></svg
    >${label}</span
  >`;
}

export function renderLegend(keys: Content): Html {
  return html`<p class="legend">${keys}</p>`;
}
