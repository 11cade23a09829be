import type { CalibratorTone } from '@/core/calibration/reading';
import { type CalibrationAttempt, runCalibration } from '@/lib/calibration/run-calibration';
import { saveReading } from '@/lib/calibration/save-calibration';
import { listConnectedUnits, type Microphone } from '@/lib/devices/connected-microphone';

import {
  createTestServices,
  createTone,
  type Signal,
  SIMULATED_INPUTS,
  type SimulatedInput,
  type TestServices,
} from '../../dev/stand-ins';

export const DEFAULT_TONE: CalibratorTone = { nominalDb: 94, frequencyHz: 1000 };

/** Covers the meter's pre-roll and the 5 s reading. */
export const READING_AUDIO_S = 5.5;

export async function getFirstUnit(services: TestServices): Promise<Microphone> {
  const [unit] = await listConnectedUnits(services);
  if (!unit) throw new Error('no input is connected');
  return unit;
}

export async function connectMicrophone(input: SimulatedInput = SIMULATED_INPUTS.usbClass2) {
  const services = createTestServices();
  services.audioInput.connect(input);
  const { device } = await getFirstUnit(services);
  return { services, device };
}

export async function waitForCapture({ audioInput, clock }: TestServices): Promise<void> {
  while (!audioInput.getCapture()) await clock.yieldToEventLoop();
  await clock.yieldToEventLoop();
}

/** Plays signal into a calibration of the connected device, without saving the reading. */
export async function attemptCalibration(
  services: TestServices,
  signal: Signal,
  tone = DEFAULT_TONE,
): Promise<CalibrationAttempt> {
  const { device } = await getFirstUnit(services);
  services.audioInput.signal = signal;
  const pendingOutcome = runCalibration(services, device.id, tone);
  await waitForCapture(services);
  services.audioInput.advance(READING_AUDIO_S);
  const outcome = await pendingOutcome;
  if (outcome.status === 'aborted') throw new Error(`calibration aborted: ${outcome.cause}`);
  return outcome;
}

/** Saves a reading of measuredDb from a 94 dB calibrator. */
export async function calibrate(services: TestServices, measuredDb: number) {
  const { reading } = await attemptCalibration(services, createTone(measuredDb));
  await saveReading(services, reading);
  return reading;
}
