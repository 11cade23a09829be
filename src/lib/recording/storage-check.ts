import { BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { RECORD_BYTE_COUNT } from '@/core/sample-file';

const LOW_STORAGE_BYTES = 200e6;
// The margin covers the per-minute summary files.
const BYTES_PER_SECOND = RECORD_BYTE_COUNT * BLOCKS_PER_SECOND * 1.1;

export interface StorageCheck {
  status: 'ok' | 'low' | 'insufficient';
  freeBytes: number;
  /** The duration that fits in the free storage. */
  capacityS: number;
}

export function checkStorage(freeBytes: number, plannedDurationS = 0): StorageCheck {
  const capacityS = Math.floor(freeBytes / BYTES_PER_SECOND);
  if (plannedDurationS > capacityS) return { status: 'insufficient', freeBytes, capacityS };
  return { status: freeBytes < LOW_STORAGE_BYTES ? 'low' : 'ok', freeBytes, capacityS };
}
