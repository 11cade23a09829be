import { createFakeBilling } from '../billing.fake';
import { createFakeAudioInput } from './fake-audio-input';
import type { FakeClock } from './fake-clock';
import {
  createFakeAppLifecycle,
  createFakeLocationSource,
  createFakeNetworkStatus,
  createFakeRegion,
  createFakeScreenLock,
  createFakeSystemSettings,
} from './fake-system';
import { createMemoryFileStore } from './memory-file-store';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import type { MemoryVolume } from './memory-volume';
import { WriteFaults } from './write-faults';

/** Returns the stand-ins that tests and the browser preview have in common. */
export function createSimulatedPhone(
  clock: FakeClock,
  volume: MemoryVolume,
  storedItems: Map<string, string>,
) {
  const writeFaults = new WriteFaults();
  return {
    clock,
    volume,
    writeFaults,
    dataFiles: createMemoryFileStore(volume, '/data', writeFaults),
    cacheFiles: createMemoryFileStore(volume, '/cache', writeFaults),
    keyValueStore: createMemoryKeyValueStore(storedItems, writeFaults),
    audioInput: createFakeAudioInput(clock),
    billing: createFakeBilling(clock),
    locationSource: createFakeLocationSource(),
    appLifecycle: createFakeAppLifecycle(),
    networkStatus: createFakeNetworkStatus(),
    screenLock: createFakeScreenLock(),
    systemSettings: createFakeSystemSettings(),
    region: createFakeRegion(),
  };
}
