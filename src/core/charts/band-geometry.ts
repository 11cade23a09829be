import { scaleBand } from 'd3-scale';
import { curveStep, line } from 'd3-shape';

import { formatBandCenter } from '@/core/format/numbers';
import type { BandLevel } from '@/core/records';

import { createLevelAxis, getLevelDomain, type LevelAxis, type LevelDomain } from './level-axis';
import {
  type AxisLabel,
  type ChartSize,
  estimateLabelWidth,
  getPlotArea,
  type PlotArea,
} from './plot-area';

const OCTAVE_CENTERS_HZ = [31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000];
const BANDS_PER_OCTAVE = 3;
const BAR_GAP_RATIO = 0.18;
// One very quiet band must not flatten the others.
const MAX_DOMAIN_DB = 80;
const MIN_BAR_HEIGHT = 1;

export interface BandChartInput extends ChartSize {
  bands: readonly BandLevel[];
  /** Nominal frequencies of the bands to highlight. */
  tonesHz?: readonly number[];
  /** A second spectrum with the same bands, drawn as a stepped line. */
  comparisonBands?: readonly BandLevel[];
  /** Fixes the axis; by default it fits the levels. */
  levelDomain?: LevelDomain;
}

export interface BandBar {
  centerHz: number;
  isTone: boolean;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BandChartGeometry {
  plot: PlotArea;
  levelAxis: LevelAxis;
  /** Ends with the unit, "Hz". */
  frequencyLabels: AxisLabel[];
  /** A band without data has no bar. */
  bars: BandBar[];
  /** SVG path data; empty without comparisonBands. */
  comparisonPath: string;
}

export function getBandDomain(bands: readonly BandLevel[]): LevelDomain {
  const { minDb, maxDb } = getLevelDomain(bands.map(({ leq }) => leq));
  return { minDb: Math.max(minDb, maxDb - MAX_DOMAIN_DB), maxDb };
}

export function computeBandGeometry(input: BandChartInput): BandChartGeometry {
  const { bands, tonesHz = [], comparisonBands = [], fontSize } = input;
  const plot = getPlotArea(input);
  const domain = input.levelDomain ?? getBandDomain([...bands, ...comparisonBands]);
  const levelAxis = createLevelAxis(domain, plot, fontSize);
  const centersHz = bands.map(({ centerHz }) => centerHz);
  const scale = scaleBand(centersHz, [plot.left, plot.right]).padding(BAR_GAP_RATIO);
  const width = scale.bandwidth();
  const getLeftX = (centerHz: number) => scale(centerHz) ?? plot.left;
  const getCenterX = (centerHz: number) => getLeftX(centerHz) + width / 2;

  const bars = bands.flatMap(({ centerHz, leq }) => {
    if (leq === undefined) return [];
    const height = Math.max(MIN_BAR_HEIGHT, plot.bottom - levelAxis.getY(leq));
    const isTone = tonesHz.includes(centerHz);
    return [{ centerHz, isTone, x: getLeftX(centerHz), y: plot.bottom - height, width, height }];
  });

  const fitsEveryOctave = scale.step() * BANDS_PER_OCTAVE > estimateLabelWidth(5, fontSize);
  const frequencyLabels = OCTAVE_CENTERS_HZ.filter(
    (centerHz, index) => centersHz.includes(centerHz) && (fitsEveryOctave || index % 2 === 0),
  ).map<AxisLabel>((centerHz) => ({
    x: getCenterX(centerHz),
    text: formatBandCenter(centerHz),
    anchor: 'middle',
  }));
  frequencyLabels.push({ x: plot.right, text: 'Hz', anchor: 'end' });

  const createComparisonPath = line<BandLevel>()
    .defined(({ leq }) => leq !== undefined)
    .x(({ centerHz }) => getCenterX(centerHz))
    .y(({ leq }) => levelAxis.getY(leq ?? domain.minDb))
    .curve(curveStep)
    .digits(1);

  return {
    plot,
    levelAxis,
    frequencyLabels,
    bars,
    comparisonPath: createComparisonPath(comparisonBands) ?? '',
  };
}
