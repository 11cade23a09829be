import { BAND_CENTERS_HZ, BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import type { BandLevel, FreqWeighting, Results } from '@/core/records';
import { decodeLevel } from '@/core/sample-file';

import { toLevelDb } from './decibels';
import { LevelHistogram } from './level-histogram';
import { addTotals, createTotals, type LevelSummary, Total } from './level-totals';

export type Levels = Pick<
  Results,
  | 'laeq'
  | 'lceq'
  | 'lzeq'
  | 'lae'
  | 'lmax'
  | 'lmin'
  | 'lpeak'
  | 'selected'
  | 'evaluatedS'
  | 'excludedS'
  | 'isLowerBound'
>;
export type Percentiles = Pick<Results, 'l10' | 'l50' | 'l90'>;

const ENERGY_TOTALS: Record<FreqWeighting, number> = {
  A: Total.energyA,
  C: Total.energyC,
  Z: Total.energyZ,
};

/** Turns summaries of records into levels, for Live, the final results and intervals alike. */
export class LevelAccumulator {
  private readonly freqWeighting: FreqWeighting;
  private totals = createTotals();
  private histogram = new LevelHistogram();

  constructor(freqWeighting: FreqWeighting) {
    this.freqWeighting = freqWeighting;
  }

  add({ totals, fastLevels }: LevelSummary): void {
    addTotals(this.totals, totals);
    this.histogram.addLevels(fastLevels);
  }

  getLevels(): Levels {
    const { totals } = this;
    const getLeq = (energyTotal: number) => toLevelDb(totals[energyTotal] / totals[Total.leqCount]);
    const laeq = getLeq(Total.energyA);
    const evaluatedS = totals[Total.leqCount] * BLOCK_DURATION_S;
    return {
      laeq,
      lceq: getLeq(Total.energyC),
      lzeq: getLeq(Total.energyZ),
      lae: laeq === undefined ? undefined : laeq + 10 * Math.log10(evaluatedS),
      lmax: decodeLevel(totals[Total.fastMax]),
      lmin: decodeLevel(totals[Total.fastMin]),
      lpeak: decodeLevel(totals[Total.peak]),
      selected: {
        leq: getLeq(ENERGY_TOTALS[this.freqWeighting]),
        lmax: decodeLevel(totals[Total.selectedMax]),
        lmin: decodeLevel(totals[Total.selectedMin]),
      },
      evaluatedS,
      excludedS: totals[Total.excludedCount] * BLOCK_DURATION_S,
      isLowerBound: totals[Total.overloadedLeqCount] > 0,
    };
  }

  getPercentiles(): Percentiles {
    // A detector that rises after a break enters Ln before it enters the minimum.
    const fastMin = this.totals[Total.fastMin];
    const lowestLevel = Number.isFinite(fastMin) ? fastMin : -Infinity;
    const [l10, l50, l90] = this.histogram
      .findExceededLevels([10, 50, 90])
      .map((storedLevel) => decodeLevel(Math.max(storedLevel, lowestLevel)));
    return { l10, l50, l90 };
  }

  getBands(): BandLevel[] {
    const { totals } = this;
    return BAND_CENTERS_HZ.map((centerHz, bandIndex) => ({
      centerHz,
      leq: toLevelDb(totals[Total.firstBandEnergy + bandIndex] / totals[Total.bandCount]),
    }));
  }

  clear(): void {
    this.totals = createTotals();
    this.histogram.clear();
  }

  clone(): LevelAccumulator {
    const copy = new LevelAccumulator(this.freqWeighting);
    copy.totals = this.totals.slice();
    copy.histogram = this.histogram.clone();
    return copy;
  }
}
