import { act, screen } from '@testing-library/react-native';

import {
  createClippingTone,
  createTone,
  modulateSignal,
  SIMULATED_INPUTS,
  type SimulatedInput,
  type TestServices,
} from '../../dev/stand-ins';
import { connectMicrophone, getFirstUnit } from '../support/calibration';
import { playSignal, takeReading } from '../support/calibration-screen';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';

async function openCalibration(input: SimulatedInput = SIMULATED_INPUTS.usbClass2) {
  const { services } = await connectMicrophone(input);
  const app = await renderApp({ services, initialUrl: '/devices' });
  await pressControl(/^(Calibrate|Set offset)$/);
  return app;
}

async function listCalibrations({ records }: TestServices) {
  return (await records.calibrations.list()).records;
}

describe('Calibration with a calibrator', () => {
  it('acceptance check 3: a 92.6 dB reading passes with +1.4 dB, and Devices shows today', async () => {
    const { services, getPathname } = await openCalibration();

    await takeReading(services, createTone(92.6));
    expect(screen.getByText('Passed')).toBeOnTheScreen();
    expect(screen.getByText('+1.4 dB')).toBeOnTheScreen();

    await pressControl('Save');
    expect(getPathname()).toBe('/devices');
    expect(screen.getByLabelText('Calibrated, Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Offset, dB, +1.4')).toBeOnTheScreen();
    expect(screen.getByText('Class 2')).toBeOnTheScreen();
  });

  it('acceptance check 4: an 88.0 dB reading fails, and no calibration is saved', async () => {
    const { services } = await openCalibration();

    await takeReading(services, createTone(88));

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Check calibrator seating')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
    expect(await listCalibrations(services)).toEqual([]);
  });

  it('shows the live level and the progress during the reading', async () => {
    const { services } = await openCalibration();
    await pressControl('Start');
    await playSignal(services, createTone(93.5), 3);
    const ring = screen.getByRole('progressbar', { name: 'Reading, 93.5 decibels' });
    expect(ring).toHaveAccessibilityValue({ now: 50 });
  });

  it.each([
    ['The input clipped', createClippingTone()],
    ['No clean tone at the set frequency', createTone(94, 250)],
    ['The level was not stable', modulateSignal(createTone(94), 0.5, 1)],
  ])('names the cause of a failure: %s', async (expectedCause, signal) => {
    const { services } = await openCalibration();
    await takeReading(services, signal);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it.each(['94,0', ' 94.0 '])('reads a level of "%s" as 94.0 dB', async (text) => {
    const { services } = await openCalibration();
    await fillField(/^Calibrator level/, text);
    await takeReading(services, createTone(92.6));
    expect(screen.getByText('+1.4 dB')).toBeOnTheScreen();
  });

  it.each([
    [/^Calibrator level/, '940', 'Enter 70 to 140 dB'],
    [/^Frequency/, '20', 'Enter 100 to 10000 Hz'],
  ])('refuses to start with %s at "%s"', async (label, text, expectedMessage) => {
    const { services } = await openCalibration();
    await fillField(label, text);
    await pressControl('Start');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.audioInput.getCapture()).toBeUndefined();
  });

  it('discards the result when the calibrator level changes', async () => {
    const { services } = await openCalibration();
    await takeReading(services, createTone(94));
    await fillField(/^Calibrator level/, '114');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('remembers the calibrator for the next calibration', async () => {
    const { services } = await openCalibration();
    await takeReading(services, createTone(94));
    await fillField('Model', 'B&K 4231');
    await pressControl('Save');
    await pressControl('Calibrate');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('B&K 4231');
  });

  it('keeps a reading beyond 3 dB as a check once the device has a calibration', async () => {
    const { services } = await openCalibration();
    await takeReading(services, createTone(92.6));
    await pressControl('Save');
    await pressControl('Calibrate');
    await takeReading(services, createTone(88));
    await pressControl('Save as check');
    expect(screen.getByText('Failed · 94.0 dB at 1000 Hz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Offset, dB, +1.4')).toBeOnTheScreen();
  });

  it('keeps the result when saving fails', async () => {
    const { services } = await openCalibration();
    await takeReading(services, createTone(94));
    services.writeFaults.failWhen(() => true);
    await pressControl('Save');
    expect(screen.getByText(/could not be completed/)).toBeOnTheScreen();
    expect(screen.getByText('Passed')).toBeOnTheScreen();
  });

  it('asks before leaving an unsaved pass', async () => {
    const { services } = await openCalibration();
    await takeReading(services, createTone(94));
    await pressControl('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('releases the input on %s', async (buttonName) => {
    const { services } = await openCalibration();
    await pressControl('Start');
    await pressControl(buttonName);
    expect(services.audioInput.getCapture()).toBeUndefined();
  });

  it('asks for the microphone when it is unplugged during the reading', async () => {
    const { services } = await openCalibration();
    await pressControl('Start');
    act(() => services.audioInput.unplug());
    await settleApp();
    expect(screen.getByText('Plug in miniDSP UMIK-1 to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('links to the system settings when the microphone is denied', async () => {
    const { services } = await openCalibration();
    services.audioInput.permission.status = 'denied';
    await pressControl('Start');
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });
});

describe('Manual offset', () => {
  it('is all that the built-in microphone gets, labelled not traceable', async () => {
    await openCalibration(SIMULATED_INPUTS.builtIn);
    expect(screen.getByText('Not traceable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Start|calibrator/ })).toBeNull();
  });

  it('accepts a negative offset with a decimal comma', async () => {
    await openCalibration(SIMULATED_INPUTS.builtIn);
    await fillField(/^Offset/, '-2,5');
    await pressControl('Save');
    expect(screen.getByLabelText('Offset, dB, −2.5')).toBeOnTheScreen();
  });

  it("finds an unknown input's offset with a calibrator, and leaves it indicative", async () => {
    const { services } = await openCalibration(SIMULATED_INPUTS.other);
    await takeReading(services, createTone(94), 'Measure with a calibrator');
    await pressControl('Save');
    expect(await getFirstUnit(services)).toMatchObject({
      deviceClass: 'indicative',
      calibration: { traceable: false, offsetDb: SIMULATED_INPUTS.other.fullScaleDb },
    });
  });
});
