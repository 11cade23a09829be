import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addUnit, updateDeviceDetails } from '@/lib/devices/saved-devices';

import {
  createTone,
  SIMULATED_INPUTS,
  type SimulatedInput,
  type TestServices,
} from '../../dev/stand-ins';
import { attemptCalibration, calibrate, connectMicrophone } from '../support/calibration';
import { playSignal, takeReading } from '../support/calibration-screen';
import { buildProject } from '../support/record-builders';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';

const DAY_MS = 24 * 60 * 60 * 1000;

async function connectCalibratedMicrophone(input?: SimulatedInput) {
  const connection = await connectMicrophone(input);
  await calibrate(connection.services, 94);
  return connection;
}

async function openSetup(services: TestServices) {
  const { id } = await services.records.projects.save(buildProject());
  await renderApp({ services, initialUrl: `/projects/${id}` });
  await pressControl('New measurement');
}

async function measureTone(services: TestServices, levelDb = 60) {
  await openSetup(services);
  await pressControl('Start');
  await playSignal(services, createTone(levelDb), 2.5);
  await pressControl('Stop');
  await pressControl('Stop and save');
}

describe("Setup's microphone checks", () => {
  it('say before Start that an uncalibrated microphone is indicative', async () => {
    const { services } = await connectMicrophone();
    await openSetup(services);
    expect(screen.getByText('Results will be indicative')).toBeOnTheScreen();
  });

  it('warn about a calibration older than 24 h', async () => {
    const { services } = await connectCalibratedMicrophone();
    services.clock.advanceMs(DAY_MS + 1000);
    await openSetup(services);
    expect(screen.getByText('Older than 24 hours')).toBeOnTheScreen();
  });

  it('say that the latest attempt failed, and keep the class', async () => {
    const { services } = await connectCalibratedMicrophone();
    await attemptCalibration(services, createTone(88));
    await openSetup(services);
    expect(screen.getByText('Latest calibration failed')).toBeOnTheScreen();
    expect(screen.getByText('Class 2')).toBeOnTheScreen();
  });

  it('hold Start until one of two units is selected', async () => {
    const { services, device } = await connectCalibratedMicrophone();
    await addUnit(services, device, { channelIndex: 0, serialNumber: '7180021' });
    await openSetup(services);
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    await pressControl(/7180021/, 'radio');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('hold Start until an unknown input has an offset', async () => {
    const { services } = await connectMicrophone(SIMULATED_INPUTS.other);
    await openSetup(services);
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    await pressControl('Set offset');
    await fillField(/^Offset/, '120');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

describe('A calibrated measurement', () => {
  it('reads a 114 dB tone as 114.0 after calibrating at 94 dB', async () => {
    const input = { ...SIMULATED_INPUTS.usbClass2, fullScaleDb: 125.4 };
    const { services } = await connectCalibratedMicrophone(input);
    await measureTone(services, 114);
    const [measurement] = (await services.records.measurements.list()).records;
    expect(measurement?.results?.laeq).toBeCloseTo(114, 1);
  });

  it('disables calibrating while it runs', async () => {
    const { services } = await connectCalibratedMicrophone();
    await openSetup(services);
    await pressControl('Start');
    act(() => router.navigate('/devices'));
    await settleApp();
    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeDisabled();
    expect(screen.getByText('Stop the measurement before you calibrate.')).toBeOnTheScreen();
  });

  it.each([
    [93.8, 'Within ±0.5 dB'],
    [93.2, 'Calibration drifted by +0.8 dB'],
  ])('shows the drift after a check that reads %d dB', async (levelDb, expectedText) => {
    const { services } = await connectCalibratedMicrophone();
    await measureTone(services);
    await pressControl(/^Check calibration/);
    await takeReading(services, createTone(levelDb));
    await pressControl('Save');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names excess drift beside the verdict of a check that passes', async () => {
    const { services } = await connectCalibratedMicrophone();
    await measureTone(services);
    await pressControl(/^Check calibration/);
    await takeReading(services, createTone(93.2));
    expect(screen.getByText('Calibration drifted by +0.8 dB')).toBeOnTheScreen();
  });

  it('is not checked with another unit of its model', async () => {
    const { services, device } = await connectCalibratedMicrophone();
    await measureTone(services);
    await act(() => addUnit(services, device, { channelIndex: 0, serialNumber: '7180021' }));
    await pressControl(/^Check calibration/);
    await pressControl(/7180021/, 'radio');
    expect(screen.getByText(/^This measurement was made with/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it("offers no check once the microphone's sensitivity has changed", async () => {
    const { services, device } = await connectCalibratedMicrophone();
    await measureTone(services);
    await act(() => updateDeviceDetails(services, device.id, { channelIndex: 0, sensFactorDb: 1 }));
    await settleApp();
    expect(screen.getByText('The microphone was changed or removed since')).toBeOnTheScreen();
  });
});
