import { act, screen } from '@testing-library/react-native';

import {
  createClippingTone,
  createNoise,
  createTestServices,
  createTone,
  mixSignals,
  setTier,
} from '../../dev/stand-ins';
import { connectMicrophone } from '../support/calibration';
import {
  playAudio,
  pressStart,
  pressStop,
  readOnlyMeasurement,
  renderLive,
  renderSetup,
} from '../support/live-measurement';
import { pressControl, renderApp, settleApp } from '../support/render-app';

async function renderPremiumLive() {
  const services = createTestServices();
  await setTier(services, 'premium');
  return renderLive(services);
}

it('acceptance check 2: a built-in measurement is indicative and its report says so', async () => {
  const { services } = await renderLive();
  await playAudio(services, 30);
  await pressStop();
  expect(screen.getByText('Indicative')).toBeOnTheScreen();

  await pressControl('Export');
  await pressControl('Share PDF');
  expect(services.shareSheet.sharedFiles[0].getText()).toContain(
    'Not a class-compliant measurement',
  );
});

it('acceptance check 8: a free measurement stops by itself at 5 min', async () => {
  const { services, getPathname } = await renderLive();
  await playAudio(services, 301);
  const { id, state, durationS } = await readOnlyMeasurement(services);
  expect({ state, durationS }).toEqual({ state: 'stopped', durationS: 300 });
  expect(getPathname()).toBe(`/measurements/${id}`);
});

it('acceptance check 9: unplugging interrupts, keeps the data and shows a banner', async () => {
  const { services } = await connectMicrophone();
  await renderLive(services);
  await playAudio(services, 5);
  act(() => services.audioInput.unplug());
  await settleApp();

  expect(await readOnlyMeasurement(services)).toMatchObject({ state: 'interrupted', durationS: 5 });
  expect(screen.getByText('Interrupted at 22:00:05')).toBeOnTheScreen();
  expect(screen.getByText(/^The microphone was unplugged/)).toBeOnTheScreen();
});

it('shows the current level, the running values and the elapsed time', async () => {
  const { services } = await renderLive();
  await playAudio(services, 2);
  services.audioInput.signal = createTone(70);
  await playAudio(services, 2);

  expect(screen.getByLabelText('A-weighted Fast level, 70.0 decibels')).toBeOnTheScreen();
  expect(screen.getByLabelText('A-weighted equivalent level, 67.4 decibels')).toBeOnTheScreen();
  expect(screen.getByText('00:04')).toBeOnTheScreen();
});

it('shows the overload count when the input clips', async () => {
  const { services } = await renderLive();
  services.audioInput.signal = createClippingTone();
  await playAudio(services, 1);
  expect(screen.getByText('Overload · 1')).toBeOnTheScreen();
});

it('holds the elapsed time during a pause', async () => {
  const { services } = await renderLive();
  await playAudio(services, 1);
  await pressControl('Pause');
  await playAudio(services, 3);
  await pressControl('Resume');
  await playAudio(services, 1);
  expect(screen.getByText('00:02')).toBeOnTheScreen();
});

it('keeps measuring when the stop is not confirmed', async () => {
  const { services } = await renderLive();
  await pressControl('Stop');
  await pressControl('Carry on');
  expect((await readOnlyMeasurement(services)).state).toBe('running');
});

describe('after a failed save', () => {
  async function renderFailedSave() {
    const app = await renderLive();
    await playAudio(app.services, 1);
    app.services.writeFaults.failWhen(({ operation }) => operation === 'setItem');
    await pressStop();
    return app;
  }

  it('says that the results are not saved', async () => {
    await renderFailedSave();
    expect(screen.getByText('The results could not be saved')).toBeOnTheScreen();
  });

  it('opens Results after a retry', async () => {
    const { services, getPathname } = await renderFailedSave();
    services.writeFaults.clear();
    await pressControl('Try again');
    expect(getPathname()).toMatch(/^\/measurements\//);
  });
});

it('leaves Live without a record when the start delay is cancelled', async () => {
  const { services, getPathname } = await renderSetup();
  await pressControl('10 s', 'radio');
  await pressStart(services);
  await pressControl('Cancel start');
  expect(getPathname()).toBe('/');
  expect(await services.records.measurements.listIds()).toEqual([]);
});

it('excludes the last 10 s', async () => {
  const { services } = await renderPremiumLive();
  await playAudio(services, 12);
  await pressControl('Exclude the last 10 s');
  expect((await readOnlyMeasurement(services)).excludedRanges).toMatchObject([
    { fromS: 2, toS: 12 },
  ]);
});

it('undoes the exclusion from its toast', async () => {
  const { services } = await renderPremiumLive();
  await playAudio(services, 12);
  await pressControl('Exclude the last 10 s');
  await pressControl('Undo');
  expect((await readOnlyMeasurement(services)).excludedRanges).toEqual([]);
});

it('names a tone on the live spectrum', async () => {
  const { services } = await renderPremiumLive();
  services.audioInput.signal = mixSignals(createNoise(50), createTone(60, 500));
  await playAudio(services, 3);
  await pressControl('Spectrum', 'radio');
  expect(screen.getByText('Prominent tone at 500 Hz')).toBeOnTheScreen();
});

it('opens Subscription for the spectrum on the free tier', async () => {
  const { getPathname } = await renderLive();
  await pressControl('Spectrum, Premium', 'radio');
  expect(getPathname()).toBe('/subscription');
});

it('leaves Live when no measurement is in progress', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/live' });
  expect(getPathname()).toBe('/');
});
