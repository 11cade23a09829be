import type { PreviewSettings } from './preview-settings';
import {
  createClippingTone,
  createNoise,
  createSilence,
  createTone,
  mixSignals,
  modulateSignal,
  type Signal,
} from '../stand-ins/signals';

/** Filters white noise with one pole, keeping its level at levelDb. */
function createLowPassNoise(levelDb: number, pole: number, seed: number): Signal {
  const noise = createNoise(levelDb, seed);
  const gain = Math.sqrt(1 - pole ** 2);
  let output = 0;
  return (timeS) => (output = pole * output + gain * noise(timeS));
}

/** Rumble plus tyre noise, each with half of the energy. */
function createAmbientNoise(levelDb: number): Signal {
  return mixSignals(
    createLowPassNoise(levelDb - 3, 0.99, 1),
    createLowPassNoise(levelDb - 3, 0.9, 2),
  );
}

export function createPreviewSignal({ signal, levelDb, frequencyHz }: PreviewSettings): Signal {
  switch (signal) {
    case 'street':
      return modulateSignal(modulateSignal(createAmbientNoise(levelDb), 5, 23), 2, 6.7);
    case 'plant':
      return mixSignals(
        modulateSignal(createAmbientNoise(levelDb - 7), 2, 17),
        createTone(levelDb - 1, 100),
      );
    case 'tone':
      return createTone(levelDb, frequencyHz);
    case 'unstableTone':
      return modulateSignal(createTone(levelDb, frequencyHz), 1, 2);
    case 'noise':
      return createNoise(levelDb);
    case 'clipping':
      return createClippingTone();
    case 'silence':
      return createSilence();
  }
}
