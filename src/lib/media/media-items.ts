import sortBy from 'lodash/sortBy';

import type { MediaItem } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { getPhotoPath } from '@/lib/storage/paths';

type Records = Pick<Dependencies, 'records'>;

export type MediaEdits = Partial<Pick<MediaItem, 'text' | 'caption' | 'tOffsetS'>>;

/** Lists by offset; items added afterwards at the same offset follow in the order of adding. */
export async function listMediaItems({ records }: Records, measurementId: string) {
  const list = await records.getMediaItems(measurementId).list();
  return { ...list, records: sortBy(list.records, ['tOffsetS', ({ addedAt }) => addedAt ?? '']) };
}

/** Rejects with RecordNotFoundError when the item's measurement has been deleted. */
export async function addMediaItem({ records }: Records, item: MediaItem): Promise<MediaItem> {
  await records.measurements.get(item.measurementId);
  return records.getMediaItems(item.measurementId).save(item);
}

/** Changes only the edited fields, so a position that arrived meanwhile is kept. */
export function editMediaItem(
  { records }: Records,
  { id, measurementId }: MediaItem,
  edits: MediaEdits,
): Promise<MediaItem> {
  return records.getMediaItems(measurementId).update(id, (stored) => ({ ...stored, ...edits }));
}

/** Removes the record first, so a failure never leaves a photo record without its file. */
export async function deleteMediaItem(
  { records, dataFiles }: Pick<Dependencies, 'records' | 'dataFiles'>,
  { id, measurementId, fileName }: MediaItem,
): Promise<void> {
  await records.getMediaItems(measurementId).remove(id);
  if (fileName) dataFiles.remove(getPhotoPath(measurementId, fileName));
}
