import type { AudioLibrary } from './audio-library';

/**
 * Keeps the iOS session active while anything holds it; the calls do nothing on Android.
 * iOS lists inputs only for a recording session, and deactivation stops a running recorder.
 */
export class AudioSession {
  private holderCount = 0;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly manager: AudioLibrary['manager']) {}

  /** Every call needs a matching release, also when it rejects. */
  acquire(): Promise<void> {
    this.holderCount += 1;
    return this.enqueueChange(() => {
      this.manager.setAudioSessionOptions({
        iosCategory: 'record',
        iosMode: 'measurement',
        iosOptions: [],
        iosAllowHaptics: false,
      });
      return this.manager.setAudioSessionActivity(true);
    });
  }

  release(): Promise<void> {
    this.holderCount -= 1;
    return this.enqueueChange(async () => {
      if (this.holderCount === 0) await this.manager.setAudioSessionActivity(false);
    }).catch(console.warn);
  }

  // The library applies changes on a concurrent queue, so they are ordered here.
  private enqueueChange(change: () => Promise<void>): Promise<void> {
    const result = this.lastChange.then(change, change);
    this.lastChange = result;
    return result;
  }
}
