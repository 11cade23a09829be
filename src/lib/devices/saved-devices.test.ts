import { resolveMicrophone } from './connected-microphone';
import { addUnit, updateDeviceDetails } from './saved-devices';
import { calibrate, connectMicrophone, getFirstUnit } from '../../../tests/support/calibration';

async function connectCalibratedMicrophone() {
  const { services, device } = await connectMicrophone();
  return { services, device, reading: await calibrate(services, 92.6) };
}

it.each([{ serialNumber: '7175488' }, { channelIndex: 1 }, { sensFactorDb: -0.545 }])(
  'ends the calibration on a change to %j',
  async (change) => {
    const { services, device } = await connectCalibratedMicrophone();
    await updateDeviceDetails(services, device.id, { channelIndex: 0, ...change });
    expect((await getFirstUnit(services)).deviceClass).toBe('indicative');
  },
);

it('does not restore an ended calibration when the change is reverted', async () => {
  const { services, device } = await connectCalibratedMicrophone();
  await updateDeviceDetails(services, device.id, { channelIndex: 1 });
  await updateDeviceDetails(services, device.id, { channelIndex: 0 });
  expect((await getFirstUnit(services)).calibration).toBeUndefined();
});

it('keeps the calibration when the details are saved unchanged', async () => {
  const { services, device, reading } = await connectCalibratedMicrophone();
  await updateDeviceDetails(services, device.id, { channelIndex: 0, serialNumber: undefined });
  expect((await getFirstUnit(services)).calibration?.id).toBe(reading.id);
});

it("never gives a second unit the first unit's offset", async () => {
  const { services, device } = await connectCalibratedMicrophone();
  const unit = await addUnit(services, device, { channelIndex: 0, serialNumber: '7175489' });
  expect(await resolveMicrophone(services, unit.id)).toMatchObject({
    calibration: undefined,
    deviceClass: 'indicative',
  });
});
