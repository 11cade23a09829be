import { createStore } from 'zustand';

import type { FakeAudioInput } from '../stand-ins/fake-audio-input';
import { convertDbToAmplitude, type Signal } from '../stand-ins/signals';
import { SIMULATED_INPUTS } from '../stand-ins/simulated-inputs';

const SAMPLE_RATE = SIMULATED_INPUTS.builtIn.sampleRate;

const FORWARDING_PROCESSOR = `registerProcessor('forward', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

/** Calls onSamples with the unprocessed microphone signal until the returned function is called. */
async function openComputerMicrophone(onSamples: (samples: Float32Array) => void) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const processorFile = new Blob([FORWARDING_PROCESSOR], { type: 'text/javascript' });
  await context.audioWorklet.addModule(URL.createObjectURL(processorFile));
  const node = new AudioWorkletNode(context, 'forward', { numberOfOutputs: 0 });
  node.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(node);
  return () => {
    node.port.close();
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  };
}

/** Switches audioInput between a generated signal, a WAV file and the computer's microphone. */
export function createAudioSource(audioInput: FakeAudioInput, getFullScaleDb: () => number) {
  const sourceStore = createStore(() => ({ sourceName: '' }));
  let closeMicrophone: (() => void) | undefined;
  const getGain = () => convertDbToAmplitude(getFullScaleDb());

  function playSignal(sourceName: string, signal: Signal | undefined): void {
    closeMicrophone?.();
    closeMicrophone = undefined;
    audioInput.signal = signal;
    sourceStore.setState({ sourceName });
  }

  function deliverMicrophoneSamples(samples: Float32Array): void {
    const gain = getGain();
    let index = 0;
    audioInput.getCapture()?.deliverSignal(() => gain * samples[index++], samples.length);
  }

  return {
    sourceStore,
    playSignal,
    /** Loops the file's first channel, from its start in each capture. */
    async playWavFile(file: File): Promise<void> {
      const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
      const samples = (await decoder.decodeAudioData(await file.arrayBuffer())).getChannelData(0);
      playSignal(
        file.name,
        (timeS) => getGain() * samples[Math.round(timeS * SAMPLE_RATE) % samples.length],
      );
    },
    async playComputerMicrophone(): Promise<void> {
      const close = await openComputerMicrophone(deliverMicrophoneSamples);
      playSignal('computer microphone', undefined);
      closeMicrophone = close;
    },
  };
}
