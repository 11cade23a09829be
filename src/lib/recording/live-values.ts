import meanBy from 'lodash/meanBy';

import { LIVE_WINDOW_S, type LiveBlock } from '@/core/charts/live-geometry';
import { BAND_CENTERS_HZ, BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { type Levels, toEnergy, toLevelDb } from '@/core/levels';
import type { BandLevel } from '@/core/records';
import {
  getLevelDb,
  hasFlag,
  RecordField,
  RecordFlag,
  type SampleRecord,
} from '@/core/sample-file';

export const LIVE_UPDATE_INTERVAL_S = 0.5;

// The extra seconds scroll out of the graph between two updates.
const RECENT_BLOCK_COUNT = (LIVE_WINDOW_S + 2) * BLOCKS_PER_SECOND;
const SPECTRUM_BLOCK_COUNT = 2 * BLOCKS_PER_SECOND;

export interface LiveValues {
  spanS: number;
  durationS: number;
  overloadCount: number;
  /** The selected weighting's level in the latest block. */
  readoutDb: number | undefined;
  levels: Levels;
  canExcludeRecent: boolean;
  /** Oldest first. */
  recentBlocks: LiveBlock[];
  /** Unweighted Leq of the last 2 s. */
  spectrum: BandLevel[];
}

/** Keeps the last minute of records for display. */
export class RecentRecords {
  private readonly blocks: LiveBlock[] = [];
  private readonly spectrumRecords: SampleRecord[] = [];
  private recordCount = 0;

  add(record: SampleRecord): void {
    this.recordCount += 1;
    this.blocks.push({
      toS: this.recordCount * BLOCK_DURATION_S,
      levelDb: getLevelDb(record, 0, RecordField.selected),
      isPaused: hasFlag(record, 0, RecordFlag.paused),
      isOverloaded: hasFlag(record, 0, RecordFlag.overload),
    });
    // Trimmed in batches, because shift moves every element on Hermes.
    if (this.blocks.length === 2 * RECENT_BLOCK_COUNT) this.blocks.splice(0, RECENT_BLOCK_COUNT);
    this.spectrumRecords.push(record);
    if (this.spectrumRecords.length > SPECTRUM_BLOCK_COUNT) this.spectrumRecords.shift();
  }

  getCurrentDb(): number | undefined {
    return this.blocks[this.blocks.length - 1]?.levelDb;
  }

  getBlocks(): LiveBlock[] {
    return this.blocks.slice(-RECENT_BLOCK_COUNT);
  }

  getSpectrum(): BandLevel[] {
    return BAND_CENTERS_HZ.map((centerHz, bandIndex) => {
      const levelsDb = this.spectrumRecords
        .map((record) => getLevelDb(record, 0, RecordField.firstBand + bandIndex))
        .filter((levelDb) => levelDb !== undefined);
      return { centerHz, leq: levelsDb.length ? toLevelDb(meanBy(levelsDb, toEnergy)) : undefined };
    });
  }
}
