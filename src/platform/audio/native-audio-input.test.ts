import { createNativeAudioInput } from './native-audio-input';
import {
  BUILT_IN_DEVICES,
  createFakeAudioLibrary,
  USB_DEVICES,
} from '../../../tests/support/fake-audio-library';

const NOTIFICATION = { title: 'Measuring', text: 'North façade' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function setUp(os, { hasUsbInput = true } = {}) {
  const fake = createFakeAudioLibrary(os);
  if (hasUsbInput) fake.plug(USB_DEVICES[os]);
  const audioInput = createNativeAudioInput(fake.library);
  const firstSamples = [];
  const listener = {
    onSamples: jest.fn((samples) => firstSamples.push(samples[0])),
    onInterruption: jest.fn(),
    onPauseRequest: jest.fn(),
  };

  async function startCapture(options = {}) {
    const input = await audioInput.getConnectedInput();
    fake.state.calls = [];
    const result = audioInput.startCapture({ input, channelIndex: 0, ...options }, listener);
    await flushPromises();
    fake.deliverBuffer(0.125);
    await jest.advanceTimersByTimeAsync(3000);
    return result;
  }

  return { fake, audioInput, listener, firstSamples, startCapture };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('on %s', (os) => {
  it('prefers a USB input to the built-in microphone', async () => {
    const input = await setUp(os).audioInput.getConnectedInput();
    expect(input).toEqual({ name: 'Umik-1  Gain: 18dB', isBuiltIn: false });
  });

  it('notifies a subscriber when an input is plugged in', async () => {
    const { fake, audioInput } = setUp(os, { hasUsbInput: false });
    const onChange = jest.fn();
    audioInput.subscribeToInputChanges(onChange);
    await jest.advanceTimersByTimeAsync(3000);
    onChange.mockClear();
    fake.plug(USB_DEVICES[os]);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('delivers the selected channel without averaging', async () => {
    const { fake, firstSamples, startCapture } = setUp(os);
    await startCapture({ channelIndex: 1 });
    fake.deliverBuffer(0, 0.5);
    expect(firstSamples).toEqual([0.5]);
  });

  it('accepts any buffer length', async () => {
    const { fake, listener, startCapture } = setUp(os);
    await startCapture();
    fake.deliverBuffer(0.5, 0.5, 37);
    expect(listener.onSamples.mock.calls[0][0]).toHaveLength(37);
  });

  it('fails when start() resolves an error', async () => {
    const { fake, startCapture } = setUp(os);
    fake.state.shouldStartFail = true;
    expect(await startCapture()).toEqual({ status: 'failed', failure: 'audioError' });
  });

  it('fails when no buffer arrives', async () => {
    const { fake, startCapture } = setUp(os);
    fake.state.isPausedNatively = true;
    expect(await startCapture()).toEqual({ status: 'failed', failure: 'audioError' });
  });

  it('refuses to capture from another input than the expected one', async () => {
    const { fake, startCapture } = setUp(os);
    fake.state.forcedInput = BUILT_IN_DEVICES[os];
    expect(await startCapture()).toEqual({ status: 'failed', failure: 'inputMismatch' });
    expect(fake.state.isRecording).toBe(false);
  });

  it('refuses a second capture while one is open', async () => {
    const { startCapture } = setUp(os);
    await startCapture();
    expect(await startCapture()).toEqual({ status: 'failed', failure: 'busy' });
  });

  it('creates a new recorder for each capture', async () => {
    const { fake, startCapture } = setUp(os);
    const stopped = (await startCapture()).capture.stop();
    fake.deliverBuffer(0.5);
    await stopped;
    expect((await startCapture()).status).toBe('started');
    expect(fake.state.recorderCount).toBe(2);
  });

  it('delivers the queued buffer before stopping, with every timer frozen', async () => {
    const { fake, firstSamples, startCapture } = setUp(os);
    const stopped = (await startCapture()).capture.stop();
    fake.deliverBuffer(0.5);
    await stopped;
    expect(firstSamples).toEqual([0.5]);
  });

  it('stops after a timeout when no further buffer arrives', async () => {
    const { fake, startCapture } = setUp(os);
    void (await startCapture()).capture.stop();
    await jest.advanceTimersByTimeAsync(500);
    expect(fake.state.isRecording).toBe(false);
  });

  it('reports an unplugged input as disconnected', async () => {
    const { fake, listener, startCapture } = setUp(os);
    await startCapture();
    fake.unplug(USB_DEVICES[os]);
    await flushPromises();
    expect(listener.onInterruption.mock.calls).toEqual([['disconnected']]);
  });

  it('delivers no buffer from the built-in microphone after an unplug', async () => {
    const { fake, firstSamples, startCapture } = setUp(os);
    await startCapture();
    fake.unplug(USB_DEVICES[os]);
    fake.deliverBuffer(0.5);
    await flushPromises();
    expect(firstSamples).toEqual([]);
  });

  it('reports a call', async () => {
    const { fake, listener, startCapture } = setUp(os);
    await startCapture();
    fake.receiveCall();
    await flushPromises();
    expect(listener.onInterruption.mock.calls).toEqual([['call']]);
  });

  it('reports an exception from onSamples, which the library would swallow', async () => {
    const { fake, listener, startCapture } = setUp(os);
    await startCapture();
    listener.onSamples.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    fake.deliverBuffer(0.5);
    await flushPromises();
    expect(listener.onInterruption.mock.calls).toEqual([['audioError']]);
  });

  it('reports an input that stops delivering without an event', async () => {
    const { listener, startCapture } = setUp(os);
    await startCapture();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(listener.onInterruption.mock.calls).toEqual([['audioError']]);
  });

  it('continues when buffers arrive late', async () => {
    const { fake, listener, startCapture } = setUp(os);
    await startCapture();
    for (let index = 0; index < 5; index++) {
      await jest.advanceTimersByTimeAsync(9000);
      fake.deliverBuffer(0.5);
    }
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('loses no buffer across its periodic input checks', async () => {
    const { fake, firstSamples, startCapture } = setUp(os);
    await startCapture();
    const values = Array.from({ length: 50 }, (_, index) => index / 64);
    values.forEach((value) => fake.deliverBuffer(value));
    await flushPromises();
    expect(firstSamples).toEqual(values);
  });
});

describe('on ios only', () => {
  it('activates a measurement session before it selects the input and starts', async () => {
    const { fake, startCapture } = setUp('ios');
    await startCapture();
    expect(fake.state.sessionOptions).toMatchObject({
      iosCategory: 'record',
      iosMode: 'measurement',
    });
    expect(fake.state.calls.slice(0, 5)).toEqual([
      'setAudioSessionOptions',
      'setAudioSessionActivity',
      'getDevicesInfo',
      'setInputDevice',
      'start',
    ]);
  });

  it('keeps recording while the connected input is read', async () => {
    const { fake, audioInput, startCapture } = setUp('ios');
    await startCapture();
    await audioInput.getConnectedInput();
    expect(fake.state.isRecording).toBe(true);
  });

  it('continues after a route change that keeps the input', async () => {
    const { fake, firstSamples, startCapture } = setUp('ios');
    await startCapture();
    fake.emit('routeChange', { reason: 'CategoryChange' });
    fake.deliverBuffer(0.5);
    await flushPromises();
    expect(firstSamples).toEqual([0.5]);
  });

  it('discards the buffers that follow a route change to another input', async () => {
    const { fake, listener, firstSamples, startCapture } = setUp('ios', { hasUsbInput: false });
    await startCapture();
    fake.state.current = USB_DEVICES.ios;
    fake.plug(USB_DEVICES.ios);
    fake.deliverBuffer(0.5);
    await flushPromises();
    expect(firstSamples).toEqual([]);
    expect(listener.onInterruption.mock.calls).toEqual([['inputChanged']]);
  });

  it('refuses a hardware sample rate below 44.1 kHz', async () => {
    const { fake, startCapture } = setUp('ios');
    fake.state.hardwareSampleRate = 16000;
    expect(await startCapture()).toEqual({ status: 'failed', failure: 'sampleRateTooLow' });
  });
});

describe('on android only', () => {
  it.each([
    [9, 'androidUnprocessed'],
    [6, 'androidVoiceRecognition'],
  ])('reports audio source %i as %s', async (audioSource, builtInSource) => {
    const { fake, startCapture } = setUp('android', { hasUsbInput: false });
    fake.state.audioSource = audioSource;
    expect((await startCapture()).capture.builtInSource).toBe(builtInSource);
  });

  it('finds a USB input by name after its id changed', async () => {
    const { fake, audioInput, startCapture } = setUp('android');
    const input = await audioInput.getConnectedInput();
    fake.unplug(USB_DEVICES.android);
    fake.plug({ ...USB_DEVICES.android, id: '42' });
    expect((await startCapture({ input })).status).toBe('started');
  });

  it('reports a stream closed by a new input as inputChanged', async () => {
    const { fake, listener, startCapture } = setUp('android', { hasUsbInput: false });
    await startCapture();
    fake.plug(USB_DEVICES.android);
    fake.failStream('ErrorDisconnected');
    await flushPromises();
    expect(listener.onInterruption.mock.calls).toEqual([['inputChanged']]);
  });

  it('reports a silenced input with every timer frozen', async () => {
    const { fake, listener, startCapture } = setUp('android');
    await startCapture();
    fake.state.isSilenced = true;
    fake.deliverBuffer(0, 0, 96000);
    await flushPromises();
    expect(listener.onInterruption.mock.calls).toEqual([['silenced']]);
  });

  it('shows the notification until the capture ends', async () => {
    const { fake, startCapture } = setUp('android');
    await startCapture({ backgroundNotification: NOTIFICATION });
    expect(fake.state.notification).toMatchObject({ title: 'Measuring' });
    fake.receiveCall();
    await flushPromises();
    expect(fake.state.notification).toBeUndefined();
  });

  it('forwards the notification’s Pause and keeps the frames coming', async () => {
    const { fake, listener, firstSamples, startCapture } = setUp('android');
    await startCapture({ backgroundNotification: NOTIFICATION });
    fake.pressNotificationPause();
    fake.deliverBuffer(0.5);
    expect(listener.onPauseRequest.mock.calls).toEqual([[true]]);
    expect(firstSamples).toEqual([0.5]);
  });

  it('forwards the notification’s Resume', async () => {
    const { fake, listener, startCapture } = setUp('android');
    await startCapture({ backgroundNotification: NOTIFICATION });
    fake.emit('recordingNotificationResume');
    expect(listener.onPauseRequest.mock.calls).toEqual([[false]]);
  });

  it('requests only the microphone permission, and not again once it is granted', async () => {
    const { fake, audioInput } = setUp('android');
    await audioInput.requestPermission();
    expect(await audioInput.requestPermission()).toBe('granted');
    expect(fake.state.permissionRequests).toEqual(['recording']);
  });

  it('requests the notification permission for the first background capture only', async () => {
    const { fake, startCapture } = setUp('android');
    await startCapture({ backgroundNotification: NOTIFICATION });
    fake.receiveCall();
    await flushPromises();
    expect((await startCapture({ backgroundNotification: NOTIFICATION })).status).toBe('started');
    expect(fake.state.permissionRequests).toEqual(['notification']);
  });

  it('reads a permanent denial from the result of the request', async () => {
    const { fake, audioInput } = setUp('android');
    fake.state.isPermissionPermanentlyDenied = true;
    await audioInput.requestPermission();
    expect(await audioInput.getPermission()).toBe('denied');
  });
});
