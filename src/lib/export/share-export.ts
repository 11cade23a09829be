import { millisecondsInDay } from 'date-fns/constants';

import { throwIfAborted } from '@/lib/abort';
import type { Dependencies } from '@/lib/dependencies';

export const EXPORTS_DIRECTORY = 'exports';

// A receiving app may read a shared file long after the share sheet has closed.
const RETENTION_MS = millisecondsInDay;

export type ShareDependencies = Pick<
  Dependencies,
  'cacheFiles' | 'shareSheet' | 'clock' | 'idGenerator'
>;

export interface ExportFile {
  /** From buildFileName. */
  fileName: string;
  mimeType: string;
  /** Creates the file at path in cacheFiles. */
  write(path: string): Promise<void>;
  signal?: AbortSignal;
}

function removeExpiredExports({ cacheFiles, clock }: ShareDependencies): void {
  for (const directoryName of cacheFiles.listDirectory(EXPORTS_DIRECTORY)) {
    const ageMs = clock.getNow().getTime() - parseInt(directoryName, 10);
    if (Math.abs(ageMs) > RETENTION_MS) cacheFiles.remove(`${EXPORTS_DIRECTORY}/${directoryName}`);
  }
}

/** Writes a file to the cache and opens the share sheet. A failure or abort leaves no file. */
export async function shareExport(dependencies: ShareDependencies, file: ExportFile) {
  const { cacheFiles, shareSheet, clock, idGenerator } = dependencies;
  removeExpiredExports(dependencies);
  // One directory per export, so that a retry never overwrites a file that is being read.
  const directory = `${EXPORTS_DIRECTORY}/${clock.getNow().getTime()}-${idGenerator.createId()}`;
  const path = `${directory}/${file.fileName}`;
  try {
    await file.write(path);
    throwIfAborted(file.signal);
    await shareSheet.shareFile(cacheFiles.getUri(path), file.mimeType);
  } catch (error) {
    cacheFiles.remove(directory);
    throw error;
  }
}
