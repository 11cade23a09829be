import type { Unsubscribe } from './common';

export interface Clock {
  /** Wall-clock time, which can jump. */
  getNow(): Date;
  getMonotonicMs(): number;
  /** Lets queued audio and touch events run. Also resolves while timers are frozen. */
  yieldToEventLoop(): Promise<void>;
}

export interface IdGenerator {
  createId(): string;
}

export interface AppLifecycle {
  isInBackground(): boolean;
  subscribe(listener: (isInBackground: boolean) => void): Unsubscribe;
}

export interface NetworkStatus {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenLock {
  setKeepAwake(isKeptAwake: boolean): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface Region {
  /** IANA name. */
  getTimeZone(): string;
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string | undefined;
  getDecimalSeparator(): '.' | ',';
}
