import { act, screen } from '@testing-library/react-native';

import { relaunchTestServices } from '../../dev/stand-ins';
import { playAudio, renderLive } from '../support/live-measurement';
import { pressControl, renderApp, settleApp } from '../support/render-app';

async function renderMinimizedLive() {
  const app = await renderLive();
  await playAudio(app.services, 1);
  await pressControl('Minimise, keep measuring');
  return app;
}

async function renderInterruptionBanner() {
  const app = await renderMinimizedLive();
  act(() => app.services.audioInput.interrupt('call'));
  await settleApp();
  return app;
}

it('follows the measurement on another screen', async () => {
  const { services } = await renderMinimizedLive();
  await playAudio(services, 2);
  expect(screen.getByText('Measuring · 00:03')).toBeOnTheScreen();
});

it('leads back to Live', async () => {
  const { getPathname } = await renderMinimizedLive();
  await pressControl(/Return to the measurement$/);
  expect(getPathname()).toBe('/live');
});

it('stays on the open screen at an interruption', async () => {
  const { getPathname } = await renderInterruptionBanner();
  expect(getPathname()).toBe('/');
});

it('leads from an interruption to its cause', async () => {
  await renderInterruptionBanner();
  await pressControl('Interrupted: Measurement 1');
  expect(screen.getByText(/^A call or another app/)).toBeOnTheScreen();
});

it('announces the measurement that a killed app left running', async () => {
  const { services, unmount } = await renderLive();
  await playAudio(services, 2);
  unmount();
  await renderApp({ services: relaunchTestServices(services) });
  await pressControl('Interrupted: Measurement 1');
  expect(screen.getByText(/^The app was closed/)).toBeOnTheScreen();
});
