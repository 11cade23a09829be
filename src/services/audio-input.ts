import type { BuiltInSource, InterruptionCause } from '@/core/records';

import type { PermissionSource, Unsubscribe } from './common';

export interface ConnectedInput {
  /** Identifies the input; operating system ids change on replug. */
  name: string;
  isBuiltIn: boolean;
}

export type AudioInterruptionCause = Extract<
  InterruptionCause,
  'disconnected' | 'inputChanged' | 'call' | 'silenced' | 'audioError'
>;

export interface CaptureOptions {
  input: ConnectedInput;
  channelIndex: number;
  /** Keeps the capture running with the screen locked, showing this text where required. */
  backgroundNotification?: { title: string; text: string };
}

/** No method is called before startCapture resolves, or after onInterruption. */
export interface CaptureListener {
  /** One channel, in the range -1 to 1, of any length. Must not throw. */
  onSamples(samples: Float32Array): void;
  /** The capture has ended and released the input. */
  onInterruption(cause: AudioInterruptionCause): void;
  /** The user pressed Pause or Resume in the system notification. */
  onPauseRequest?(isPaused: boolean): void;
}

export interface AudioCapture {
  sampleRate: number;
  /** Present for the built-in microphone. */
  builtInSource?: BuiltInSource;
  /** Mirrors the pause state in the system notification. Samples keep arriving. */
  showPaused(isPaused: boolean): void;
  /** Delivers the queued samples, then releases the input. Idempotent; never rejects. */
  stop(): Promise<void>;
}

export type CaptureStartFailure =
  'busy' | 'inputMismatch' | 'channelUnavailable' | 'sampleRateTooLow' | 'audioError';

export type CaptureStartResult =
  { status: 'started'; capture: AudioCapture } | { status: 'failed'; failure: CaptureStartFailure };

export interface AudioInput extends PermissionSource {
  /** Returns the external input when one is plugged in, otherwise the built-in microphone. */
  getConnectedInput(): Promise<ConnectedInput | undefined>;
  /** Calls listener when the result of getConnectedInput may have changed. */
  subscribeToInputChanges(listener: () => void): Unsubscribe;
  /** Starts the only capture; fails with 'busy' while another one is open. */
  startCapture(options: CaptureOptions, listener: CaptureListener): Promise<CaptureStartResult>;
}
