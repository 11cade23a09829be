import type { KeyValueStore } from '@/services';

import { WriteFaults } from './write-faults';

export interface MemoryKeyValueStore extends KeyValueStore {
  /** Direct access, which bypasses fault injection. */
  items: Map<string, string>;
}

export function createMemoryKeyValueStore(
  items = new Map<string, string>(),
  writeFaults = new WriteFaults(),
): MemoryKeyValueStore {
  function deleteItem(key: string): void {
    writeFaults.checkWrite('removeItem', key);
    items.delete(key);
  }

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      writeFaults.checkWrite('setItem', key);
      items.set(key, value);
    },
    removeItem: async (key) => deleteItem(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach(deleteItem),
  };
}
