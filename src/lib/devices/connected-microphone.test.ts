import { listConnectedUnits, resolveMicrophone, saveCaptureFormat } from './connected-microphone';
import { createTestServices, SIMULATED_INPUTS } from '../../../dev/stand-ins';
import { calibrate, connectMicrophone, getFirstUnit } from '../../../tests/support/calibration';

it.each([
  ['builtin', SIMULATED_INPUTS.builtIn],
  ['usbClass2', SIMULATED_INPUTS.usbClass2],
  ['class1Set', SIMULATED_INPUTS.class1Set],
  ['other', SIMULATED_INPUTS.other],
])('saves a %s device on first sight', async (expectedKind, input) => {
  const { services, device } = await connectMicrophone(input);
  expect((await services.records.devices.get(device.id)).kind).toBe(expectedKind);
});

it('saves one device for concurrent detections', async () => {
  const services = createTestServices();
  await Promise.all([listConnectedUnits(services), listConnectedUnits(services)]);
  expect(await services.records.devices.listIds()).toHaveLength(1);
});

it('lists no units without an input', async () => {
  const services = createTestServices();
  services.audioInput.connect(undefined);
  expect(await listConnectedUnits(services)).toEqual([]);
});

it('recognises the built-in microphone under another name', async () => {
  const { services, device } = await connectMicrophone(SIMULATED_INPUTS.builtIn);
  services.audioInput.connect({ ...SIMULATED_INPUTS.builtIn, name: 'iPhone Mikrofon' });
  expect((await getFirstUnit(services)).device.id).toBe(device.id);
});

it('keeps the calibration across a replug', async () => {
  const { services } = await connectMicrophone();
  const reading = await calibrate(services, 92.6);
  services.audioInput.unplug();
  services.audioInput.connect(SIMULATED_INPUTS.usbClass2);
  expect((await getFirstUnit(services)).calibration?.id).toBe(reading.id);
});

it.each([
  SIMULATED_INPUTS.builtIn,
  SIMULATED_INPUTS.class1Set,
  { ...SIMULATED_INPUTS.usbClass2, name: 'Umik-1  Gain: 12dB' },
])('never gives "$name" the offset of another input', async (input) => {
  const { services } = await connectMicrophone();
  await calibrate(services, 92.6);
  services.audioInput.connect(input);
  expect((await getFirstUnit(services)).calibration).toBeUndefined();
});

it('is indicative when the calibration record is unreadable', async () => {
  const { services } = await connectMicrophone();
  const reading = await calibrate(services, 92.6);
  await services.keyValueStore.setItem(`levelbook/calibration/${reading.id}`, '{');
  expect((await getFirstUnit(services)).deviceClass).toBe('indicative');
});

it('does not resolve an unplugged device', async () => {
  const { services, device } = await connectMicrophone();
  services.audioInput.unplug();
  expect(await resolveMicrophone(services, device.id)).toBeUndefined();
});

it('remembers the format that a capture delivered', async () => {
  const { services, device } = await connectMicrophone(SIMULATED_INPUTS.builtIn);
  const format = { sampleRate: 44100, builtInSource: 'iosMeasurement' } as const;
  await saveCaptureFormat(services, device, format);
  expect((await getFirstUnit(services)).device).toMatchObject(format);
});
