export interface StorageWrite {
  /** Counts from 0 over both file stores and the key-value store. */
  index: number;
  operation: 'appendBytes' | 'importFile' | 'remove' | 'setItem' | 'removeItem';
  /** The path or key. */
  target: string;
}

/** Decides which storage writes fail. */
export class WriteFaults {
  writeCount = 0;
  /** The fraction of its bytes that a failing append still writes. */
  partialAppendFraction = 0;
  private shouldFail?: (write: StorageWrite) => boolean;

  failWhen(shouldFail: (write: StorageWrite) => boolean): void {
    this.shouldFail = shouldFail;
  }

  clear(): void {
    this.shouldFail = undefined;
  }

  /** Counts a write and returns its error when it must fail. */
  registerWrite(operation: StorageWrite['operation'], target: string): Error | undefined {
    const index = this.writeCount++;
    if (!this.shouldFail?.({ index, operation, target })) return undefined;
    return new Error(`Injected failure of write ${index}: ${operation}(${target})`);
  }

  /** Counts a write and throws when it must fail. */
  checkWrite(operation: StorageWrite['operation'], target: string): void {
    const error = this.registerWrite(operation, target);
    if (error) throw error;
  }
}
