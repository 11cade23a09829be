import type { Tier } from '@/core/records';

import { loadSetupDefaults } from './setup-defaults';
import { createTestServices, setTier } from '../../../dev/stand-ins';
import { buildMeasurement, buildProject } from '../../../tests/support/record-builders';

const PREVIOUS = buildMeasurement({
  name: 'Press 1',
  freqWeighting: 'C',
  timeWeighting: 'S',
  plannedDurationS: 900,
  startDelayS: 5,
  limitDb: 85,
  metadata: { weather: 'Dry', heightM: 1.5, freeText: 'Guard open' },
});

async function loadDefaults(tier: Tier, previousMeasurementId?: string) {
  const services = createTestServices();
  await setTier(services, tier);
  await services.records.projects.save(buildProject());
  await services.records.measurements.save(PREVIOUS);
  return loadSetupDefaults(services, PREVIOUS.projectId, previousMeasurementId);
}

it('numbers a new measurement after those of its project', async () => {
  expect((await loadDefaults('free'))?.values.name).toBe('Measurement 2');
});

it('continues a series with the same settings and the next number', async () => {
  expect((await loadDefaults('premium', PREVIOUS.id))?.values).toMatchObject({
    name: 'Press 2',
    freqWeighting: 'C',
    timeWeighting: 'S',
    duration: { choice: 900 },
    startDelayS: 5,
    limitDb: '85',
  });
});

it('copies the conditions of a series but not its free text', async () => {
  const defaults = await loadDefaults('premium', PREVIOUS.id);
  expect(defaults?.metadata).toEqual({ weather: 'Dry', heightM: 1.5 });
});

it('drops the premium settings of a series after a lapse', async () => {
  expect((await loadDefaults('free', PREVIOUS.id))?.values).toMatchObject({
    freqWeighting: 'A',
    duration: { choice: 'open' },
    limitDb: '',
  });
});
