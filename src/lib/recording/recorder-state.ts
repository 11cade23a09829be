import type { Measurement } from '@/core/records';

import type { LiveValues } from './live-values';

export type RecorderPhase =
  | 'idle'
  /** The capture is opening. */
  | 'starting'
  /** The capture is open and the start delay is running. */
  | 'countdown'
  | 'running'
  | 'paused'
  | 'saving'
  /** The samples are stored, but the final record is not. */
  | 'saveFailed'
  | 'ended';

export interface RecorderState {
  phase: RecorderPhase;
  /** The measurement in progress or, in the phase 'ended', the one that ended last. */
  measurement?: Measurement;
  /** The selected weighting's level in the latest block; changes 8 times a second. */
  currentDb?: number;
  /** Changes twice a second, so that the figures can be read. */
  live?: LiveValues;
  countdownS?: number;
  /** True from the end of a measurement until the user has opened its results. */
  isEndUnseen?: boolean;
}

/** Returns true from Start until the final record is saved. */
export function isRecorderBusy({ phase }: RecorderState): boolean {
  return phase !== 'idle' && phase !== 'ended';
}
