import { act } from '@testing-library/react-native';

import type { Signal, TestServices } from '../../dev/stand-ins';
import { READING_AUDIO_S } from './calibration';
import { press, settleApp } from './render-app';

export async function playAudio(
  { audioInput }: TestServices,
  signal: Signal,
  durationS = READING_AUDIO_S,
) {
  audioInput.signal = signal;
  act(() => audioInput.advance(durationS));
  await settleApp();
}

export async function takeReading(services: TestServices, signal: Signal, buttonName = 'Start') {
  await press(buttonName);
  await playAudio(services, signal);
}
