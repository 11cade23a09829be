import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { findTones } from '@/core/assessment';
import { type BandBar, computeBandGeometry } from '@/core/charts/band-geometry';
import { formatBandCenter, formatLevel } from '@/core/format/numbers';
import type { BandLevel, Results } from '@/core/records';
import { t } from '@/i18n';

import { renderRemark, renderSection, renderTable } from '../markup/blocks';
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
import { renderWithSymbols } from '../markup/symbols';
import type { ReportEntry } from '../report-data';

const SIZE = { width: CHART_WIDTH, height: 140, fontSize: CHART_FONT_SIZE };
const BANDS_PER_TABLE = 16;
const RESIDUAL_STROKE = html`stroke="${colors.text}" stroke-width="1.4"`;

function renderBar({ x, y, width, height, isTone }: BandBar): Html {
  const fill = isTone ? colors.warningSolid : colors.chartTrace;
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    rx="1.5"
    fill="${fill}"
  />`;
}

function renderBandTables({ bands, isLowerBound }: Results, tonesHz: number[]): Html {
  const renderLevel = ({ centerHz, leq }: BandLevel) =>
    html`<span class="${tonesHz.includes(centerHz) && 'flag'}"
      >${formatLevel(leq, isLowerBound)}</span
    >`;
  const tables = chunk(bands, BANDS_PER_TABLE).map((rowBands) => {
    // Empty cells keep the shorter last table aligned with the first.
    const slots = times<BandLevel | undefined>(BANDS_PER_TABLE, (index) => rowBands[index]);
    const columns = [
      { heading: t('report.bands.frequency'), widthPercent: 3.5 },
      ...slots.map((band) => ({
        heading: band && formatBandCenter(band.centerHz),
        isNumeric: true,
      })),
    ];
    const cells = [t('report.bands.level'), ...slots.map((band) => band && renderLevel(band))];
    return renderTable(columns, [cells]);
  });
  return html`<div class="band-table">${tables}</div>`;
}

function describeTones(tonesHz: number[]): string {
  if (tonesHz.length === 0) return t('report.bands.noTones');
  const frequencies = tonesHz.map((centerHz) => `${centerHz} Hz`).join(', ');
  return t('report.bands.tones', { count: tonesHz.length, frequencies });
}

export function renderBands({ measurement, hasBands, sourceAssessment }: ReportEntry): Content {
  const { results, name } = measurement;
  if (!hasBands || !results?.bands.some(({ leq }) => leq !== undefined)) return undefined;
  const tonesHz = findTones(results.bands);
  const comparisonBands =
    sourceAssessment?.status === 'assessed' ? sourceAssessment.residual.results?.bands : undefined;
  const { plot, levelAxis, frequencyLabels, bars, comparisonPath } = computeBandGeometry({
    ...SIZE,
    bands: results.bands,
    tonesHz,
    comparisonBands,
  });
  const label = t('report.bands.label', { name });
  const frame = { size: SIZE, label, plot, ticks: levelAxis.ticks, axisLabels: frequencyLabels };
  const keys = [
    renderAreaKey(colors.chartTrace, t('report.bands.total')),
    tonesHz.length > 0 && renderAreaKey(colors.warningSolid, t('report.bands.tone')),
    comparisonBands && renderLineKey(RESIDUAL_STROKE, t('report.bands.residual')),
  ];
  return renderSection(renderWithSymbols(t('report.bands.title')), [
    renderChart(frame, [
      bars.map(renderBar),
      html`<path d="${comparisonPath}" fill="none" ${RESIDUAL_STROKE} />`,
    ]),
    (tonesHz.length > 0 || comparisonBands) && renderLegend(keys),
    renderBandTables(results, tonesHz),
    renderRemark(describeTones(tonesHz)),
  ]);
}
