import type { ComponentType } from 'react';

import type { AudioInput } from './audio-input';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DocumentPicker, PdfPrinter, ShareSheet } from './documents';
import type { FileStore } from './file-store';
import type { ImageProcessor } from './image-processor';
import type { KeyValueStore } from './key-value-store';
import type { LocationSource } from './location-source';
import type {
  AppLifecycle,
  Clock,
  IdGenerator,
  NetworkStatus,
  Region,
  ScreenLock,
  SystemSettings,
} from './system';
import type { PositionMapProps, ReportPreviewProps } from './views';

/** Everything that touches hardware or the operating system. An entry builds one. */
export interface Services {
  audioInput: AudioInput;
  /** Permanent files: samples, photos and logos. */
  dataFiles: FileStore;
  /** Exports and other files that the system may evict. */
  cacheFiles: FileStore;
  keyValueStore: KeyValueStore;
  billing: Billing;
  locationSource: LocationSource;
  camera: Camera;
  imageProcessor: ImageProcessor;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  clock: Clock;
  idGenerator: IdGenerator;
  appLifecycle: AppLifecycle;
  networkStatus: NetworkStatus;
  screenLock: ScreenLock;
  systemSettings: SystemSettings;
  region: Region;
  /** Fills its parent. Absent when the build has no map provider. */
  PositionMap?: ComponentType<PositionMapProps>;
  /** Fills its parent. */
  ReportPreview: ComponentType<ReportPreviewProps>;
}
