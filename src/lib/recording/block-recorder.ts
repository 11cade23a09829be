import { BLOCKS_PER_SECOND, type MeterBlock } from '@/core/dsp/meter-block';
import { RunningLevels } from '@/core/levels';
import type { ExcludedRange, InterruptionCause, Measurement } from '@/core/records';
import {
  encodeRecord,
  GAP_RECORD,
  hasFlag,
  type SampleRecord,
  UNMEASURED_FLAGS,
} from '@/core/sample-file';
import type { Dependencies } from '@/lib/dependencies';
import { createSampleWriter, type SampleWriter } from '@/lib/samples';

import { getDurationLimitS } from './duration-limit';
import { canExcludeRecent } from './live-exclusion';
import { type LiveValues, RecentRecords } from './live-values';

const FLUSH_INTERVAL_BLOCK_COUNT = BLOCKS_PER_SECOND / 2;
const MAX_SILENT_BLOCK_COUNT = 2 * BLOCKS_PER_SECOND;

export interface RecordingEnd {
  /** Absent for a normal stop. */
  cause?: InterruptionCause;
}

/** Stores meter blocks. The block count is the only clock, because timers can be frozen. */
export class BlockRecorder {
  /** Set once; later blocks are ignored. */
  end?: RecordingEnd;
  /** The offset at which the latest measured block ends. */
  lastMeasuredS = 0;

  private writer?: SampleWriter;
  private readonly levels;
  private readonly recentRecords = new RecentRecords();
  private readonly durationLimitS;
  private silentBlockCount = 0;
  private unflushedBlockCount = 0;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'dataFiles'>,
    private readonly measurement: Measurement,
    private readonly levelOffsetDb: number,
  ) {
    this.levels = new RunningLevels(measurement);
    this.durationLimitS = getDurationLimitS(measurement) ?? Infinity;
  }

  get spanS(): number {
    return this.levels.spanS;
  }

  get currentDb(): number | undefined {
    return this.recentRecords.getCurrentDb();
  }

  addBlock(block: MeterBlock, isPaused = false): void {
    this.addRecord(block.isSilent ? GAP_RECORD : encodeRecord(block, this.levelOffsetDb, isPaused));
    this.silentBlockCount = block.isSilent ? this.silentBlockCount + 1 : 0;
    if (this.silentBlockCount >= MAX_SILENT_BLOCK_COUNT) this.close('silenced');
  }

  addGap(durationS: number): void {
    const blockCount = Math.round(durationS * BLOCKS_PER_SECOND);
    for (let index = 0; index < blockCount; index++) this.addRecord(GAP_RECORD);
  }

  /** Applies ranges to the running values. The sample file never changes. */
  setExcludedRanges(ranges: ExcludedRange[]): void {
    this.levels.setExcludedRanges(ranges);
  }

  getLiveValues(): LiveValues {
    const { spanS, durationS, overloadCount } = this.levels;
    return {
      spanS,
      durationS,
      overloadCount,
      readoutDb: this.currentDb,
      levels: this.levels.getLevels(),
      canExcludeRecent: canExcludeRecent(durationS, spanS - this.lastMeasuredS),
      recentBlocks: this.recentRecords.getBlocks(),
      spectrum: this.recentRecords.getSpectrum(),
    };
  }

  /** A failure ends the recording as 'writeFailed'. */
  flush(): void {
    this.unflushedBlockCount = 0;
    this.write((writer) => writer.flush());
  }

  /** Writes the buffered records and returns the first reason for which the recording ended. */
  close(cause?: InterruptionCause): RecordingEnd {
    this.flush();
    return (this.end ??= { cause });
  }

  private addRecord(record: SampleRecord): void {
    if (this.end) return;
    this.write((writer) => writer.append(record));
    this.levels.add(record);
    this.recentRecords.add(record);
    if (!hasFlag(record, 0, UNMEASURED_FLAGS)) this.lastMeasuredS = this.spanS;

    if (++this.unflushedBlockCount >= FLUSH_INTERVAL_BLOCK_COUNT) this.flush();
    if (this.levels.durationS >= this.durationLimitS) this.close();
  }

  private write(operation: (writer: SampleWriter) => void): void {
    if (this.end) return;
    try {
      operation((this.writer ??= createSampleWriter(this.dependencies, this.measurement)));
    } catch {
      this.end = { cause: 'writeFailed' };
    }
  }
}
