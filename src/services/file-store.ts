/** Files under one root directory. Paths are relative and use '/'. No write is atomic. */
export interface FileStore {
  exists(path: string): boolean;
  /** Returns the size of a file or a directory tree ('' is the root); 0 when path is missing. */
  getSizeBytes(path: string): number;
  /** Returns the names of a directory's entries ('' is the root); none when path is missing. */
  listDirectory(path: string): string[];
  /** Returns up to byteCount bytes in a new buffer. Throws when the file is missing. */
  readBytes(path: string, byteOffset: number, byteCount: number): Uint8Array<ArrayBuffer>;
  /** Creates the file and its parent directories when they are missing. */
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Moves a file that another service or store produced to path, replacing any file there. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Removes a file or a directory tree; does nothing when path is missing. */
  remove(path: string): void;
  /** Returns a URI that images and other services can read. Never store it. */
  getUri(path: string): string;
  getFreeBytes(): number | undefined;
}
