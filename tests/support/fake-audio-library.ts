import type { AudioLibrary } from '@/platform/audio/audio-library';
import type { InputDevice } from '@/platform/audio/input-devices';

type Os = AudioLibrary['os'];
type Callback = (event: object) => void;

export const BUILT_IN_DEVICES: Record<Os, InputDevice> = {
  ios: { id: 'built-in', name: 'iPhone Microphone', category: 'MicrophoneBuiltIn' },
  android: { id: '1', name: 'Pixel 9', category: 'Built-in Mic' },
};

export const USB_DEVICES: Record<Os, InputDevice> = {
  ios: { id: 'usb', name: 'Umik-1  Gain: 18dB', category: 'USBAudio' },
  android: { id: '41', name: 'Umik-1  Gain: 18dB', category: 'Other (11)' },
};

/** The parts of react-native-audio-api 0.13.6 (Android patch applied) that affect the adapter. */
export function createFakeAudioLibrary(os: Os) {
  const eventListeners = new Map<string, Set<Callback>>();
  let audioCallback: Callback | undefined;
  let errorCallback: Callback | undefined;
  let channelCount = 0;

  const state = {
    devices: [BUILT_IN_DEVICES[os]],
    current: BUILT_IN_DEVICES[os],
    /** Overrides the system's choice of input. */
    forcedInput: undefined as InputDevice | undefined,
    sessionOptions: { iosCategory: 'playback' } as object & { iosCategory?: string },
    isSessionActive: false,
    hardwareSampleRate: 48000,
    audioSource: 9,
    isSilenced: false,
    isRecording: false,
    isPausedNatively: false,
    isObservingInterruptions: false,
    shouldStartFail: false,
    isPermissionPermanentlyDenied: false,
    recordingPermission: 'Undetermined',
    notificationPermission: 'Undetermined',
    permissionRequests: [] as string[],
    recorderCount: 0,
    notification: undefined as { paused?: boolean } | undefined,
    calls: [] as string[],
  };

  function addListener(name: string, callback: Callback) {
    const listeners = eventListeners.get(name) ?? new Set();
    eventListeners.set(name, listeners.add(callback));
    return { remove: () => listeners.delete(callback) };
  }

  function emit(name: string, event: object = {}) {
    eventListeners.get(name)?.forEach((callback) => callback(event));
  }

  function createRecorder() {
    state.recorderCount += 1;
    return {
      onAudioReady(format: { channelCount: number }, callback: Callback) {
        channelCount = format.channelCount;
        audioCallback = callback;
        return { status: 'success' };
      },
      onError: (callback: Callback) => void (errorCallback = callback),
      async start() {
        state.calls.push('start');
        if (state.shouldStartFail) return { status: 'error', message: 'Failed to open stream' };
        // Android ignores setInputDevice and routes to the input plugged in last.
        if (os === 'android') state.current = state.devices[state.devices.length - 1];
        state.current = state.forcedInput ?? state.current;
        state.isRecording = true;
        return { status: 'success' };
      },
      async stop() {
        state.isRecording = false;
        audioCallback = errorCallback = undefined;
        return { status: 'success' };
      },
      resume: () => void (state.isPausedNatively = false),
    };
  }

  const manager = {
    addSystemEventListener: addListener,
    observeAudioInterruptions: (isOn: boolean) => void (state.isObservingInterruptions = isOn),
    getDevicePreferredSampleRate: () => state.hardwareSampleRate,
    checkRecordingPermissions: async () => state.recordingPermission,
    async requestRecordingPermissions() {
      state.permissionRequests.push('recording');
      if (state.isPermissionPermanentlyDenied) return 'Denied';
      return (state.recordingPermission = 'Granted');
    },
    checkNotificationPermissions: async () => state.notificationPermission,
    async requestNotificationPermissions() {
      state.permissionRequests.push('notification');
      return (state.notificationPermission = 'Denied');
    },
    setAudioSessionOptions(options: object) {
      state.calls.push('setAudioSessionOptions');
      state.sessionOptions = options;
    },
    async setAudioSessionActivity(isActive: boolean) {
      state.calls.push('setAudioSessionActivity');
      state.isSessionActive = isActive;
      if (os === 'ios' && !isActive) state.isRecording = false;
    },
    async setInputDevice(id: string) {
      state.calls.push('setInputDevice');
      if (os === 'ios') state.current = state.devices.find((device) => device.id === id)!;
    },
    async getDevicesInfo() {
      state.calls.push('getDevicesInfo');
      const { devices, current, audioSource, isSilenced } = state;
      if (os === 'android') {
        const currentInputs = state.isRecording ? [{ ...current, audioSource, isSilenced }] : [];
        return { availableInputs: devices, currentInputs };
      }
      const canRecord = state.isSessionActive && state.sessionOptions.iosCategory === 'record';
      return {
        availableInputs: canRecord ? devices : [],
        currentInputs: canRecord ? [current] : [],
      };
    },
  };

  const notifications = {
    addEventListener: addListener,
    show: async (info: object) => void (state.notification = info),
    hide: async () => void (state.notification = undefined),
  };

  return {
    library: { os, createRecorder, manager, notifications } as unknown as AudioLibrary,
    state,
    emit,
    /** Delivers a buffer in which each channel holds one constant value. */
    deliverBuffer(left: number, right = left, frameCount = 6000) {
      if (!state.isRecording || state.isPausedNatively) return;
      const values = channelCount === 1 ? [(left + right) / 2] : [left, right];
      const getChannelData = (index: number) => new Float32Array(frameCount).fill(values[index]);
      try {
        audioCallback?.({ buffer: { getChannelData }, numFrames: frameCount });
      } catch {
        // The library swallows exceptions from the callback.
      }
    },
    plug(device: InputDevice) {
      state.devices = [...state.devices, device];
      if (os === 'ios') emit('routeChange', { reason: 'NewDeviceAvailable' });
    },
    unplug(device: InputDevice) {
      state.devices = state.devices.filter(({ id }) => id !== device.id);
      state.current = BUILT_IN_DEVICES[os];
      if (os === 'ios') emit('routeChange', { reason: 'OldDeviceUnavailable' });
      else this.failStream('ErrorDisconnected');
    },
    failStream(reason: string) {
      state.isRecording = false;
      errorCallback?.({ message: `Android recorder error: ${reason}` });
    },
    receiveCall() {
      if (state.isObservingInterruptions) emit('interruption', { type: 'began' });
    },
    pressNotificationPause() {
      state.isPausedNatively = true;
      emit('recordingNotificationPause');
    },
  };
}
