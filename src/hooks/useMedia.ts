import { useMutation } from '@tanstack/react-query';

import { formatElapsed } from '@/core/format/durations';
import type { Measurement, MediaItem } from '@/core/records';
import { t } from '@/i18n';
import {
  addMediaItem,
  deleteMediaItem,
  editMediaItem,
  type MediaEdits,
} from '@/lib/media/media-items';
import { createMediaStamp } from '@/lib/media/media-stamp';
import { capturePhoto, importPhoto } from '@/lib/media/photos';
import { showToast } from '@/lib/toast';
import { useDependencies } from '@/providers/DependenciesProvider';
import type { ViewfinderHandle } from '@/services';

import { useRecorder } from './useRecorder';

/** A marker needs no toast, since its sheet opens. */
function announceNewItem(item: MediaItem | undefined): void {
  if (!item || item.type === 'marker') return;
  const offset = formatElapsed(item.tOffsetS);
  showToast({ message: t(`capture.saved.${item.addedAt ? 'later' : item.type}`, { offset }) });
}

/** Each function stamps its item at the moment of the call. */
export function useMediaCapture(measurement: Measurement) {
  const dependencies = useDependencies();
  const recorder = useRecorder();
  const createStamp = () => createMediaStamp(recorder, dependencies.clock, measurement);
  const { mutate, isPending } = useMutation({
    mutationFn: (store: () => Promise<MediaItem | undefined>) => store(),
    onSuccess: announceNewItem,
  });

  /** Returns an item that is not stored yet. */
  function createDraft(type: 'note' | 'marker'): MediaItem {
    return { ...createStamp(), id: dependencies.idGenerator.createId(), type };
  }

  return {
    isPending,
    createDraft,
    addMarker(onSuccess: (marker: MediaItem) => void) {
      const marker = createDraft('marker');
      mutate(() => addMediaItem(dependencies, marker), { onSuccess: () => onSuccess(marker) });
    },
    takePhoto(viewfinder: ViewfinderHandle, onSuccess: () => void) {
      const stamp = createStamp();
      mutate(() => capturePhoto(dependencies, stamp, viewfinder), { onSuccess });
    },
    choosePhoto() {
      const stamp = createStamp();
      mutate(() => importPhoto(dependencies, stamp));
    },
  };
}

export function useSaveMediaItem(item: MediaItem, isDraft: boolean) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (edits: MediaEdits) =>
      isDraft
        ? addMediaItem(dependencies, { ...item, ...edits })
        : editMediaItem(dependencies, item, edits),
    onSuccess: isDraft ? announceNewItem : undefined,
    meta: { hasInlineError: true },
  });
}

/** onDeleted also runs when the deletion has already unmounted the caller. */
export function useDeleteMediaItem(item: MediaItem, onDeleted: () => void) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: () => deleteMediaItem(dependencies, item),
    onSuccess: onDeleted,
  });
}
