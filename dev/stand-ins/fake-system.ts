import type { Position } from '@/core/records';
import type {
  AppLifecycle,
  LocationSource,
  NetworkStatus,
  Region,
  ScreenLock,
  SystemSettings,
} from '@/services';

import { createFakePermissionSource, type FakePermissionSource } from './fake-permission';
import { createListenerSet } from './listener-set';

export const SIMULATED_POSITION: Position = { lat: 53.79648, lon: -1.54785, accuracyM: 4 };

function createObservableFlag(initialValue: boolean) {
  const changes = createListenerSet<boolean>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue: boolean): void {
      value = nextValue;
      changes.notify(value);
    },
    subscribe: changes.subscribe,
  };
}

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservableFlag(false);
  const appLifecycle: AppLifecycle = { isInBackground: getValue, subscribe };
  return { ...appLifecycle, setInBackground: setValue };
}

export function createFakeNetworkStatus() {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  const networkStatus: NetworkStatus = { isOnline: getValue, subscribe };
  return { ...networkStatus, setOnline: setValue };
}

export interface FakeLocationSource extends LocationSource, FakePermissionSource {
  /** Undefined simulates a timeout without a fix. */
  position: Position | undefined;
}

export function createFakeLocationSource(): FakeLocationSource {
  const locationSource: FakeLocationSource = {
    ...createFakePermissionSource(),
    position: SIMULATED_POSITION,
    getPosition: async () =>
      locationSource.permission.status === 'granted' ? locationSource.position : undefined,
  };
  return locationSource;
}

export function createFakeScreenLock(): ScreenLock & { isKeptAwake: boolean } {
  const screenLock = {
    isKeptAwake: false,
    setKeepAwake(isKeptAwake: boolean) {
      screenLock.isKeptAwake = isKeptAwake;
    },
  };
  return screenLock;
}

export function createFakeSystemSettings(): SystemSettings & { openCount: number } {
  const systemSettings = {
    openCount: 0,
    async openAppSettings() {
      systemSettings.openCount++;
    },
  };
  return systemSettings;
}

export interface FakeRegion extends Region {
  timeZone: string;
  regionCode: string | undefined;
  decimalSeparator: '.' | ',';
}

export function createFakeRegion(): FakeRegion {
  const region: FakeRegion = {
    timeZone: 'Europe/London',
    regionCode: 'GB',
    decimalSeparator: '.',
    getTimeZone: () => region.timeZone,
    getRegionCode: () => region.regionCode,
    getDecimalSeparator: () => region.decimalSeparator,
  };
  return region;
}
