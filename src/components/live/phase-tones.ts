import type { RecorderPhase } from '@/lib/recording/recorder-state';
import type { Tone } from '@/theme';

export const PHASE_TONES: Record<RecorderPhase, Tone> = {
  idle: 'neutral',
  starting: 'accent',
  countdown: 'accent',
  running: 'accent',
  paused: 'warning',
  saving: 'neutral',
  saveFailed: 'danger',
  ended: 'neutral',
};
