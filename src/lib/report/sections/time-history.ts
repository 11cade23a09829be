import uniq from 'lodash/uniq';

import type { PlotArea } from '@/core/charts/plot-area';
import {
  computeTimeHistoryGeometry,
  getHatchPath,
  MARKER_ICON_SIZE,
  type MarkerGeometry,
  type SpanGeometry,
  type TimeHistoryGeometry,
} from '@/core/charts/time-history-geometry';
import { getTraceSubscript } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import { t } from '@/i18n';

import { renderNotice, renderSection } from '../markup/blocks';
import {
  CHART_FONT_SIZE,
  CHART_WIDTH,
  renderAreaKey,
  renderChart,
  renderLegend,
  renderLineKey,
} from '../markup/chart';
import { type Content, html, type Html } from '../markup/html';
import { colors } from '../markup/paper-colors';
import { renderSymbol, renderWithSymbols } from '../markup/symbols';
import type { ReportData, ReportEntry } from '../report-data';

const HEIGHT = 180;
// Lets two measurements share a page of a report without a cover.
const COMPACT_HEIGHT = 130;
const OVERLOAD_BAR_HEIGHT = 4;
const ENVELOPE_COLOR = '#B5DEE8';

const SPAN_COLORS: Record<SpanGeometry['kind'], string> = {
  excluded: colors.warningSolid,
  pause: colors.border,
  gap: colors.neutralSolid,
  overload: colors.dangerSolid,
};

const TRACE_STROKE = html`stroke="${colors.chartTrace}" stroke-width="1.2"`;
const LEQ_STROKE = html`stroke="${colors.text}" stroke-width="0.9" stroke-dasharray="4 3"`;
const LIMIT_STROKE = html`stroke="${colors.dangerSolid}" stroke-width="1.2" stroke-dasharray="9 3"`;

function renderSpan(span: SpanGeometry, plot: PlotArea): Html {
  const { kind, x, width } = span;
  if (kind === 'excluded') {
    return html`<rect
        x="${x}"
        y="${plot.top}"
        width="${width}"
        height="${plot.height}"
        fill="${colors.warningTint}"
      />
      <path d="${getHatchPath(span, plot)}" stroke="${SPAN_COLORS.excluded}" stroke-width="0.7" />`;
  }
  const height = kind === 'overload' ? OVERLOAD_BAR_HEIGHT : plot.height;
  return html`<rect
    x="${x}"
    y="${plot.top}"
    width="${width}"
    height="${height}"
    fill="${SPAN_COLORS[kind]}"
  />`;
}

function renderMarker({ x, iconX }: MarkerGeometry, number: number | undefined, plot: PlotArea) {
  const radius = MARKER_ICON_SIZE / 2;
  // A marker without room for its number is only a tick, so that hundreds do not hide the trace.
  const lineEndY = iconX === undefined ? plot.top : plot.bottom;
  const line = html`<path
    d="M${x} ${MARKER_ICON_SIZE + 1}V${lineEndY}"
    stroke="${colors.neutralSolid}"
    stroke-width="0.6"
  />`;
  if (iconX === undefined) return line;
  return html`${line}
    <circle cx="${iconX + radius}" cy="${radius + 1}" r="${radius}" fill="${colors.neutral}" />
    <text
      x="${iconX + radius}"
      y="${radius + 4}"
      text-anchor="middle"
      font-size="${String(number).length > 2 ? 6.5 : 8.5}"
      font-weight="700"
      fill="${colors.card}"
      >${number}</text
    >`;
}

function renderPlot(geometry: TimeHistoryGeometry, { mediaItems }: ReportEntry): Content {
  const { plot, envelopePath, tracePath, leqY, limitY } = geometry;
  const numbersById = new Map(mediaItems.map(({ id, number }) => [id, number]));
  const renderLevelLine = (y: number | undefined, stroke: Html) =>
    y !== undefined && html`<path d="M${plot.left} ${y}H${plot.right}" ${stroke} />`;
  return [
    geometry.spans.map((span) => renderSpan(span, plot)),
    geometry.markers.map((marker) => renderMarker(marker, numbersById.get(marker.id), plot)),
    html`<g stroke-linejoin="round" stroke-linecap="round">
      <path d="${envelopePath}" fill="${ENVELOPE_COLOR}" stroke="${ENVELOPE_COLOR}" />
      <path d="${tracePath}" fill="none" ${TRACE_STROKE} />
    </g>`,
    renderLevelLine(leqY, LEQ_STROKE),
    renderLevelLine(limitY, LIMIT_STROKE),
  ];
}

function renderKeys(geometry: TimeHistoryGeometry, { measurement }: ReportEntry): Content {
  const { limitDb } = measurement;
  const spanKinds = uniq(geometry.spans.map(({ kind }) => kind));
  return [
    renderLineKey(TRACE_STROKE, [
      renderSymbol(getTraceSubscript(measurement)),
      ` ${t('report.chart.mean')}`,
    ]),
    renderAreaKey(ENVELOPE_COLOR, t('report.chart.envelope')),
    renderLineKey(LEQ_STROKE, renderSymbol(`${measurement.freqWeighting}eq`)),
    limitDb !== undefined &&
      renderLineKey(
        LIMIT_STROKE,
        renderWithSymbols(t('report.chart.limit', { limit: formatLevel(limitDb) })),
      ),
    spanKinds.map((kind) => renderAreaKey(SPAN_COLORS[kind], t(`report.chart.spans.${kind}`))),
    geometry.markers.length > 0 && html`<span>${t('report.chart.markers')}</span>`,
  ];
}

export function renderTimeHistory(entry: ReportEntry, { sectionKeys }: ReportData): Html {
  const { measurement, history, mediaItems } = entry;
  const title = t('report.chart.title');
  if (!history) {
    return renderSection(title, renderNotice('warning', t('report.chart.samplesUnreadable')));
  }
  if (history.buckets.length === 0) {
    return renderSection(title, renderNotice('neutral', t('report.chart.noSamples')));
  }
  const height = sectionKeys.includes('cover') ? HEIGHT : COMPACT_HEIGHT;
  const size = { width: CHART_WIDTH, height, fontSize: CHART_FONT_SIZE };
  const geometry = computeTimeHistoryGeometry({
    ...size,
    siteClock: measurement,
    window: { fromS: 0, toS: measurement.spanS },
    history,
    excludedRanges: measurement.excludedRanges,
    markers: mediaItems,
    leqDb: measurement.results?.selected.leq,
    limitDb: measurement.limitDb,
  });
  const frame = {
    size,
    label: t('report.chart.label', { name: measurement.name }),
    plot: geometry.plot,
    ticks: geometry.levelAxis.ticks,
    axisLabels: geometry.timeLabels,
  };
  return renderSection(title, [
    renderChart(frame, renderPlot(geometry, entry)),
    renderLegend(renderKeys(geometry, entry)),
  ]);
}
