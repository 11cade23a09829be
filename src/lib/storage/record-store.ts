import type { z } from 'zod';

import {
  calibrationSchema,
  DEFAULT_SETTINGS,
  deviceSchema,
  entitlementSchema,
  measurementSchema,
  mediaItemSchema,
  projectSchema,
  reportTemplateSchema,
  settingsSchema,
} from '@/core/records';
import type { KeyValueStore, Unsubscribe } from '@/services';

import { RecordCollection } from './record-collection';
import { SingletonRecord } from './singleton-record';
import { WriteQueue } from './write-queue';

export const RECORD_KEY_PREFIX = 'levelbook/';

export type RecordType =
  | 'project'
  | 'measurement'
  | 'mediaItem'
  | 'device'
  | 'calibration'
  | 'template'
  | 'settings'
  | 'entitlement';

export function createRecordStore(keyValueStore: KeyValueStore) {
  const writeQueue = new WriteQueue();
  const listeners = new Set<(recordType: RecordType) => void>();

  function getSharedOptions(recordType: RecordType) {
    const onChange = () => listeners.forEach((listener) => listener(recordType));
    return { keyValueStore, writeQueue, onChange };
  }

  function createCollection<T extends { id: string }>(
    recordType: RecordType,
    schema: z.ZodType<T>,
    parentId?: string,
  ) {
    const keyPrefix = `${RECORD_KEY_PREFIX}${recordType}/${parentId ? `${parentId}/` : ''}`;
    return new RecordCollection({ ...getSharedOptions(recordType), keyPrefix, schema });
  }

  function createSingleton<T extends object>(
    recordType: RecordType,
    schema: z.ZodType<T>,
    defaultValue: T,
  ) {
    const key = RECORD_KEY_PREFIX + recordType;
    return new SingletonRecord({ ...getSharedOptions(recordType), key, schema, defaultValue });
  }

  return {
    projects: createCollection('project', projectSchema),
    measurements: createCollection('measurement', measurementSchema),
    devices: createCollection('device', deviceSchema),
    calibrations: createCollection('calibration', calibrationSchema),
    templates: createCollection('template', reportTemplateSchema),
    settings: createSingleton('settings', settingsSchema, DEFAULT_SETTINGS),
    entitlement: createSingleton('entitlement', entitlementSchema, { premium: false }),
    getMediaItems: (measurementId: string) =>
      createCollection('mediaItem', mediaItemSchema, measurementId),
    /** Calls listener after each successful write. */
    subscribe(listener: (recordType: RecordType) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
