import { act, screen } from '@testing-library/react-native';

import { addUnit } from '@/lib/devices/saved-devices';

import { SIMULATED_INPUTS, type SimulatedInput, type TestServices } from '../../dev/stand-ins';
import { calibrate, connectMicrophone, getFirstUnit } from '../support/calibration';
import { fillField, pressControl, renderApp, settleApp } from '../support/render-app';

async function changeInput({ audioInput }: TestServices, input: SimulatedInput | undefined) {
  act(() => audioInput.connect(input));
  await settleApp();
}

async function openDetails(services: TestServices) {
  const app = await renderApp({ services, initialUrl: '/devices' });
  await pressControl(/^Microphone details/);
  return app;
}

async function renderTwoUnits() {
  const { services, device } = await connectMicrophone();
  await calibrate(services, 92.6);
  await addUnit(services, device, { channelIndex: 0, serialNumber: '7180021' });
  return renderApp({ services, initialUrl: '/devices' });
}

describe('Devices', () => {
  it('follows plugging in', async () => {
    const { services } = await renderApp({ initialUrl: '/devices' });
    await changeInput(services, SIMULATED_INPUTS.class1Set);
    expect(screen.getByText('Measures up to 137.5 dB')).toBeOnTheScreen();
  });

  it('lists an unplugged microphone as not connected', async () => {
    const { services } = await connectMicrophone();
    await renderApp({ services, initialUrl: '/devices' });
    await changeInput(services, SIMULATED_INPUTS.builtIn);
    expect(screen.getByRole('button', { name: 'miniDSP UMIK-1, Not connected' })).toBeOnTheScreen();
  });

  it('says so when there is no input', async () => {
    const { services } = await renderApp({ initialUrl: '/devices' });
    await changeInput(services, undefined);
    expect(screen.getByText('No microphone found')).toBeOnTheScreen();
  });

  it('shows an uncalibrated measurement microphone as indicative', async () => {
    const { services } = await connectMicrophone();
    await renderApp({ services, initialUrl: '/devices' });
    expect(screen.getByText('Indicative')).toBeOnTheScreen();
  });

  it('asks which of two units is connected before it offers to calibrate', async () => {
    await renderTwoUnits();
    expect(screen.getByText('Which unit is connected?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Calibrate' })).toBeNull();
  });

  it("shows the selected unit without the other unit's calibration", async () => {
    await renderTwoUnits();
    await pressControl(/7180021/, 'radio');
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  });

  it('asks for the unit again after a replug', async () => {
    const { services } = await renderTwoUnits();
    await pressControl(/7180021/, 'radio');
    await changeInput(services, SIMULATED_INPUTS.builtIn);
    await changeInput(services, SIMULATED_INPUTS.usbClass2);
    expect(screen.getByRole('radio', { name: /7180021/ })).not.toBeChecked();
  });
});

describe('Microphone details', () => {
  it('saves the serial number, sensitivity and channel', async () => {
    const { services } = await connectMicrophone(SIMULATED_INPUTS.class1Set);
    await openDetails(services);
    await fillField('Serial number', ' 152207 ');
    await fillField(/^Sensitivity/, '48,7');
    await pressControl('Channel 2', 'radio');
    await pressControl('Save');
    expect((await getFirstUnit(services)).device).toMatchObject({
      serialNumber: '152207',
      sensitivityMvPa: 48.7,
      channelIndex: 1,
    });
  });

  it('shows an out-of-range Sens Factor at its field', async () => {
    const { services } = await connectMicrophone();
    await openDetails(services);
    await fillField(/^Sens Factor/, '-545');
    await pressControl('Save');
    expect(screen.getByText('Enter −30 to 30 dB')).toBeOnTheScreen();
  });

  it('adds a second unit', async () => {
    const { services } = await connectMicrophone();
    await openDetails(services);
    await pressControl(/^Add another unit/);
    await fillField('Serial number of the new unit', '7180021');
    await pressControl('Add unit');
    expect(await services.records.devices.listIds()).toHaveLength(2);
  });

  it('removes a microphone and keeps its calibrations', async () => {
    const { services, device } = await connectMicrophone();
    const reading = await calibrate(services, 94);
    services.audioInput.unplug();
    const { getPathname } = await renderApp({ services, initialUrl: '/devices' });
    await pressControl(/^miniDSP UMIK-1/);
    await pressControl('Remove microphone');
    await pressControl('Remove');
    expect(getPathname()).toBe('/devices');
    expect(await services.records.devices.find(device.id)).toBeUndefined();
    expect(await services.records.calibrations.listIds()).toEqual([reading.id]);
  });

  it('shows a not-found state for a removed microphone', async () => {
    await renderApp({ initialUrl: '/devices/removed' });
    expect(screen.getByText('Microphone not found')).toBeOnTheScreen();
  });
});
