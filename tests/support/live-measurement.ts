import { act } from '@testing-library/react-native';

import { buildProject } from './record-builders';
import { PRE_ROLL_S } from './recording';
import { pressControl, renderApp, settleApp } from './render-app';
import { createTestServices, type TestServices } from '../../dev/stand-ins';

export async function renderSetup(services = createTestServices()) {
  const { id } = await services.records.projects.save(buildProject());
  return renderApp({ services, initialUrl: `/projects/${id}/setup` });
}

export async function playAudio({ audioInput }: TestServices, durationS: number): Promise<void> {
  act(() => audioInput.advance(durationS));
  await settleApp();
}

/** Presses Start in Setup and plays the pre-roll, so that the next audio is at offset 0. */
export async function pressStart(services: TestServices): Promise<void> {
  await pressControl('Start');
  await playAudio(services, PRE_ROLL_S);
}

export async function renderLive(services = createTestServices()) {
  const app = await renderSetup(services);
  await pressStart(services);
  return app;
}

export async function pressStop(): Promise<void> {
  await pressControl('Stop');
  await pressControl('Stop and save');
}

export async function readOnlyMeasurement({ records }: TestServices) {
  const measurements = (await records.measurements.list()).records;
  if (measurements.length !== 1)
    throw new Error(`expected 1 measurement, found ${measurements.length}`);
  return measurements[0];
}
