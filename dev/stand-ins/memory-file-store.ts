import type { FileStore } from '@/services';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { MemoryVolume } from './memory-volume';
import { WriteFaults } from './write-faults';

export function createMemoryFileStore(
  volume = new MemoryVolume(),
  rootDirectory = '/data',
  writeFaults = new WriteFaults(),
): FileStore {
  const resolvePath = (path: string) => (path ? `${rootDirectory}/${path}` : rootDirectory);
  const listFiles = (path: string) => volume.listFiles(resolvePath(path));

  return {
    exists: (path) => listFiles(path).length > 0,
    getSizeBytes: (path) => sumBy(listFiles(path), (filePath) => volume.getFile(filePath).length),
    listDirectory(path) {
      const prefixLength = resolvePath(path).length + 1;
      const names = listFiles(path).map((filePath) => filePath.slice(prefixLength).split('/')[0]);
      return uniq(names).filter((name) => name !== '');
    },
    readBytes(path, byteOffset, byteCount) {
      const bytes = volume.getFile(resolvePath(path)).slice(byteOffset, byteOffset + byteCount);
      volume.maxReadByteCount = Math.max(volume.maxReadByteCount, bytes.length);
      return bytes;
    },
    appendBytes(path, bytes) {
      const error = writeFaults.registerWrite('appendBytes', path);
      if (!error) return volume.appendToFile(resolvePath(path), bytes);
      const writtenByteCount = Math.floor(bytes.length * writeFaults.partialAppendFraction);
      if (writtenByteCount > 0) {
        volume.appendToFile(resolvePath(path), bytes.subarray(0, writtenByteCount));
      }
      throw error;
    },
    async importFile(sourceUri, path) {
      writeFaults.checkWrite('importFile', path);
      const bytes = volume.readUri(sourceUri);
      volume.removeFile(volume.getPath(sourceUri));
      volume.setFile(resolvePath(path), bytes);
    },
    remove(path) {
      writeFaults.checkWrite('remove', path);
      listFiles(path).forEach((filePath) => volume.removeFile(filePath));
    },
    getUri: (path) => volume.getUri(resolvePath(path)),
    getFreeBytes: () => volume.freeBytes,
  };
}
