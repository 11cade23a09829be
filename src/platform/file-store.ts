import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/services';

function withHandle<Result>(file: File, mode: FileMode, action: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return action(handle);
  } finally {
    handle.close();
  }
}

export function createNativeFileStore(root: Directory): FileStore {
  const getFile = (path: string) => new File(root, path);
  const getDirectory = (path: string) => (path === '' ? root : new Directory(root, path));

  /** exists is false on a File that names a directory, and the reverse. */
  function findEntry(path: string): File | Directory | undefined {
    const directory = getDirectory(path);
    if (directory.exists) return directory;
    const file = getFile(path);
    return file.exists ? file : undefined;
  }

  return {
    exists: (path) => findEntry(path) !== undefined,
    getSizeBytes: (path) => findEntry(path)?.size ?? 0,
    listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    readBytes: (path, byteOffset, byteCount) =>
      withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = byteOffset;
        return handle.readBytes(byteCount);
      }),
    appendBytes(path, bytes) {
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
    async importFile(sourceUri, path) {
      const target = getFile(path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(target, { overwrite: true });
    },
    remove: (path) => findEntry(path)?.delete(),
    getUri: (path) => getFile(path).uri,
    getFreeBytes: () => Paths.availableDiskSpace ?? undefined,
  };
}
