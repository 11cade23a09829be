import mapValues from 'lodash/mapValues';

import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import { type SampleSource, toEnergy, toLevelDb } from '@/core/levels';
import { evaluateMinutes } from '@/core/levels/evaluate-minutes';
import { addTotals, createTotals, Total } from '@/core/levels/level-totals';
import { getMinuteBlocks } from '@/core/levels/minute-grid';
import type { Steps } from '@/core/levels/steps';
import type { Measurement, Results } from '@/core/records';

import { createLocalMinuteLookup } from './local-minutes';

export const PERIOD_NAMES = ['day', 'evening', 'night'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** Directive 2002/49/EC, Annex I. Hours are on the site's clock. */
const PERIODS = {
  day: { fromHour: 7, toHour: 19, weightHours: 12, penaltyDb: 0 },
  evening: { fromHour: 19, toHour: 23, weightHours: 4, penaltyDb: 5 },
  night: { fromHour: 23, toHour: 7, weightHours: 8, penaltyDb: 10 },
} as const;

export interface PeriodLevel extends Pick<Results, 'laeq' | 'evaluatedS' | 'isLowerBound'> {
  /**
   * evaluatedS as a fraction of the period's true length (7 or 9 h for a night with a clock
   * change), or of the measurement's time in the period where that is longer.
   */
  coverage: number;
}

export interface PeriodLevels extends Record<PeriodName, PeriodLevel> {
  /** Undefined unless all three periods have a level. */
  lden: number | undefined;
}

type PeriodLookup = (minuteIndex: number) => PeriodName;

function getPeriodName(localMinute: number): PeriodName {
  const hour = localMinute / 60;
  const { day, evening } = PERIODS;
  if (hour >= day.fromHour && hour < day.toHour) return 'day';
  return hour >= evening.fromHour && hour < evening.toHour ? 'evening' : 'night';
}

/** Returns the true length of the one day, evening or night that holds minuteIndex. */
function getPeriodLengthS(getPeriod: PeriodLookup, minuteIndex: number): number {
  const name = getPeriod(minuteIndex);
  let startMinute = minuteIndex;
  let endMinute = minuteIndex + 1;
  while (getPeriod(startMinute - 1) === name) startMinute--;
  while (getPeriod(endMinute) === name) endMinute++;
  return (endMinute - startMinute) * 60;
}

function computeLden(levels: Record<PeriodName, PeriodLevel>): number | undefined {
  let weightedEnergy = 0;
  for (const name of PERIOD_NAMES) {
    const { laeq } = levels[name];
    if (laeq === undefined) return undefined;
    weightedEnergy += PERIODS[name].weightHours * toEnergy(laeq + PERIODS[name].penaltyDb);
  }
  return toLevelDb(weightedEnergy / 24);
}

/** Returns each period's level over all the days of the measurement, and Lden. */
export function* evaluatePeriodLevels(
  source: SampleSource,
  summaryFile: ArrayBuffer,
  { excludedRanges, timeZone }: Pick<Measurement, 'excludedRanges' | 'timeZone'>,
): Steps<PeriodLevels> {
  const getLocalMinute = createLocalMinuteLookup(source.grid, timeZone);
  const getPeriod: PeriodLookup = (minuteIndex) => getPeriodName(getLocalMinute(minuteIndex));
  const sums = mapValues(PERIODS, () => ({ totals: createTotals(), spanS: 0, lengthS: Infinity }));

  yield* evaluateMinutes(source, summaryFile, excludedRanges, ({ totals }, minuteIndex) => {
    const name = getPeriod(minuteIndex);
    const sum = sums[name];
    const { fromIndex, toIndex } = getMinuteBlocks(source.grid, minuteIndex, source.recordCount);
    addTotals(sum.totals, totals);
    sum.spanS += (toIndex - fromIndex) * BLOCK_DURATION_S;
    if (minuteIndex === 0 || getPeriod(minuteIndex - 1) !== name) {
      sum.lengthS = Math.min(sum.lengthS, getPeriodLengthS(getPeriod, minuteIndex));
    }
  });

  const levels = mapValues(sums, ({ totals, spanS, lengthS }): PeriodLevel => {
    const evaluatedS = totals[Total.leqCount] * BLOCK_DURATION_S;
    return {
      laeq: toLevelDb(totals[Total.energyA] / totals[Total.leqCount]),
      evaluatedS,
      coverage: evaluatedS / Math.max(lengthS, spanS),
      isLowerBound: totals[Total.overloadedLeqCount] > 0,
    };
  });
  return { ...levels, lden: computeLden(levels) };
}
