import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { QUERY_CACHE_KEY } from '@/lib/storage/record-store';

import { relaunchTestServices } from '../../dev/stand-ins';
import { buildMeasurement } from '../support/record-builders';
import { advanceTimers, renderApp } from '../support/render-app';
import { saveMeasurement, setUpProject } from '../support/report-fixtures';

const PERSISTER_THROTTLE_MS = 2000;

/** Returns the services of a second launch, with the persister's snapshot of the first. */
async function relaunchWithSnapshot() {
  const services = await setUpProject();
  await saveMeasurement(services);
  const app = await renderApp({ services });
  await advanceTimers(PERSISTER_THROTTLE_MS);
  app.unmount();
  expect(services.keyValueStore.items.get(QUERY_CACHE_KEY)).toContain('Depot East');
  return relaunchTestServices(services);
}

function findProjectCard(countText: string) {
  return screen.findByRole('button', { name: new RegExp(`^Depot East, ${countText}`) });
}

it('shows all data after the clock has jumped 30 days', async () => {
  const services = await relaunchWithSnapshot();
  services.clock.advanceMs(30 * millisecondsInDay);
  jest.setSystemTime(Date.now() + 30 * millisecondsInDay);
  await renderApp({ services });
  expect(await findProjectCard('1 measurement')).toBeOnTheScreen();
});

it('shows all data after the persister’s snapshot was corrupted', async () => {
  const services = await relaunchWithSnapshot();
  services.keyValueStore.items.set(QUERY_CACHE_KEY, '{"clientState":{"queries":[{');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderApp({ services });
  expect(await findProjectCard('1 measurement')).toBeOnTheScreen();
  jest.restoreAllMocks();
});

it('shows a write that the persister’s snapshot missed', async () => {
  const services = await relaunchWithSnapshot();
  await saveMeasurement(services, { id: 'measurement-2' });
  await renderApp({ services });
  expect(await findProjectCard('2 measurements')).toBeOnTheScreen();
});

it('opens with 10 MB of records', async () => {
  const services = await setUpProject();
  const metadata = { freeText: 'x'.repeat(2000) };
  for (let index = 0; index < 3500; index++) {
    await services.records.measurements.save(buildMeasurement({ id: `m${index}`, metadata }));
  }
  expect([...services.keyValueStore.items.values()].join('').length).toBeGreaterThan(10e6);
  await renderApp({ services });
  expect(await findProjectCard('3,?500 measurements')).toBeOnTheScreen();
});
