import type { Measurement, MediaItem } from '@/core/records';
import type { Recorder } from '@/lib/recording/recorder';
import { isRecorderBusy } from '@/lib/recording/recorder-state';
import type { Clock } from '@/services';

/** The fields that tie a media item to a moment of a measurement. */
export type MediaStamp = Pick<MediaItem, 'measurementId' | 'tOffsetS' | 'addedAt'>;

/** Stamps the present offset of a measurement in progress, or the end of one that has ended. */
export function createMediaStamp(
  recorder: Recorder,
  clock: Clock,
  { id: measurementId, spanS }: Pick<Measurement, 'id' | 'spanS'>,
): MediaStamp {
  const state = recorder.store.getState();
  return isRecorderBusy(state) && state.measurement?.id === measurementId
    ? { measurementId, tOffsetS: recorder.getOffsetS() }
    : { measurementId, tOffsetS: spanS, addedAt: clock.getNow().toISOString() };
}
