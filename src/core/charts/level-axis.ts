import { scaleLinear } from 'd3-scale';
import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';

import { formatDecimal } from '@/core/format/numbers';

import { AXIS_FONT_SIZE, type PlotArea } from './plot-area';

const STEP_DB = 10;
const MIN_DOMAIN_DB = 30;
const EMPTY_DOMAIN: LevelDomain = { minDb: 30, maxDb: 80 };
const MIN_TICK_SPACING_EM = 1.8;

export interface LevelDomain {
  minDb: number;
  maxDb: number;
}

export interface LevelTick {
  y: number;
  text: string;
}

export interface LevelAxis {
  /** Levels outside the domain are clamped to the plot. */
  getY(levelDb: number): number;
  ticks: LevelTick[];
}

/** Returns a domain in whole 10 dB steps that holds every level, with room on both sides. */
export function getLevelDomain(levelsDb: readonly (number | undefined)[]): LevelDomain {
  const lowestDb = min(levelsDb);
  const highestDb = max(levelsDb);
  if (lowestDb === undefined || highestDb === undefined) return EMPTY_DOMAIN;
  const minDb = Math.floor((lowestDb - 1) / STEP_DB) * STEP_DB;
  const maxDb = Math.ceil((highestDb + 1) / STEP_DB) * STEP_DB;
  return { minDb, maxDb: Math.max(maxDb, minDb + MIN_DOMAIN_DB) };
}

/** Ticks are 10 dB apart, or a multiple of 10 dB where their labels would touch. */
export function createLevelAxis(
  { minDb, maxDb }: LevelDomain,
  plot: Pick<PlotArea, 'top' | 'bottom'>,
  fontSize = AXIS_FONT_SIZE,
): LevelAxis {
  const getY = scaleLinear([minDb, maxDb], [plot.bottom, plot.top]).clamp(true);
  const stepHeight = ((plot.bottom - plot.top) * STEP_DB) / (maxDb - minDb);
  const stepDb = STEP_DB * Math.ceil((fontSize * MIN_TICK_SPACING_EM) / stepHeight);
  const ticks = range(minDb, maxDb + 1, stepDb).map((levelDb) => ({
    y: getY(levelDb),
    text: formatDecimal(levelDb, 0),
  }));
  return { getY, ticks };
}
