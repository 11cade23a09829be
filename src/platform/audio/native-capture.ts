import { MIN_SAMPLE_RATE } from '@/core/dsp/level-meter';
import type {
  AudioInterruptionCause,
  CaptureListener,
  CaptureOptions,
  CaptureStartFailure,
  CaptureStartResult,
} from '@/services';

import type { AudioLibrary, LibraryRecorder } from './audio-library';
import type { AudioSession } from './audio-session';
import { findDevice, getBuiltInSource } from './input-devices';
import { InputMonitor } from './input-monitor';
import { type RecordingNotification, showRecordingNotification } from './recording-notification';

// Two channels, because the library averages a two-channel interface when asked for one.
const CALLBACK_FORMAT = { sampleRate: 48000, channelCount: 2, bufferLength: 6000 };
const FIRST_BUFFER_TIMEOUT_MS = 3000;
const LAST_BUFFER_TIMEOUT_MS = 500;

/** One run of the library's recorder, which cannot be restarted after stop(). */
export class NativeCapture {
  private state: 'starting' | 'running' | 'closed' = 'starting';
  // Also keeps the recorder from being garbage-collected, which would stop it.
  private recorder?: LibraryRecorder;
  private notification?: RecordingNotification;
  private subscriptions: { remove(): void }[] = [];
  private releasePromise?: Promise<void>;
  private onNextBuffer?: () => void;
  private readonly monitor: InputMonitor;

  constructor(
    private readonly library: AudioLibrary,
    private readonly session: AudioSession,
    private readonly options: CaptureOptions,
    private readonly listener: CaptureListener,
    private readonly onReleased: () => void,
  ) {
    this.monitor = new InputMonitor(library.manager, options.input, {
      onSamples: (samples) => this.deliver(samples),
      onInterruption: (cause) => {
        // While starting, the route is still settling; open() confirms it afterwards.
        if (this.state === 'running') void this.interrupt(cause);
      },
    });
  }

  async start(): Promise<CaptureStartResult> {
    const result = await this.open().catch((error: unknown) => {
      console.warn(error);
      return createFailure('audioError');
    });
    if (result.status === 'failed') await this.release();
    return result;
  }

  private async open(): Promise<CaptureStartResult> {
    const { manager, os } = this.library;
    const { input, channelIndex } = this.options;

    await this.session.acquire();
    if (channelIndex >= CALLBACK_FORMAT.channelCount) return createFailure('channelUnavailable');
    const device = findDevice((await manager.getDevicesInfo()).availableInputs, input);
    if (!device) return createFailure('inputMismatch');
    await manager.setInputDevice(device.id);
    // iOS would upsample a speech-band input to the callback's rate without notice.
    if (os === 'ios' && manager.getDevicePreferredSampleRate() < MIN_SAMPLE_RATE) {
      return createFailure('sampleRateTooLow');
    }

    await this.startRecorder();
    if (!(await this.waitForBuffer(FIRST_BUFFER_TIMEOUT_MS))) return createFailure('audioError');
    const current = findDevice((await manager.getDevicesInfo()).currentInputs, input);
    if (!current) return createFailure('inputMismatch');
    if (this.state === 'closed' || current.isSilenced) return createFailure('audioError');

    this.state = 'running';
    this.subscriptions.push(this.monitor.watchForStall());
    const capture = {
      sampleRate: CALLBACK_FORMAT.sampleRate,
      builtInSource: getBuiltInSource(os, current),
      showPaused: (isPaused: boolean) => this.notification?.showPaused(isPaused),
      stop: () => this.stop(),
    };
    return { status: 'started', capture };
  }

  private async startRecorder(): Promise<void> {
    const { manager, os } = this.library;
    const { backgroundNotification, channelIndex } = this.options;
    const recorder = this.library.createRecorder();
    this.recorder = recorder;

    if (os === 'android' && backgroundNotification) {
      this.notification = await showRecordingNotification(
        this.library,
        backgroundNotification,
        (isPaused) => {
          // The button has paused the recorder natively, but the frame count is the clock.
          recorder.resume();
          if (this.state === 'running') this.listener.onPauseRequest?.(isPaused);
        },
      );
    }

    manager.observeAudioInterruptions(true);
    this.subscriptions = [
      manager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') void this.interrupt('call');
      }),
      manager.addSystemEventListener('routeChange', ({ reason }) => {
        // iOS continues on the built-in microphone straight after this event.
        if (reason === 'OldDeviceUnavailable') void this.interrupt('disconnected');
        else void this.monitor.checkInput();
      }),
    ];
    recorder.onError(({ message }) => {
      void this.interrupt(message.includes('Disconnected') ? 'inputChanged' : 'audioError');
    });

    const registration = recorder.onAudioReady(CALLBACK_FORMAT, ({ buffer, numFrames }) =>
      this.handleBuffer(buffer.getChannelData(channelIndex).subarray(0, numFrames)),
    );
    if (registration.status === 'error') throw new Error(registration.message);
    const start = await recorder.start();
    if (start.status === 'error') throw new Error(start.message);
  }

  private handleBuffer(samples: Float32Array): void {
    if (this.state === 'running') this.monitor.handleBuffer(samples);
    this.onNextBuffer?.();
  }

  private deliver(samples: Float32Array): void {
    if (this.state !== 'running') return;
    try {
      this.listener.onSamples(samples);
    } catch (error) {
      // The library would swallow this exception and the measurement would stall unnoticed.
      console.warn(error);
      void this.interrupt('audioError');
    }
  }

  private async interrupt(cause: AudioInterruptionCause): Promise<void> {
    const previousState = this.state;
    this.state = 'closed';
    this.onNextBuffer?.();
    // While starting, open() reports the failure and releases.
    if (previousState !== 'running') return;

    const isUnplugged = cause === 'inputChanged' && !(await this.monitor.isInputAvailable());
    await this.release();
    this.listener.onInterruption(isUnplugged ? 'disconnected' : cause);
  }

  /** Resolves false after timeoutMs, or when the capture closes first. */
  private waitForBuffer(timeoutMs: number): Promise<boolean> {
    const notifyEarlierWaiter = this.onNextBuffer;
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(false), timeoutMs);
      this.onNextBuffer = () => {
        this.onNextBuffer = undefined;
        notifyEarlierWaiter?.();
        clearTimeout(timer);
        resolve(this.state !== 'closed');
      };
    });
  }

  private async stop(): Promise<void> {
    // The library discards what is queued when it stops.
    if (this.state === 'running') await this.waitForBuffer(LAST_BUFFER_TIMEOUT_MS);
    await this.release();
  }

  private release(): Promise<void> {
    this.state = 'closed';
    this.releasePromise ??= this.releaseResources();
    return this.releasePromise;
  }

  private async releaseResources(): Promise<void> {
    const { notification } = this;
    this.notification = undefined;
    this.subscriptions.forEach((subscription) => subscription.remove());
    await this.recorder?.stop().catch(console.warn);
    this.library.manager.observeAudioInterruptions(false);
    await notification?.hide().catch(console.warn);
    await this.session.release();
    this.onReleased();
  }
}

function createFailure(failure: CaptureStartFailure): CaptureStartResult {
  return { status: 'failed', failure };
}
