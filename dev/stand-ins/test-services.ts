import { createDependencies } from '@/lib/dependencies';
import type { PositionMapProps, ReportPreviewProps, Services } from '@/services';
import { createElement } from 'react';

import { createFakeCamera } from './fake-camera';
import { createFakeClock } from './fake-clock';
import {
  createFakeDocumentPicker,
  createFakePdfPrinter,
  createFakeShareSheet,
} from './fake-documents';
import { createFakeImageProcessor, createImageBytes } from './fake-image-processor';
import { MemoryVolume } from './memory-volume';
import { createSimulatedPhone } from './simulated-phone';

export const TEST_START_TIME = '2027-01-10T22:00:00.000Z';

// Shared by every instance, so that ids stay unique across a relaunch.
let createdIdCount = 0;

/** Renders the host element by name, because Node tests cannot import react-native. */
function createHostView<Props extends object>(testID: string) {
  return function HostView(props: Props) {
    return createElement('View', { ...props, testID });
  };
}

function assembleServices(now: Date | string, volume: MemoryVolume, items: Map<string, string>) {
  let photoCount = 0;
  const createPhoto = async () =>
    volume.createTemporaryFile('photo.jpg', createImageBytes(`photo ${++photoCount}`));

  const services = {
    ...createSimulatedPhone(createFakeClock(now), volume, items),
    camera: createFakeCamera(createPhoto, createHostView('viewfinder')),
    imageProcessor: createFakeImageProcessor(volume),
    documentPicker: createFakeDocumentPicker(volume),
    pdfPrinter: createFakePdfPrinter(volume),
    shareSheet: createFakeShareSheet(volume),
    idGenerator: { createId: () => `id-${++createdIdCount}` },
    PositionMap: createHostView<PositionMapProps>('position-map'),
    ReportPreview: createHostView<ReportPreviewProps>('report-preview'),
  };
  return { ...createDependencies(services satisfies Services), ...services };
}

/** Every service with its controls, plus the record store: valid as Services and Dependencies. */
export type TestServices = ReturnType<typeof assembleServices>;

/** Simulates a fresh install: free tier, built-in microphone, a 60 dB tone, permissions granted. */
export function createTestServices(): TestServices {
  return assembleServices(TEST_START_TIME, new MemoryVolume(), new Map());
}

/** Simulates a kill and relaunch: returns new services on a copy of the stored data. */
export function relaunchTestServices(previous: TestServices): TestServices {
  const { clock, volume, keyValueStore, billing } = previous;
  const services = assembleServices(clock.getNow(), volume.clone(), new Map(keyValueStore.items));
  services.billing.entitlement = billing.entitlement;
  return services;
}
