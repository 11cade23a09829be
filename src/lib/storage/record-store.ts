import type { z } from 'zod';

import {
  calibrationSchema,
  DEFAULT_SETTINGS,
  deviceSchema,
  entitlementSchema,
  measurementSchema,
  mediaItemSchema,
  pendingDeletionSchema,
  projectSchema,
  reportTemplateSchema,
  settingsSchema,
} from '@/core/records';
import type { KeyValueStore, Unsubscribe } from '@/services';

import { RecordCollection } from './record-collection';
import { SingletonRecord } from './singleton-record';
import { WriteQueue } from './write-queue';

const RECORD_KEY_PREFIX = 'levelbook/';

/** The key of the query persister's snapshot. */
export const QUERY_CACHE_KEY = 'query-cache';

export type RecordType =
  | 'project'
  | 'measurement'
  | 'mediaItem'
  | 'device'
  | 'calibration'
  | 'template'
  | 'pendingDeletion'
  | 'settings'
  | 'entitlement';

export function createRecordStore(keyValueStore: KeyValueStore) {
  const writeQueue = new WriteQueue();
  const listeners = new Set<(recordType: RecordType) => void>();

  function notifyListeners(recordType: RecordType): void {
    listeners.forEach((listener) => listener(recordType));
  }

  function getSharedOptions(recordType: RecordType) {
    return { keyValueStore, writeQueue, onChange: () => notifyListeners(recordType) };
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
    pendingDeletions: createCollection('pendingDeletion', pendingDeletionSchema),
    settings: createSingleton('settings', settingsSchema, DEFAULT_SETTINGS),
    entitlement: createSingleton('entitlement', entitlementSchema, { premium: false }),
    getMediaItems: (measurementId: string) =>
      createCollection('mediaItem', mediaItemSchema, measurementId),
    /** Removes every record of recordType, unreadable ones included. */
    async removeAll(recordType: RecordType): Promise<void> {
      const keys = await keyValueStore.getAllKeys();
      const typeKeys = keys.filter((key) => key.split('/')[1] === recordType);
      // AsyncStorage rejects an empty key list.
      if (typeKeys.length > 0) await keyValueStore.multiRemove(typeKeys);
      notifyListeners(recordType);
    },
    /** Calls listener after each successful write. */
    subscribe(listener: (recordType: RecordType) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
