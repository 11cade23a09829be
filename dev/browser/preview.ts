import type { Tier } from '@/core/records';
import { type Href, router } from 'expo-router';
import { createStore } from 'zustand';

import { applySettings } from './apply-settings';
import { createAudioSource } from './audio-source';
import { createBrowserServices } from './browser-services';
import { BrowserVolume } from './browser-volume';
import { PersistentMap } from './persistent-map';
import { loadSettings, type PreviewSettings, saveSettings } from './preview-settings';
import { createPreviewSignal } from './preview-signals';
import { type DemoName, loadDemo } from '../demo/load-demo';
import { BUFFER_DURATION_MS } from '../stand-ins/fake-audio-input';
import { setTier } from '../stand-ins/set-tier';

declare global {
  interface Window {
    /** Set once the app has started. */
    levelbook: Preview;
  }
}

/** The browser's services with the controls that the dev panel and Playwright use. */
export type Preview = Awaited<ReturnType<typeof createPreview>>;

export async function createPreview() {
  const files = new PersistentMap<Uint8Array<ArrayBuffer>>('levelbook-files', (path) =>
    path.startsWith('/data/'),
  );
  const storedItems = new PersistentMap<string>('levelbook-items');
  await Promise.all([files.load(), storedItems.load()]);

  const settingsStore = createStore(loadSettings);
  settingsStore.subscribe(saveSettings);
  const getSettings = settingsStore.getState;

  async function beforeRead(): Promise<void> {
    while (getSettings().recordReads === 'pending') {
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    if (getSettings().recordReads === 'failing') throw new Error('Injected failure of a read');
  }

  const volume = new BrowserVolume(files);
  const services = createBrowserServices({
    settings: getSettings(),
    volume,
    storedItems,
    beforeRead,
  });
  const audioSource = createAudioSource(
    services.audioInput,
    () => getSettings().recordingFullScaleDb,
  );

  function configure(changes: Partial<PreviewSettings>): void {
    settingsStore.setState(changes);
    applySettings(services, changes);
    if ('signal' in changes || 'levelDb' in changes || 'frequencyHz' in changes) {
      audioSource.playSignal('generated signal', createPreviewSignal(getSettings()));
    }
  }

  async function saveData(): Promise<void> {
    await Promise.all([files.save(), storedItems.save()]);
  }

  configure(getSettings());
  // The fake store forgets a purchase on reload, which a real store does not.
  services.billing.entitlement = await services.records.entitlement.get();
  setInterval(services.audioInput.deliverDueFrames, BUFFER_DURATION_MS);

  return {
    services,
    settingsStore,
    audioSource,
    configure,
    saveData,
    loadDemo: (name: DemoName) => loadDemo(services, name),
    setTier: (tier: Tier) => setTier(services, tier),
    navigate: (href: Href) => router.navigate(href),
    /** Skips durationS, delivering its audio as fast as the app can process it. */
    async advance(durationS: number): Promise<void> {
      configure({ skippedMs: getSettings().skippedMs + durationS * 1000 });
      await services.audioInput.advanceAsync(durationS);
    },
    /** Returns to a fresh install with default settings. */
    async reset(): Promise<void> {
      await services.audioInput.getCapture()?.stop();
      files.clear();
      storedItems.clear();
      localStorage.clear();
      await saveData();
      location.assign('/');
    },
  };
}
