import { Recorder } from './recorder';
import {
  createSilence,
  createTestServices,
  createTone,
  relaunchTestServices,
  SIMULATED_INPUTS,
  type TestServices,
} from '../../../dev/stand-ins';
import { connectMicrophone } from '../../../tests/support/calibration';
import { buildMeasurement } from '../../../tests/support/record-builders';
import { startRecording } from '../../../tests/support/recording';

const TRIGGERS: Record<string, (services: TestServices) => void> = {
  disconnected: ({ audioInput }) => audioInput.unplug(),
  inputChanged: ({ audioInput }) => audioInput.connect(SIMULATED_INPUTS.other),
  call: ({ audioInput }) => audioInput.interrupt('call'),
  audioError: ({ audioInput }) => audioInput.interrupt('audioError'),
  background: ({ appLifecycle }) => appLifecycle.setInBackground(true),
  silenced({ audioInput }) {
    audioInput.signal = createSilence();
    audioInput.advance(2);
  },
  writeFailed({ audioInput, writeFaults }) {
    writeFaults.failWhen(({ operation }) => operation === 'appendBytes');
    audioInput.advance(0.5);
  },
};

async function startWithoutBackgroundAudio() {
  const { services } = await connectMicrophone();
  await services.records.settings.update((stored) => ({
    ...stored,
    isBackgroundAudioEnabled: false,
  }));
  return startRecording(services);
}

async function relaunch(services: TestServices) {
  const relaunched = relaunchTestServices(services);
  const recorder = new Recorder(relaunched, jest.fn());
  await recorder.recover();
  return { recorder, measurements: relaunched.records.measurements };
}

describe.each(['running', 'paused'])('from %s', (phase) => {
  it.each(Object.keys(TRIGGERS))('%s interrupts and keeps the data', async (cause) => {
    const { services, recorder, waitForEnd } = await startWithoutBackgroundAudio();
    services.audioInput.advance(2);
    await recorder.setPaused(phase === 'paused');
    TRIGGERS[cause](services);

    const measurement = await waitForEnd();
    expect(measurement).toMatchObject({
      state: 'interrupted',
      interruption: { cause },
      durationS: 2,
    });
    expect(measurement.results?.laeq).toBeCloseTo(60, 1);
    expect(services.audioInput.getCapture()).toBeUndefined();
  });

  it('a kill interrupts and keeps the data', async () => {
    const { services, recorder, id } = await startRecording();
    services.audioInput.advance(2);
    await recorder.setPaused(phase === 'paused');

    const measurement = await (await relaunch(services)).measurements.get(id);
    expect(measurement.interruption).toEqual({
      cause: 'appKilled',
      at: '2027-01-10T22:00:02.500Z',
    });
    expect(measurement.results?.laeq).toBeCloseTo(60, 1);
  });
});

describe('recovery', () => {
  it.each([1.125, 1.375, 1.875])('loses under 0.5 s of a %s s measurement', async (durationS) => {
    const { services, id } = await startRecording();
    services.audioInput.advance(durationS);
    const measurement = await (await relaunch(services)).measurements.get(id);
    expect(durationS - measurement.durationS).toBeLessThan(0.5);
  });

  it('ends a measurement that has no sample file', async () => {
    const services = createTestServices();
    const { id } = await services.records.measurements.save(
      buildMeasurement({ state: 'running', results: undefined }),
    );
    const { measurements } = await relaunch(services);
    expect((await measurements.get(id)).state).toBe('interrupted');
  });

  it('announces the recovered measurement', async () => {
    const { services, id } = await startRecording();
    const { recorder } = await relaunch(services);
    expect(recorder.store.getState()).toMatchObject({ isEndUnseen: true, measurement: { id } });
  });
});

describe('gaps', () => {
  it('stores no block that arrives after an interruption', async () => {
    const { audioInput, waitForEnd } = await startRecording();
    const capture = audioInput.getCapture();
    audioInput.advance(1);
    audioInput.unplug();
    capture?.deliverSignal(createTone(90), 48000);
    expect((await waitForEnd()).spanS).toBe(1);
  });

  it('stores 1 s of digital silence as a gap and continues', async () => {
    const { audioInput, stop } = await startRecording();
    for (const signal of [createTone(60), createSilence(), createTone(60)]) {
      audioInput.signal = signal;
      audioInput.advance(1);
    }
    const measurement = await stop();
    expect(measurement).toMatchObject({ state: 'stopped', spanS: 3, durationS: 2 });
    expect(measurement.results?.lmin).toBeGreaterThan(59.5);
  });

  it('stores dropped frames as a gap, so that spanS follows the clock', async () => {
    const { audioInput, stop } = await startRecording();
    audioInput.advance(1);
    audioInput.dropFrames(2);
    audioInput.advance(12);
    expect(await stop()).toMatchObject({ spanS: 15, durationS: 13 });
  });

  it('stores frames dropped 2 s before the stop as a gap', async () => {
    const { audioInput, stop } = await startRecording();
    audioInput.advance(1);
    audioInput.dropFrames(2);
    audioInput.advance(2);
    expect(await stop()).toMatchObject({ spanS: 5, durationS: 3 });
  });
});

describe('background audio', () => {
  it('keeps measuring in the background without publishing', async () => {
    const { recorder, audioInput, appLifecycle, stop } = await startRecording();
    const listener = jest.fn();
    appLifecycle.setInBackground(true);
    recorder.store.subscribe(listener);
    audioInput.advance(2);
    expect(listener).not.toHaveBeenCalled();
    expect((await stop()).durationS).toBe(2);
  });

  it('publishes the current values on return to the foreground', async () => {
    const { recorder, audioInput, appLifecycle } = await startRecording();
    appLifecycle.setInBackground(true);
    audioInput.advance(2);
    appLifecycle.setInBackground(false);
    expect(recorder.store.getState().live?.durationS).toBe(2);
  });

  it('when off, keeps the screen awake until the stop', async () => {
    const { audioInput, screenLock, stop } = await startWithoutBackgroundAudio();
    audioInput.advance(1);
    expect(screenLock.isKeptAwake).toBe(true);
    await stop();
    expect(screenLock.isKeptAwake).toBe(false);
  });
});
