import isEqual from 'lodash/isEqual';

import type { AudioInput, ConnectedInput, PermissionStatus } from '@/services';

import type { AudioLibrary } from './audio-library';
import { AudioSession } from './audio-session';
import { choosePreferredInput } from './input-devices';
import { NativeCapture } from './native-capture';

// Android has no route change event.
const INPUT_POLL_INTERVAL_MS = 1000;

const PERMISSION_STATUSES = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
} as const;

export function createNativeAudioInput(library: AudioLibrary): AudioInput {
  const { manager } = library;
  const session = new AudioSession(manager);
  let openCapture: NativeCapture | undefined;
  let isLastRequestDenied = false;

  async function getPermission(): Promise<PermissionStatus> {
    const status = PERMISSION_STATUSES[await manager.checkRecordingPermissions()];
    // Android reports a permanent denial as undetermined.
    return status === 'undetermined' && isLastRequestDenied ? 'denied' : status;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    // A request pauses the Android activity even when it shows no dialog.
    if ((await getPermission()) === 'granted') return 'granted';
    const status = PERMISSION_STATUSES[await manager.requestRecordingPermissions()];
    isLastRequestDenied = status === 'denied';
    return status;
  }

  async function getConnectedInput(): Promise<ConnectedInput | undefined> {
    try {
      await session.acquire();
      return choosePreferredInput((await manager.getDevicesInfo()).availableInputs);
    } finally {
      await session.release();
    }
  }

  function subscribeToInputChanges(listener: () => void) {
    let lastInput: ConnectedInput | undefined;
    // Holding the session spares iOS an activation for each poll. A poll retries a failed one.
    session.acquire().catch(console.warn);
    const timer = setInterval(async () => {
      const input = await getConnectedInput().catch(() => undefined);
      if (isEqual(input, lastInput)) return;
      lastInput = input;
      listener();
    }, INPUT_POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void session.release();
    };
  }

  return {
    getPermission,
    requestPermission,
    getConnectedInput,
    subscribeToInputChanges,
    async startCapture(options, listener) {
      if (openCapture) return { status: 'failed', failure: 'busy' };
      openCapture = new NativeCapture(library, session, options, listener, () => {
        openCapture = undefined;
      });
      return openCapture.start();
    },
  };
}
