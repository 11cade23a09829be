import type { BuiltInSource } from '@/core/records';
import type { ConnectedInput } from '@/services';

export interface SimulatedInput extends ConnectedInput {
  sampleRate: number;
  /** The true sensitivity: dB SPL = dBFS + fullScaleDb. */
  fullScaleDb: number;
  channelCount: number;
  /** The other channels carry only electrical noise. */
  microphoneChannelIndex: number;
  builtInSource?: BuiltInSource;
}

const MONO_FORMAT = { sampleRate: 48000, channelCount: 1, microphoneChannelIndex: 0 };

/** Each input has exactly its model's nominal sensitivity. */
export const SIMULATED_INPUTS = {
  builtIn: {
    ...MONO_FORMAT,
    name: 'Built-in microphone',
    isBuiltIn: true,
    builtInSource: 'androidUnprocessed',
    fullScaleDb: 130,
  },
  usbClass2: { ...MONO_FORMAT, name: 'Umik-1  Gain: 18dB', isBuiltIn: false, fullScaleDb: 124 },
  class1Set: {
    ...MONO_FORMAT,
    name: '485B39 200159807943590799265210723',
    isBuiltIn: false,
    channelCount: 2,
    fullScaleDb: 140.473,
  },
  other: { ...MONO_FORMAT, name: 'USB Audio Device', isBuiltIn: false, fullScaleDb: 120 },
} satisfies Record<string, SimulatedInput>;
