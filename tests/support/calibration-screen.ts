import { READING_AUDIO_S } from './calibration';
import { playAudio } from './live-measurement';
import { pressControl } from './render-app';
import type { Signal, TestServices } from '../../dev/stand-ins';

export async function playSignal(
  services: TestServices,
  signal: Signal,
  durationS = READING_AUDIO_S,
) {
  services.audioInput.signal = signal;
  await playAudio(services, durationS);
}

export async function takeReading(services: TestServices, signal: Signal, buttonName = 'Start') {
  await pressControl(buttonName);
  await playSignal(services, signal);
}
