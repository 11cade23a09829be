import { getRandomBytes } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type {
  AppLifecycle,
  Clock,
  IdGenerator,
  Region,
  ScreenLock,
  SystemSettings,
} from '@/services';

export const clock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
  // Idle callbacks come from the runtime scheduler, which keeps running when timers are frozen.
  yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};

export const idGenerator: IdGenerator = {
  // Hermes has no global crypto.
  createId: () => createUuid({ random: getRandomBytes(16) }),
};

// The iOS state 'inactive' (Control Centre, a system dialog) still counts as the foreground.
export const appLifecycle: AppLifecycle = {
  isInBackground: () => AppState.currentState === 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'background');
    });
    return () => subscription.remove();
  },
};

const KEEP_AWAKE_TAG = 'measurement';

export const screenLock: ScreenLock = {
  setKeepAwake(isKeptAwake) {
    const setState = isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
    setState(KEEP_AWAKE_TAG).catch(console.warn);
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};

export const region: Region = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getRegionCode: () => getLocales()[0].regionCode ?? undefined,
  getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
};
