const URI_PREFIX = 'memory://';

export const DEFAULT_FREE_BYTES = 64e9;

/** The files of one simulated phone, by absolute path. Directories are implicit. */
export class MemoryVolume {
  freeBytes: number | undefined = DEFAULT_FREE_BYTES;
  /** The largest number of bytes that one FileStore.readBytes call has returned. */
  maxReadByteCount = 0;
  private temporaryFileCount = 0;

  constructor(private readonly files = new Map<string, Uint8Array<ArrayBuffer>>()) {}

  /** Returns a view that is valid until the file changes; undefined when path is missing. */
  findFile(path: string): Uint8Array<ArrayBuffer> | undefined {
    return this.files.get(path);
  }

  getFile(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  /** Returns path itself when it is a file, otherwise every file below it. */
  listFiles(path: string): string[] {
    if (this.files.has(path)) return [path];
    return [...this.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  /** Takes ownership of the buffer of bytes. */
  setFile(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    this.files.set(path, bytes);
  }

  removeFile(path: string): void {
    this.files.delete(path);
  }

  /** Doubles the capacity when it runs out, so an append takes amortised constant time. */
  appendToFile(path: string, bytes: Uint8Array): void {
    const existing = this.files.get(path) ?? new Uint8Array(0);
    const byteCount = existing.length + bytes.length;
    let { buffer } = existing;
    if (byteCount > buffer.byteLength) {
      buffer = new ArrayBuffer(Math.max(byteCount, 2 * buffer.byteLength));
      new Uint8Array(buffer).set(existing);
    }
    const extended = new Uint8Array(buffer, 0, byteCount);
    extended.set(bytes, existing.length);
    this.setFile(path, extended);
  }

  /** Stores a copy of bytes outside both file stores and returns its URI. */
  createTemporaryFile(fileName: string, bytes: Uint8Array): string {
    const path = `/temporary/${this.temporaryFileCount++}/${fileName}`;
    this.setFile(path, new Uint8Array(bytes));
    return this.getUri(path);
  }

  getUri(path: string): string {
    return URI_PREFIX + path;
  }

  getPath(uri: string): string {
    return uri.slice(URI_PREFIX.length);
  }

  readUri(uri: string): Uint8Array<ArrayBuffer> {
    return this.getFile(this.getPath(uri));
  }

  clone(): MemoryVolume {
    const copy = new MemoryVolume();
    copy.temporaryFileCount = this.temporaryFileCount;
    this.files.forEach((bytes, path) => copy.setFile(path, bytes.slice()));
    return copy;
  }
}
