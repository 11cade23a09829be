import { FREE_MAX_DURATION_S } from '@/lib/entitlement/limits';

import { Recorder } from './recorder';
import {
  createClippingTone,
  createTestServices,
  createTone,
  setTier,
  SIMULATED_POSITION,
} from '../../../dev/stand-ins';
import { calibrate, connectMicrophone } from '../../../tests/support/calibration';
import { buildRequest, startRecording } from '../../../tests/support/recording';

describe('start', () => {
  it('saves the measurement as running', async () => {
    const { readMeasurement } = await startRecording();
    expect(await readMeasurement()).toMatchObject({ state: 'running', timeZone: 'Europe/London' });
  });

  it.each(['free', 'premium'] as const)('saves the tier %s as tierAtStart', async (tier) => {
    const services = createTestServices();
    await setTier(services, tier);
    const { readMeasurement } = await startRecording(services);
    expect((await readMeasurement()).tierAtStart).toBe(tier);
  });

  it('applies the calibration offset to the stored levels', async () => {
    const { services } = await connectMicrophone();
    await calibrate(services, 92.6);
    const { audioInput, stop } = await startRecording(services);
    audioInput.advance(1);
    expect((await stop()).results?.laeq).toBeCloseTo(94, 1);
  });

  it('saves the position when the fix arrives', async () => {
    const { readMeasurement } = await startRecording();
    await new Promise(setImmediate);
    expect((await readMeasurement()).location).toEqual(SIMULATED_POSITION);
  });

  it('does not wait for a position fix', async () => {
    const services = createTestServices();
    services.locationSource.getPosition = () => new Promise(() => undefined);
    const { recorder } = await startRecording(services);
    expect(recorder.store.getState().phase).toBe('running');
  });

  it('keeps the audio that arrives while the record is being saved', async () => {
    const services = createTestServices();
    const unsubscribe = services.records.subscribe((recordType) => {
      if (recordType !== 'measurement') return;
      unsubscribe();
      services.audioInput.advance(1);
    });
    const { stop } = await startRecording(services);
    expect((await stop()).durationS).toBe(1);
  });

  it('creates one measurement for two simultaneous calls', async () => {
    const services = createTestServices();
    const recorder = new Recorder(services, jest.fn());
    const request = await buildRequest(services);
    await Promise.allSettled([recorder.start(request), recorder.start(request)]);
    expect(await services.records.measurements.listIds()).toHaveLength(1);
  });

  it('saves nothing when the capture fails to open', async () => {
    const services = createTestServices();
    services.audioInput.startFailure = 'inputMismatch';
    await expect(startRecording(services)).rejects.toMatchObject({ failure: 'inputMismatch' });
    expect(await services.records.measurements.listIds()).toEqual([]);
  });

  it('releases the input when the record cannot be saved', async () => {
    const services = createTestServices();
    services.writeFaults.failWhen(({ target }) => target.includes('measurement'));
    await expect(startRecording(services)).rejects.toThrow('Injected failure');
    expect(services.audioInput.getCapture()).toBeUndefined();
  });

  it.each([{ freqWeighting: 'C' }, { plannedDurationS: 301 }, { limitDb: 55 }] as const)(
    'rejects %j on the free tier',
    async (overrides) => {
      await expect(startRecording(createTestServices(), overrides)).rejects.toMatchObject({
        failure: 'premiumRequired',
      });
    },
  );
});

describe('start delay', () => {
  it('leaves the delayed sound out and starts the clock after it', async () => {
    const { audioInput, stop } = await startRecording(createTestServices(), { startDelayS: 5 });
    audioInput.signal = createTone(90);
    audioInput.advance(1);
    audioInput.signal = createTone(60);
    audioInput.advance(6);
    const { startedAt, spanS, results } = await stop();
    expect({ startedAt, spanS }).toEqual({ startedAt: '2027-01-10T22:00:05.500Z', spanS: 2 });
    expect(results?.lmax).toBeCloseTo(60, 1);
  });

  it.each(['S', 'I'] as const)('leaves no delayed sound in detector %s', async (timeWeighting) => {
    const request = { startDelayS: 5, timeWeighting };
    const { audioInput, stop } = await startRecording(createTestServices(), request);
    audioInput.signal = createTone(90);
    audioInput.advance(4);
    audioInput.signal = createTone(60);
    audioInput.advance(3);
    expect((await stop()).results?.selected.lmax).toBeCloseTo(60, 1);
  });

  it('leaves no record when it is cancelled', async () => {
    const { recorder, records } = await startRecording(createTestServices(), { startDelayS: 5 });
    await recorder.stop();
    expect(await records.measurements.listIds()).toEqual([]);
  });
});

