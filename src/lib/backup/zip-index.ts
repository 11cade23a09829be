import { strFromU8 } from 'fflate';

import type { FileStore } from '@/services';

import { BackupError } from './backup-error';

// fflate's streaming reader ends an entry at the first byte sequence that resembles a zip
// signature, which photos can contain. The central directory gives the true bounds.
// Field offsets: PKWARE APPNOTE 4.3.7, 4.3.12 and 4.3.16.

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_DIRECTORY_BYTE_COUNT = 16 * 1024 * 1024;

export interface ZipEntry {
  path: string;
  crc32: number;
  sizeBytes: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function findHeader(bytes: Uint8Array, { signature, byteCount }: typeof LOCAL_HEADER) {
  const view = createView(bytes);
  return bytes.length >= byteCount && view.getUint32(0, true) === signature ? view : undefined;
}

function readDirectory(files: FileStore, archivePath: string): Uint8Array {
  const endOffset = Math.max(0, files.getSizeBytes(archivePath) - END_RECORD.byteCount);
  const end = findHeader(files.readBytes(archivePath, endOffset, END_RECORD.byteCount), END_RECORD);
  if (!end) {
    const isZip = findHeader(files.readBytes(archivePath, 0, LOCAL_HEADER.byteCount), LOCAL_HEADER);
    throw new BackupError(isZip ? 'truncated' : 'foreign');
  }
  const byteCount = end.getUint32(12, true);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) throw new BackupError('foreign');
  return files.readBytes(archivePath, end.getUint32(16, true), byteCount);
}

/** Lists an archive's entries without reading their contents. */
export function readZipEntries(files: FileStore, archivePath: string): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let remaining = readDirectory(files, archivePath);
  while (remaining.length > 0) {
    const header = findHeader(remaining, DIRECTORY_HEADER);
    if (!header) throw new BackupError('altered');
    const pathEnd = DIRECTORY_HEADER.byteCount + header.getUint16(28, true);
    entries.push({
      path: strFromU8(remaining.subarray(DIRECTORY_HEADER.byteCount, pathEnd)),
      crc32: header.getInt32(16, true),
      sizeBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraByteCount = header.getUint16(30, true) + header.getUint16(32, true);
    remaining = remaining.subarray(pathEnd + extraByteCount);
  }
  return entries;
}

export function readContentOffset(files: FileStore, archivePath: string, entry: ZipEntry): number {
  const bytes = files.readBytes(archivePath, entry.headerOffset, LOCAL_HEADER.byteCount);
  const header = findHeader(bytes, LOCAL_HEADER);
  if (!header) throw new BackupError('altered');
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}
