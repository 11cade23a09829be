import { createDependencies } from '@/lib/dependencies';
import type { KeyValueStore, Services } from '@/services';
import { v4 as createUuid } from 'uuid';

import {
  createBrowserDocumentPicker,
  createBrowserPdfPrinter,
  createBrowserShareSheet,
} from './browser-documents';
import { createBrowserImageProcessor } from './browser-image-processor';
import type { BrowserVolume } from './browser-volume';
import { DrawnPositionMap, FrameReportPreview, ViewfinderScene } from './BrowserViews';
import type { PreviewSettings } from './preview-settings';
import { SITE_PHOTOS } from '../drawings/site-photos';
import { createFakeCamera } from '../stand-ins/fake-camera';
import { createFakeClock, type FakeClock } from '../stand-ins/fake-clock';
import { createSimulatedPhone } from '../stand-ins/simulated-phone';

const PHOTO_FORMAT = { maxEdgePx: 1200, format: 'jpeg' } as const;

/** Uses a message, because browsers throttle timers in a hidden tab. */
function yieldToEventLoop(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(undefined);
  });
}

function createBrowserClock({ frozenAt, skippedMs }: PreviewSettings): FakeClock {
  const clock = frozenAt
    ? createFakeClock(frozenAt)
    : createFakeClock(new Date(), () => performance.now());
  clock.advanceMs(skippedMs);
  return { ...clock, yieldToEventLoop };
}

function interceptReads(store: KeyValueStore, beforeRead: () => Promise<void>): KeyValueStore {
  return {
    ...store,
    getItem: (key) => beforeRead().then(() => store.getItem(key)),
    getAllKeys: () => beforeRead().then(() => store.getAllKeys()),
    multiGet: (keys) => beforeRead().then(() => store.multiGet(keys)),
  };
}

interface BrowserServicesOptions {
  settings: PreviewSettings;
  volume: BrowserVolume;
  storedItems: Map<string, string>;
  /** Delays or fails a read of the key-value store. */
  beforeRead(): Promise<void>;
}

export type BrowserServices = ReturnType<typeof createBrowserServices>;

export function createBrowserServices(options: BrowserServicesOptions) {
  const { settings, volume, storedItems, beforeRead } = options;
  const phone = createSimulatedPhone(createBrowserClock(settings), volume, storedItems);
  phone.region.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const imageProcessor = createBrowserImageProcessor(volume);
  const createPhoto = () => imageProcessor.resizeToFile(SITE_PHOTOS.microphone, PHOTO_FORMAT);

  const services = {
    ...phone,
    keyValueStore: interceptReads(phone.keyValueStore, beforeRead),
    camera: createFakeCamera(createPhoto, ViewfinderScene),
    imageProcessor,
    documentPicker: createBrowserDocumentPicker(volume),
    pdfPrinter: createBrowserPdfPrinter(volume),
    shareSheet: createBrowserShareSheet(volume),
    idGenerator: { createId: () => createUuid() },
    PositionMap: DrawnPositionMap,
    ReportPreview: FrameReportPreview,
  };
  return { ...createDependencies(services satisfies Services), ...services };
}
