import { NO_LEVEL } from '@/core/sample-file';

const BIN_COUNT = 2 ** 16;

/** Counts stored levels with one bin for each value, so that percentiles are exact. */
export class LevelHistogram {
  private readonly counts = new Uint32Array(BIN_COUNT);
  private levelCount = 0;
  private lowestBin = BIN_COUNT;
  private highestBin = -1;

  addLevels(storedLevels: Int16Array): void {
    // Runs for every block of a measurement; Hermes reads locals much faster than properties.
    const { counts } = this;
    const addedCount = storedLevels.length;
    const binOffset = -NO_LEVEL;
    let { lowestBin, highestBin } = this;
    for (let index = 0; index < addedCount; index++) {
      const bin = storedLevels[index] + binOffset;
      counts[bin]++;
      if (bin < lowestBin) lowestBin = bin;
      if (bin > highestBin) highestBin = bin;
    }
    this.lowestBin = lowestBin;
    this.highestBin = highestBin;
    this.levelCount += addedCount;
  }

  /**
   * Returns, for each of the ascending percents, the highest stored level that at least that
   * share of the levels reaches; NO_LEVEL when the histogram is empty.
   */
  findExceededLevels(percents: readonly number[]): number[] {
    const { counts, levelCount } = this;
    if (levelCount === 0) return percents.map(() => NO_LEVEL);
    const storedLevels: number[] = [];
    let bin = this.highestBin + 1;
    let cumulativeCount = 0;
    for (const percent of percents) {
      const rank = (percent * levelCount) / 100;
      while (cumulativeCount < rank) cumulativeCount += counts[--bin];
      storedLevels.push(bin + NO_LEVEL);
    }
    return storedLevels;
  }

  clear(): void {
    this.counts.fill(0, this.lowestBin, this.highestBin + 1);
    this.levelCount = 0;
    this.lowestBin = BIN_COUNT;
    this.highestBin = -1;
  }

  clone(): LevelHistogram {
    return Object.assign(new LevelHistogram(), this, { counts: this.counts.slice() });
  }
}
