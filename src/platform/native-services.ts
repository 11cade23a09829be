import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { AudioManager, AudioRecorder, RecordingNotificationManager } from 'react-native-audio-api';

import type { Services } from '@/services';

import { createNativeAudioInput } from './audio/native-audio-input';
import { unconnectedBilling } from './billing';
import { camera } from './camera';
import { documentPicker, pdfPrinter, shareSheet } from './documents';
import { createNativeFileStore } from './file-store';
import { imageProcessor } from './image-processor';
import { locationSource } from './location-source';
import { createNetworkStatus } from './network-status';
import { isMapAvailable, PositionMap } from './PositionMap';
import { ReportPreview } from './ReportPreview';
import { appLifecycle, clock, idGenerator, region, screenLock, systemSettings } from './system';

export function createNativeServices(): Services {
  return {
    audioInput: createNativeAudioInput({
      os: Platform.OS === 'ios' ? 'ios' : 'android',
      createRecorder: () => new AudioRecorder(),
      manager: AudioManager,
      notifications: RecordingNotificationManager,
    }),
    dataFiles: createNativeFileStore(new Directory(Paths.document, 'levelbook')),
    // The whole cache, so that deleting all data also clears camera, picker and print files.
    cacheFiles: createNativeFileStore(Paths.cache),
    keyValueStore: AsyncStorage,
    billing: unconnectedBilling,
    locationSource,
    camera,
    imageProcessor,
    documentPicker,
    pdfPrinter,
    shareSheet,
    clock,
    idGenerator,
    appLifecycle,
    networkStatus: createNetworkStatus(),
    screenLock,
    systemSettings,
    region,
    PositionMap: isMapAvailable ? PositionMap : undefined,
    ReportPreview,
  };
}
