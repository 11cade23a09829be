import type { z } from 'zod';

import type { KeyValueStore } from '@/services';

import { parseRecord, RecordNotFoundError, serializeRecord } from './record-codec';
import type { WriteQueue } from './write-queue';

// Bounds one native call and the parsing that follows it.
const READ_BATCH_SIZE = 100;

export interface RecordList<T> {
  records: T[];
  /** Ids of records that failed validation. They are left untouched. */
  unreadableIds: string[];
}

export interface CollectionOptions<T> {
  keyValueStore: KeyValueStore;
  writeQueue: WriteQueue;
  keyPrefix: string;
  schema: z.ZodType<T>;
  onChange(): void;
}

/** Records of one type, each stored as JSON under its own key. */
export class RecordCollection<T extends { id: string }> {
  constructor(private readonly options: CollectionOptions<T>) {}

  /** Resolves undefined for a missing record; rejects with UnreadableRecordError. */
  async find(id: string): Promise<T | undefined> {
    const key = this.getKey(id);
    const json = await this.options.keyValueStore.getItem(key);
    return json === null ? undefined : parseRecord(key, json, this.options.schema);
  }

  /** Like find, but rejects with RecordNotFoundError for a missing record. */
  async get(id: string): Promise<T> {
    const record = await this.find(id);
    if (!record) throw new RecordNotFoundError(this.getKey(id));
    return record;
  }

  async listIds(): Promise<string[]> {
    const { keyValueStore, keyPrefix } = this.options;
    const keys = await keyValueStore.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  /** Reads the records with the given ids, or all records. */
  list(ids?: readonly string[]): Promise<RecordList<T>> {
    return this.listFields(this.options.schema, ids);
  }

  /** Like list, but validates and returns only the fields of fieldSchema, which is faster. */
  async listFields<Fields>(
    fieldSchema: z.ZodType<Fields>,
    ids?: readonly string[],
  ): Promise<RecordList<Fields>> {
    const { keyValueStore, keyPrefix } = this.options;
    const keys = (ids ?? (await this.listIds())).map((id) => this.getKey(id));
    const result: RecordList<Fields> = { records: [], unreadableIds: [] };
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const entries = await keyValueStore.multiGet(keys.slice(index, index + READ_BATCH_SIZE));
      for (const [key, json] of entries) {
        if (json === null) continue;
        try {
          result.records.push(parseRecord(key, json, fieldSchema));
        } catch {
          result.unreadableIds.push(key.slice(keyPrefix.length));
        }
      }
    }
    return result;
  }

  /** Creates or replaces a record. */
  save(record: T): Promise<T> {
    return this.options.writeQueue.enqueue(this.getKey(record.id), () => this.write(record));
  }

  /** Applies change to the stored record, after every earlier write to that record. */
  update(id: string, change: (stored: T) => T | Promise<T>): Promise<T> {
    return this.options.writeQueue.enqueue(this.getKey(id), async () =>
      this.write(await change(await this.get(id))),
    );
  }

  remove(id: string): Promise<void> {
    const key = this.getKey(id);
    return this.options.writeQueue.enqueue(key, async () => {
      await this.options.keyValueStore.removeItem(key);
      this.options.onChange();
    });
  }

  private async write(record: T): Promise<T> {
    const { keyValueStore, schema, onChange } = this.options;
    await keyValueStore.setItem(this.getKey(record.id), serializeRecord(record, schema));
    onChange();
    return record;
  }

  private getKey(id: string): string {
    return this.options.keyPrefix + id;
  }
}
