import type { z } from 'zod';

import type { KeyValueStore } from '@/services';

import { parseRecord, serializeRecord } from './record-codec';
import type { WriteQueue } from './write-queue';

export interface SingletonOptions<T> {
  keyValueStore: KeyValueStore;
  writeQueue: WriteQueue;
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
  onChange(): void;
}

/** A record that exists once and holds no measurement data. */
export class SingletonRecord<T extends object> {
  constructor(private readonly options: SingletonOptions<T>) {}

  /** Resolves defaultValue when the record is missing or invalid, so that the app stays usable. */
  async get(): Promise<T> {
    const { keyValueStore, key, schema, defaultValue } = this.options;
    const json = await keyValueStore.getItem(key);
    if (json === null) return defaultValue;
    try {
      return parseRecord(key, json, schema);
    } catch (error) {
      console.warn(error);
      return defaultValue;
    }
  }

  update(change: (stored: T) => T): Promise<T> {
    const { keyValueStore, writeQueue, key, schema, onChange } = this.options;
    return writeQueue.enqueue(key, async () => {
      const record = change(await this.get());
      await keyValueStore.setItem(key, serializeRecord(record, schema));
      onChange();
      return record;
    });
  }
}
