import type { AudioInput, AudioInterruptionCause, CaptureStartFailure } from '@/services';
import range from 'lodash/range';

import { FakeAudioCapture } from './fake-audio-capture';
import type { FakeClock } from './fake-clock';
import { createFakePermissionSource, type FakePermissionSource } from './fake-permission';
import { createListenerSet } from './listener-set';
import { createTone, type Signal } from './signals';
import { SIMULATED_INPUTS, type SimulatedInput } from './simulated-inputs';

export const BUFFER_DURATION_MS = 125;

export interface FakeAudioInput extends AudioInput, FakePermissionSource {
  /** The sound at the microphone. Undefined leaves delivery to getCapture().deliverSamples. */
  signal: Signal | undefined;
  /** Makes startCapture fail. */
  startFailure?: CaptureStartFailure;
  getInput(): SimulatedInput | undefined;
  /** Returns the open capture. */
  getCapture(): FakeAudioCapture | undefined;
  /** Plugs in input, which interrupts an open capture as 'inputChanged'. */
  connect(input: SimulatedInput | undefined): void;
  /** Falls back to the built-in microphone, which interrupts an open capture as 'disconnected'. */
  unplug(): void;
  interrupt(cause: AudioInterruptionCause): void;
  /** Advances the clock by durationS and synchronously delivers its audio, buffer by buffer. */
  advance(durationS: number): void;
  /** Like advance, but lets promises settle after each buffer. */
  advanceAsync(durationS: number): Promise<void>;
  /** Advances the clock by durationS and loses its audio. */
  dropFrames(durationS: number): void;
  /** Delivers the frames by which the open capture lags the clock. */
  deliverDueFrames(): void;
}

function getBufferDurationsMs(durationS: number): number[] {
  const durationMs = durationS * 1000;
  return range(0, durationMs, BUFFER_DURATION_MS).map((offsetMs) =>
    Math.min(BUFFER_DURATION_MS, durationMs - offsetMs),
  );
}

export function createFakeAudioInput(clock: FakeClock): FakeAudioInput {
  const inputChanges = createListenerSet();
  let input: SimulatedInput | undefined = SIMULATED_INPUTS.builtIn;
  let lastCapture: FakeAudioCapture | undefined;

  const getCapture = () => (lastCapture?.isOpen ? lastCapture : undefined);

  function changeInput(nextInput: SimulatedInput | undefined, cause: AudioInterruptionCause) {
    input = nextInput;
    getCapture()?.interrupt(cause);
    inputChanges.notify();
  }

  function deliverDueFrames(): void {
    const capture = getCapture();
    if (!capture) return;
    const framesPerMs = capture.sampleRate / 1000;
    const dueFrameCount = Math.round((clock.getMonotonicMs() - capture.startedAtMs) * framesPerMs);
    const bufferLength = Math.ceil(BUFFER_DURATION_MS * framesPerMs);
    while (capture.isOpen && audioInput.signal && capture.frameCount < dueFrameCount) {
      const frameCount = Math.min(bufferLength, dueFrameCount - capture.frameCount);
      capture.deliverSignal(audioInput.signal, frameCount);
    }
  }

  function advanceOneBuffer(durationMs: number): void {
    clock.advanceMs(durationMs);
    deliverDueFrames();
  }

  const audioInput: FakeAudioInput = {
    ...createFakePermissionSource(),
    signal: createTone(60),
    getConnectedInput: async () => input && { name: input.name, isBuiltIn: input.isBuiltIn },
    subscribeToInputChanges: inputChanges.subscribe,
    async startCapture(options, listener) {
      const createFailure = (failure: CaptureStartFailure) =>
        ({ status: 'failed', failure }) as const;
      if (audioInput.startFailure) return createFailure(audioInput.startFailure);
      if (getCapture()) return createFailure('busy');
      if (audioInput.permission.status !== 'granted') return createFailure('audioError');
      if (input?.name !== options.input.name) return createFailure('inputMismatch');
      if (options.channelIndex >= input.channelCount) return createFailure('channelUnavailable');
      lastCapture = new FakeAudioCapture(input, options, listener, clock.getMonotonicMs());
      return { status: 'started', capture: lastCapture };
    },
    getInput: () => input,
    getCapture,
    connect: (nextInput) => changeInput(nextInput, 'inputChanged'),
    unplug: () => changeInput(SIMULATED_INPUTS.builtIn, 'disconnected'),
    interrupt: (cause) => getCapture()?.interrupt(cause),
    advance: (durationS) => getBufferDurationsMs(durationS).forEach(advanceOneBuffer),
    async advanceAsync(durationS) {
      for (const durationMs of getBufferDurationsMs(durationS)) {
        advanceOneBuffer(durationMs);
        await clock.yieldToEventLoop();
      }
    },
    dropFrames(durationS) {
      clock.advanceMs(durationS * 1000);
      const capture = getCapture();
      if (capture) capture.frameCount += Math.round(durationS * capture.sampleRate);
    },
    deliverDueFrames,
  };
  return audioInput;
}
