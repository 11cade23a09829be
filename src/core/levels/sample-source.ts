import type { Weightings } from '@/core/format/level-symbols';

import type { BlockRange } from './excluded-ranges';
import type { MinuteGrid } from './minute-grid';
import type { Steps } from './steps';

/** Read access to the records that a sample file held when it was opened. */
export interface SampleSource extends Weightings {
  recordCount: number;
  /** Time covered by every record. */
  spanS: number;
  /** spanS without pauses and gaps. */
  durationS: number;
  /** Runs of consecutive overloaded blocks, whether excluded or not. */
  overloadCount: number;
  grid: MinuteGrid;
  /** The entries of OVERVIEW_FILE for every minute, the incomplete last one included. */
  overview: Int16Array;
  readRecords(blocks: BlockRange): Int16Array;
  /** Loads the entries of SUMMARY_FILE for every minute, the incomplete last one included. */
  loadSummaryFile(): Steps<ArrayBuffer>;
}
