import type { MeasurementRequest } from '@/lib/recording/open-measurement';
import { Recorder } from '@/lib/recording/recorder';

import { getFirstUnit } from './calibration';
import { buildProject } from './record-builders';
import { createTestServices, type TestServices } from '../../dev/stand-ins';

export const PRE_ROLL_S = 0.5;

export async function buildRequest(
  services: TestServices,
  overrides: Partial<MeasurementRequest> = {},
): Promise<MeasurementRequest> {
  const project = await services.records.projects.save(buildProject());
  const { device } = await getFirstUnit(services);
  return {
    projectId: project.id,
    deviceId: device.id,
    name: 'Gatehouse',
    freqWeighting: 'A',
    timeWeighting: 'F',
    metadata: {},
    ...overrides,
  };
}

/** Starts a measurement and plays the pre-roll, so that the next audio is at offset 0. */
export async function startRecording(
  services = createTestServices(),
  overrides: Partial<MeasurementRequest> = {},
) {
  const onError = jest.fn();
  const recorder = new Recorder(services, onError);
  const id = await recorder.start(await buildRequest(services, overrides));
  services.audioInput.advance(PRE_ROLL_S);
  const readMeasurement = () => services.records.measurements.get(id);

  /** Resolves with the stored measurement once the recorder has left the phase 'saving'. */
  async function waitForEnd() {
    while (recorder.store.getState().phase === 'saving') await services.clock.yieldToEventLoop();
    return readMeasurement();
  }

  async function stop() {
    await recorder.stop();
    return readMeasurement();
  }

  return { ...services, services, recorder, id, onError, readMeasurement, waitForEnd, stop };
}
