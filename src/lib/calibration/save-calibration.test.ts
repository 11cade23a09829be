import { saveManualOffset, saveReading } from './save-calibration';
import { createTone, SIMULATED_INPUTS } from '../../../dev/stand-ins';
import {
  attemptCalibration,
  calibrate,
  connectMicrophone,
  getFirstUnit,
} from '../../../tests/support/calibration';

const CALIBRATOR = { calibratorModel: 'B&K 4231', calibratorSerialNumber: '3021456' };

it('keeps a device indicative until its pass is saved', async () => {
  const { services } = await connectMicrophone();
  await attemptCalibration(services, createTone(94));
  expect((await getFirstUnit(services)).deviceClass).toBe('indicative');
});

it.each([
  [1, SIMULATED_INPUTS.class1Set],
  [2, SIMULATED_INPUTS.usbClass2],
])('gives Class %d after a saved pass', async (expectedClass, input) => {
  const { services } = await connectMicrophone(input);
  await calibrate(services, 94);
  expect((await getFirstUnit(services)).deviceClass).toBe(expectedClass);
});

it('leaves the last pass in force when a reading beyond 3 dB is saved', async () => {
  const { services } = await connectMicrophone();
  const pass = await calibrate(services, 92.6);
  await calibrate(services, 88);
  expect((await getFirstUnit(services)).calibration?.id).toBe(pass.id);
});

it('notes a failed attempt on the device without saving it', async () => {
  const { services } = await connectMicrophone();
  await attemptCalibration(services, createTone(88));
  expect((await getFirstUnit(services)).device.failedAttempt?.failure).toBe('offsetTooLarge');
  expect(await services.records.calibrations.listIds()).toEqual([]);
});

it('clears the failed attempt when a pass is saved', async () => {
  const { services } = await connectMicrophone();
  await attemptCalibration(services, createTone(88));
  await calibrate(services, 94);
  expect((await getFirstUnit(services)).device.failedAttempt).toBeUndefined();
});

it('stores the calibrator with the reading and in the settings', async () => {
  const { services } = await connectMicrophone();
  const { reading } = await attemptCalibration(services, createTone(94));
  await saveReading(services, reading, CALIBRATOR);
  expect(await services.records.calibrations.get(reading.id)).toMatchObject(CALIBRATOR);
  expect(await services.records.settings.get()).toMatchObject(CALIBRATOR);
});

it('stores one record when a reading is saved twice', async () => {
  const { services } = await connectMicrophone();
  const reading = await calibrate(services, 94);
  await saveReading(services, reading);
  expect(await services.records.calibrations.listIds()).toEqual([reading.id]);
});

it('rejects a calibrator reading of the built-in microphone', async () => {
  const { services } = await connectMicrophone(SIMULATED_INPUTS.builtIn);
  await expect(calibrate(services, 94)).rejects.toThrow('takes no calibrator reading');
});

it('stores a manual offset as not traceable', async () => {
  const { services, device } = await connectMicrophone(SIMULATED_INPUTS.builtIn);
  await saveManualOffset(services, device.id, -2.5);
  expect(await getFirstUnit(services)).toMatchObject({
    deviceClass: 'indicative',
    calibration: { traceable: false, offsetDb: -2.5 },
  });
});
