import noop from 'lodash/noop';

import type { MediaItem } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { getPhotoPath } from '@/lib/storage/paths';
import type { ViewfinderHandle } from '@/services';

import { addMediaItem } from './media-items';
import type { MediaStamp } from './media-stamp';

/** Enough to read a rating plate when zoomed. */
export const STORED_PHOTO_MAX_EDGE_PX = 2048;

type PhotoStorage = Pick<
  Dependencies,
  'records' | 'dataFiles' | 'cacheFiles' | 'imageProcessor' | 'idGenerator'
>;

/** A FileStore removes only its own files, so the file is moved into cacheFiles first. */
async function removeTemporaryFile({ cacheFiles }: PhotoStorage, uri: string, path: string) {
  await cacheFiles.importFile(uri, path);
  cacheFiles.remove(path);
}

/** Stores a resized copy of the temporary file sourceUri, and removes that file. */
async function storePhoto(storage: PhotoStorage, stamp: MediaStamp, sourceUri: string) {
  const { dataFiles, imageProcessor, idGenerator } = storage;
  const id = idGenerator.createId();
  const fileName = `${id}.jpg`;
  const path = getPhotoPath(stamp.measurementId, fileName);
  try {
    const resizedUri = await imageProcessor
      .resizeToFile(sourceUri, { maxEdgePx: STORED_PHOTO_MAX_EDGE_PX, format: 'jpeg' })
      .catch((cause) => {
        throw new UserFacingError(t('capture.camera.unreadableImage'), { cause });
      });
    await dataFiles.importFile(resizedUri, path);
    return await addMediaItem(storage, { ...stamp, id, type: 'photo', fileName });
  } catch (error) {
    dataFiles.remove(path);
    throw error;
  } finally {
    // On a failure the file stays in the system's cache, which the system evicts.
    await removeTemporaryFile(storage, sourceUri, fileName).catch(noop);
  }
}

/** Resolves once the photo is stored. Its position is added when a fix arrives. */
export async function capturePhoto(
  dependencies: PhotoStorage & Pick<Dependencies, 'locationSource'>,
  stamp: MediaStamp,
  viewfinder: ViewfinderHandle,
): Promise<MediaItem> {
  const fix = dependencies.locationSource.getPosition();
  const sourceUri = await viewfinder.takePhoto().catch((cause) => {
    throw new UserFacingError(t('capture.camera.failed'), { cause });
  });
  const photo = await storePhoto(dependencies, stamp, sourceUri);

  const mediaItems = dependencies.records.getMediaItems(photo.measurementId);
  fix
    .then((location) => location && mediaItems.update(photo.id, (item) => ({ ...item, location })))
    // The photo was deleted meanwhile, or stays without a position.
    .catch(noop);
  return photo;
}

/** Resolves undefined when the user cancels. The photo has no position: it was taken elsewhere. */
export async function importPhoto(
  dependencies: PhotoStorage & Pick<Dependencies, 'documentPicker'>,
  stamp: MediaStamp,
): Promise<MediaItem | undefined> {
  const document = await dependencies.documentPicker.pickDocument(['image/*']);
  return document && storePhoto(dependencies, stamp, document.uri);
}

/** Returns undefined when the photo's file is missing. */
export function findPhotoUri(
  { dataFiles }: Pick<Dependencies, 'dataFiles'>,
  { measurementId, fileName }: Pick<MediaItem, 'measurementId' | 'fileName'>,
): string | undefined {
  const path = fileName && getPhotoPath(measurementId, fileName);
  return path && dataFiles.exists(path) ? dataFiles.getUri(path) : undefined;
}
