import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices, setTier } from '../../dev/stand-ins';
import {
  playAudio,
  pressStart,
  pressStop,
  readOnlyMeasurement,
  renderLive,
  renderSetup,
} from '../support/live-measurement';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';

it('acceptance check 8: tapping C weighting on the free tier opens Subscription', async () => {
  const { getPathname } = await renderSetup();
  await pressControl('C, Premium', 'radio');
  expect(getPathname()).toBe('/subscription');
});

it('starts a measurement with the entered settings', async () => {
  const services = createTestServices();
  await setTier(services, 'premium');
  await renderSetup(services);
  await fillField('Name', ' Gatehouse ');
  await pressControl('C', 'radio');
  await pressControl('Slow', 'radio');
  await pressControl('Custom', 'radio');
  await fillField(/^Length/, '7,5');
  await fillField(/^LAeq limit/, '55,5');
  await pressStart(services);

  expect(await readOnlyMeasurement(services)).toMatchObject({
    name: 'Gatehouse',
    freqWeighting: 'C',
    timeWeighting: 'S',
    plannedDurationS: 450,
    limitDb: 55.5,
  });
});

it('shows a message at the field for a duration over 24 h', async () => {
  await renderSetup();
  await pressControl('Custom', 'radio');
  await fillField(/^Length/, '1441');
  await pressControl('Start');
  expect(screen.getByText('Enter a duration from 1 s to 24 h')).toBeOnTheScreen();
});

it('opens Subscription for a custom duration over 5 min on the free tier', async () => {
  const { getPathname } = await renderSetup();
  await pressControl('Custom', 'radio');
  await fillField(/^Length/, '6');
  await pressControl('Start');
  expect(getPathname()).toBe('/subscription');
});

it('creates one measurement for a double tap on Start', async () => {
  const { services } = await renderSetup();
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await pressControl('Start');
  expect(await services.records.measurements.listIds()).toHaveLength(1);
});

it('blocks Start once the microphone is refused', async () => {
  const services = createTestServices();
  services.audioInput.permission.status = 'undetermined';
  services.audioInput.permission.dialogResult = 'denied';
  await renderSetup(services);
  await pressControl('Start');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('links to the system settings when the microphone is denied', async () => {
  const services = createTestServices();
  services.audioInput.permission.status = 'denied';
  await renderSetup(services);
  await pressControl('Open system settings');
  expect(services.systemSettings.openCount).toBe(1);
});

it('enables Start on return from the system settings', async () => {
  const services = createTestServices();
  services.audioInput.permission.status = 'denied';
  await renderSetup(services);
  services.audioInput.permission.status = 'granted';
  act(() => services.appLifecycle.setInBackground(false));
  await settleApp();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

it('measures without a position when location is refused at Start', async () => {
  const services = createTestServices();
  services.locationSource.permission.status = 'undetermined';
  services.locationSource.permission.dialogResult = 'denied';
  await renderLive(services);

  const { state, location } = await readOnlyMeasurement(services);
  expect({ state, location }).toEqual({ state: 'running', location: undefined });
  expect(services.locationSource.permission.dialogCount).toBe(1);
});

it('warns when less than 200 MB is free', async () => {
  const services = createTestServices();
  services.volume.freeBytes = 150.5e6;
  await renderSetup(services);
  expect(screen.getByText('Only 150 MB of storage is free.')).toBeOnTheScreen();
});

it('names the cause when the microphone does not start', async () => {
  const { services } = await renderSetup();
  services.audioInput.startFailure = 'sampleRateTooLow';
  await pressControl('Start');
  expect(screen.getByText(/below 44.1 kHz/)).toBeOnTheScreen();
});

it('disables Start, with the reason, while another measurement runs', async () => {
  await renderLive();
  act(() => router.navigate('/projects/project-1/setup'));
  await settleApp();
  expect(screen.getByText(/^Stop the current measurement/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('starts the next measurement of a series in two taps', async () => {
  const { services, getPathname } = await renderLive();
  await playAudio(services, 1);
  await pressStop();
  await pressControl('Next measurement');
  await pressControl('Start');
  expect(getPathname()).toBe('/live');
  expect(screen.getByRole('heading', { name: 'Measurement 2' })).toBeOnTheScreen();
});

it('shows not found for a deleted project', async () => {
  await renderApp({ initialUrl: '/projects/deleted/setup' });
  expect(screen.getByText('Project not found')).toBeOnTheScreen();
});