describe('pause', () => {
  it('counts towards spanS but not durationS', async () => {
    const { recorder, audioInput, stop } = await startRecording();
    audioInput.advance(1);
    await recorder.setPaused(true);
    audioInput.advance(2);
    await recorder.setPaused(false);
    audioInput.advance(1);
    expect(await stop()).toMatchObject({ state: 'stopped', spanS: 4, durationS: 2 });
  });

  it('leaves sound during the pause out of the results', async () => {
    const { recorder, audioInput, stop } = await startRecording();
    audioInput.advance(1);
    await recorder.setPaused(true);
    audioInput.signal = createTone(90);
    audioInput.advance(1);
    audioInput.signal = createTone(60);
    await recorder.setPaused(false);
    audioInput.advance(3);
    const { results } = await stop();
    expect(results?.laeq).toBeCloseTo(60, 1);
    expect(results?.lmax).toBeLessThan(60.5);
  });

  it('leaves its sound out when it ends inside a block', async () => {
    const services = createTestServices();
    services.audioInput.signal = createTone(35);
    const { recorder, audioInput, stop } = await startRecording(services);
    audioInput.advance(1);
    await recorder.setPaused(true);
    audioInput.advance(1);
    audioInput.signal = createTone(85, 100);
    audioInput.advance(0.122);
    audioInput.signal = createTone(35);
    await recorder.setPaused(false);
    audioInput.advance(3);
    expect((await stop()).results).toMatchObject({
      lmax: expect.closeTo(35, 0),
      lceq: expect.closeTo(35, 0),
    });
  });

  it('follows the button in the system notification', async () => {
    const { recorder, audioInput } = await startRecording();
    audioInput.getCapture()?.listener.onPauseRequest?.(true);
    expect(recorder.store.getState().phase).toBe('paused');
    expect(audioInput.getCapture()?.isShownPaused).toBe(true);
  });
});

describe('stop', () => {
  afterEach(() => jest.useRealTimers());

  it('happens at the planned duration with every timer frozen', async () => {
    jest.useFakeTimers();
    const services = createTestServices();
    const { audioInput, waitForEnd } = await startRecording(services, { plannedDurationS: 2 });
    audioInput.advance(3);
    expect(await waitForEnd()).toMatchObject({ state: 'stopped', spanS: 2, durationS: 2 });
    expect(audioInput.getCapture()).toBeUndefined();
  });

  it('does not come early when the subscription lapses meanwhile', async () => {
    const services = createTestServices();
    await setTier(services, 'premium');
    const { audioInput, stop } = await startRecording(services);
    await setTier(services, 'free');
    audioInput.advance(FREE_MAX_DURATION_S + 1);
    expect((await stop()).durationS).toBe(FREE_MAX_DURATION_S + 1);
  });

  it('stores the values that Live showed last', async () => {
    const { recorder, audioInput, stop } = await startRecording();
    audioInput.advance(1);
    audioInput.signal = createTone(73);
    audioInput.advance(1.25);
    const { results } = await stop();
    const levels = recorder.store.getState().live?.levels;
    expect(levels?.laeq).toBeCloseTo(results?.laeq ?? NaN, 3);
    expect([levels?.lmax, levels?.lpeak]).toEqual([results?.lmax, results?.lpeak]);
  });

  it('counts each overload episode once', async () => {
    const { audioInput, stop } = await startRecording();
    for (const signal of [createClippingTone(), createTone(60), createClippingTone()]) {
      audioInput.signal = signal;
      audioInput.advance(0.5);
    }
    expect((await stop()).overloadCount).toBe(2);
  });

  it('keeps the measurement for a retry when the final write fails', async () => {
    const { recorder, audioInput, writeFaults, stop, readMeasurement } = await startRecording();
    await new Promise(setImmediate);
    audioInput.advance(1);
    writeFaults.failWhen(({ operation }) => operation === 'setItem');
    await stop();
    expect(recorder.store.getState().phase).toBe('saveFailed');

    writeFaults.clear();
    await recorder.retrySave();
    expect(await readMeasurement()).toMatchObject({ state: 'stopped', durationS: 1 });
  });

  it('is unaffected by a jump of the wall clock', async () => {
    const { audioInput, clock, stop } = await startRecording();
    audioInput.advance(1);
    clock.setNow('2027-02-09T22:00:00.000Z');
    audioInput.advance(1);
    expect(await stop()).toMatchObject({ startedAt: '2027-01-10T22:00:00.500Z', spanS: 2 });
  });
});

describe('excludeRecent', () => {
  /** Records 3 s at 60 dB, then 10 s at 80 dB. */
  async function recordLoudEvent() {
    const services = createTestServices();
    await setTier(services, 'premium');
    const recording = await startRecording(services);
    services.audioInput.advance(3);
    services.audioInput.signal = createTone(80);
    services.audioInput.advance(10);
    const getLiveLaeq = () => recording.recorder.store.getState().live?.levels.laeq;
    return { ...recording, getLiveLaeq };
  }

  it('removes the last 10 s from the running values and the results', async () => {
    const { recorder, getLiveLaeq, stop } = await recordLoudEvent();
    await recorder.excludeRecent();
    expect(getLiveLaeq()).toBeCloseTo(60, 1);
    const { excludedRanges, results } = await stop();
    expect(excludedRanges).toEqual([{ fromS: 3, toS: 13, reason: 'Excluded on site' }]);
    expect(results?.laeq).toBeCloseTo(60, 1);
  });

  it('excludes the 10 s before a pause', async () => {
    const { recorder, audioInput, readMeasurement } = await recordLoudEvent();
    await recorder.setPaused(true);
    audioInput.advance(2);
    await recorder.excludeRecent();
    expect((await readMeasurement()).excludedRanges).toMatchObject([{ fromS: 3, toS: 13 }]);
  });

  it('restores the running values on undo', async () => {
    const { recorder, getLiveLaeq } = await recordLoudEvent();
    const expectedLaeq = getLiveLaeq();
    const undo = await recorder.excludeRecent();
    await undo();
    expect(getLiveLaeq()).toBe(expectedLaeq);
  });

  it('recomputes the results when the undo comes after the stop', async () => {
    const { recorder, stop, readMeasurement } = await recordLoudEvent();
    const undo = await recorder.excludeRecent();
    await stop();
    await undo();
    expect((await readMeasurement()).results?.laeq).toBeCloseTo(78.9, 1);
  });
});
