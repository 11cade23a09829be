import type { CaptureListener, ConnectedInput } from '@/services';

import type { AudioLibrary } from './audio-library';
import { findDevice } from './input-devices';

// 2 s, counted in frames because Android freezes timers in the background.
const CHECK_INTERVAL_FRAME_COUNT = 96000;
const STALL_CHECK_INTERVAL_MS = 5000;

/** Passes a capture's buffers to listener for as long as they come from the expected input. */
export class InputMonitor {
  private pendingCheckCount = 0;
  private heldBuffers: Float32Array[] = [];
  private uncheckedFrameCount = 0;
  private idleIntervalCount = 0;

  constructor(
    private readonly manager: AudioLibrary['manager'],
    private readonly input: ConnectedInput,
    private readonly listener: Pick<CaptureListener, 'onSamples' | 'onInterruption'>,
  ) {}

  handleBuffer(samples: Float32Array): void {
    this.idleIntervalCount = 0;
    if (this.pendingCheckCount > 0) this.heldBuffers.push(samples.slice());
    else this.listener.onSamples(samples);

    this.uncheckedFrameCount += samples.length;
    if (this.uncheckedFrameCount >= CHECK_INTERVAL_FRAME_COUNT) void this.checkInput();
  }

  /** Holds buffers back until the system confirms the input. */
  async checkInput(): Promise<void> {
    this.uncheckedFrameCount = 0;
    this.pendingCheckCount += 1;
    const info = await this.manager.getDevicesInfo().catch(() => undefined);
    this.pendingCheckCount -= 1;

    const current = info && findDevice(info.currentInputs, this.input);
    if (!current) return this.listener.onInterruption(info ? 'inputChanged' : 'audioError');
    if (current.isSilenced) return this.listener.onInterruption('silenced');
    if (this.pendingCheckCount > 0) return;
    for (const samples of this.heldBuffers.splice(0)) this.listener.onSamples(samples);
  }

  /** Reports an input that stops delivering; a failed engine restart on iOS emits no event. */
  watchForStall(): { remove(): void } {
    const timer = setInterval(() => {
      this.idleIntervalCount += 1;
      // After a long task, one tick can run before the buffers that were queued during it.
      if (this.idleIntervalCount > 2) this.listener.onInterruption('audioError');
    }, STALL_CHECK_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  }

  async isInputAvailable(): Promise<boolean> {
    const info = await this.manager.getDevicesInfo().catch(() => undefined);
    return findDevice(info?.availableInputs ?? [], this.input) !== undefined;
  }
}
