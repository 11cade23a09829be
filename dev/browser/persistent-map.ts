import { createStore, delMany, entries, setMany, type UseStore } from 'idb-keyval';

const SAVE_DELAY_MS = 100;

/** A Map that copies its changes to an IndexedDB database shortly after they are made. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly changedKeys = new Set<string>();
  private readonly store: UseStore;

  constructor(
    databaseName: string,
    private readonly isPersistent: (key: string) => boolean = () => true,
  ) {
    super();
    this.store = createStore(databaseName, 'entries');
  }

  async load(): Promise<void> {
    for (const [key, value] of await entries<string, Value>(this.store)) super.set(key, value);
  }

  override set(key: string, value: Value): this {
    this.markChanged(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.markChanged(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) this.delete(key);
  }

  /** Resolves when every change so far is in the database. */
  async save(): Promise<void> {
    const changedEntries = [...this].filter(([key]) => this.changedKeys.has(key));
    const removedKeys = [...this.changedKeys].filter((key) => !this.has(key));
    this.changedKeys.clear();
    // IndexedDB commits the transactions of one store in order, so this follows earlier saves.
    await Promise.all([setMany(changedEntries, this.store), delMany(removedKeys, this.store)]);
  }

  private markChanged(key: string): void {
    if (!this.isPersistent(key)) return;
    if (this.changedKeys.size === 0) setTimeout(() => void this.save(), SAVE_DELAY_MS);
    this.changedKeys.add(key);
  }
}
