import {
  type CalibratorTone,
  evaluateReading,
  type ReadingEvaluation,
} from '@/core/calibration/reading';
import { getMeasuringChain, isCalibratable } from '@/core/microphones/device-status';
import type { CalibratorReading } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { resolveMicrophone, saveCaptureFormat } from '@/lib/devices/connected-microphone';

import { type AbortedReading, captureReading, type ReadingOptions } from './capture-reading';

export interface CalibrationAttempt {
  status: 'completed';
  /** Not stored until saveReading. */
  reading: CalibratorReading;
  evaluation: ReadingEvaluation;
}

export type CalibrationOutcome = CalibrationAttempt | AbortedReading;

/** Reads a calibrator on the connected device. A failed attempt is noted on the device. */
export async function runCalibration(
  dependencies: Pick<Dependencies, 'audioInput' | 'records' | 'idGenerator' | 'clock'>,
  deviceId: string,
  tone: CalibratorTone,
  options: ReadingOptions = {},
): Promise<CalibrationOutcome> {
  const { audioInput, records, idGenerator, clock } = dependencies;
  if ((await audioInput.requestPermission()) !== 'granted') {
    return { status: 'aborted', cause: 'permissionDenied' };
  }
  const microphone = await resolveMicrophone(dependencies, deviceId);
  if (!microphone) return { status: 'aborted', cause: 'disconnected' };

  const captured = await captureReading(dependencies, microphone, options);
  if (captured.status === 'aborted') return captured;

  const { device } = getMeasuringChain(microphone, captured.format);
  const evaluation = evaluateReading(captured.blocks, tone, device.fullScaleDb);
  const [failure] = evaluation.failures;
  const at = clock.getNow().toISOString();

  await saveCaptureFormat(dependencies, microphone.device, captured.format);
  if (failure && isCalibratable(device)) {
    await records.devices.update(deviceId, (stored) => ({
      ...stored,
      failedAttempt: { failure, at },
    }));
  }

  const reading: CalibratorReading = {
    id: idGenerator.createId(),
    deviceId,
    device,
    traceable: true,
    passed: failure === undefined,
    failure,
    nominalDb: tone.nominalDb,
    frequencyHz: tone.frequencyHz,
    measuredDb: evaluation.measuredDb,
    offsetDb: evaluation.offsetDb,
    at,
  };
  return { status: 'completed', reading, evaluation };
}
