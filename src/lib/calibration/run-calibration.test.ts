import { getMeasuringChain } from '@/core/microphones/device-status';
import { updateDeviceDetails } from '@/lib/devices/saved-devices';

import { runCalibration } from './run-calibration';
import {
  createClippingTone,
  createNoise,
  createSilence,
  createTone,
  mixSignals,
  modulateSignal,
  type Signal,
  SIMULATED_INPUTS,
  type TestServices,
} from '../../../dev/stand-ins';
import {
  attemptCalibration,
  calibrate,
  connectMicrophone,
  DEFAULT_TONE,
  getFirstUnit,
  waitForCapture,
} from '../../../tests/support/calibration';

async function readSignal(signal: Signal, tone = DEFAULT_TONE) {
  const { services } = await connectMicrophone();
  return (await attemptCalibration(services, signal, tone)).reading;
}

describe('a completed reading', () => {
  it('passes 92.6 dB with an offset of +1.4 dB', async () => {
    const reading = await readSignal(createTone(92.6));
    expect(reading).toMatchObject({ passed: true, offsetDb: expect.closeTo(1.4, 2) });
  });

  it.each([
    [91, true],
    [90.98, false],
    [90.9, false],
    [97, true],
    [97.02, false],
    [97.1, false],
  ])('judges %d dB against the 3 dB limit as passed: %s', async (measuredDb, expected) => {
    expect((await readSignal(createTone(measuredDb))).passed).toBe(expected);
  });

  it.each([100, 250, 251.2, 10000])('reads a %d Hz calibrator unweighted', async (toneHz) => {
    const tone = { nominalDb: 114, frequencyHz: Math.round(toneHz) };
    const reading = await readSignal(createTone(114, toneHz), tone);
    expect(reading).toMatchObject({ passed: true, measuredDb: expect.closeTo(114, 1) });
  });

  it.each<[string, Signal, string | undefined]>([
    ['a level that varies by ±0.05 dB', modulateSignal(createTone(94), 0.05, 1), undefined],
    ['a level that varies by ±0.15 dB', modulateSignal(createTone(94), 0.15, 1), 'unstable'],
    ['a clipping tone', createClippingTone(), 'clipping'],
    ['a tone in the adjacent band', createTone(94, 1250), 'wrongFrequency'],
    ['noise', createNoise(94), 'wrongFrequency'],
    ['a tone over loud hum', mixSignals(createTone(94), createTone(88, 100)), 'wrongFrequency'],
    ['a tone over quiet noise', mixSignals(createTone(94), createNoise(60)), undefined],
  ])('judges %s', async (_, signal, expectedFailure) => {
    expect((await readSignal(signal)).failure).toBe(expectedFailure);
  });

  it('leaves the settling time out of the reading', async () => {
    const [unseated, seated] = [createTone(80), createTone(94)];
    const reading = await readSignal((timeS) => (timeS < 2 ? unseated(timeS) : seated(timeS)));
    expect(reading).toMatchObject({ passed: true, measuredDb: expect.closeTo(94, 2) });
  });

  it('reads true at 44.1 kHz', async () => {
    const { services } = await connectMicrophone({
      ...SIMULATED_INPUTS.usbClass2,
      sampleRate: 44100,
    });
    expect((await calibrate(services, 94)).measuredDb).toBeCloseTo(94, 2);
  });

  it('reads a microphone on channel 2 of 2 true', async () => {
    const input = { ...SIMULATED_INPUTS.class1Set, microphoneChannelIndex: 1, fullScaleDb: 140.42 };
    const { services, device } = await connectMicrophone(input);
    await updateDeviceDetails(services, device.id, { channelIndex: 1 });
    expect((await calibrate(services, 94)).measuredDb).toBeCloseTo(94, 2);
  });

  it('gives the same offset when repeated after saving', async () => {
    const { services } = await connectMicrophone();
    const first = await calibrate(services, 92.6);
    expect((await calibrate(services, 92.6)).offsetDb).toBeCloseTo(first.offsetDb, 3);
  });

  it("recovers the microphone's true full-scale level", async () => {
    const { services } = await connectMicrophone({
      ...SIMULATED_INPUTS.usbClass2,
      fullScaleDb: 125.4,
    });
    await calibrate(services, 94);
    const microphone = await getFirstUnit(services);
    expect(getMeasuringChain(microphone, microphone.device).levelOffsetDb).toBeCloseTo(125.4, 2);
  });

  it('releases the input', async () => {
    const { services } = await connectMicrophone();
    await attemptCalibration(services, createTone(94));
    expect(services.audioInput.getCapture()).toBeUndefined();
  });
});

describe('an aborted reading', () => {
  it.each<[string, (services: TestServices) => void]>([
    ['disconnected', ({ audioInput }) => audioInput.unplug()],
    ['call', ({ audioInput }) => audioInput.interrupt('call')],
    ['silenced', ({ audioInput }) => (audioInput.signal = createSilence())],
  ])('reports %s', async (cause, disturb) => {
    const { services, device } = await connectMicrophone();
    const pendingOutcome = runCalibration(services, device.id, DEFAULT_TONE);
    await waitForCapture(services);
    services.audioInput.advance(1);
    disturb(services);
    services.audioInput.advance(1);
    expect(await pendingOutcome).toEqual({ status: 'aborted', cause });
  });

  it('releases the input when cancelled', async () => {
    const { services, device } = await connectMicrophone();
    const controller = new AbortController();
    const pendingOutcome = runCalibration(services, device.id, DEFAULT_TONE, controller);
    await waitForCapture(services);
    controller.abort();
    await pendingOutcome;
    expect(services.audioInput.getCapture()).toBeUndefined();
  });

  it('reports a denied permission', async () => {
    const { services, device } = await connectMicrophone();
    services.audioInput.permission.status = 'denied';
    const outcome = await runCalibration(services, device.id, DEFAULT_TONE);
    expect(outcome).toEqual({ status: 'aborted', cause: 'permissionDenied' });
  });

  it('refuses a device that is no longer connected', async () => {
    const { services, device } = await connectMicrophone();
    services.audioInput.connect(SIMULATED_INPUTS.class1Set);
    const outcome = await runCalibration(services, device.id, DEFAULT_TONE);
    expect(outcome).toEqual({ status: 'aborted', cause: 'disconnected' });
  });

  it('refuses a sample rate below 44.1 kHz', async () => {
    const input = { ...SIMULATED_INPUTS.usbClass2, sampleRate: 16000 };
    const { services, device } = await connectMicrophone(input);
    const outcome = await runCalibration(services, device.id, DEFAULT_TONE);
    expect(outcome).toEqual({ status: 'aborted', cause: 'sampleRateTooLow' });
  });
});
