import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Measurement, type MediaItem } from '@/core/records';
import { t } from '@/i18n';
import { createOptionalTextSchema } from '@/lib/forms/field-schemas';
import { createOffsetSchema } from '@/lib/measurements/range-form';
import { formatRangeTime } from '@/lib/measurements/range-times';

import type { MediaEdits } from './media-items';

const MAX_TEXT_LENGTHS = { photo: 200, note: MAX_NOTE_LENGTH, marker: MAX_NAME_LENGTH };

export interface MediaFormValues {
  text: string;
  time: string;
}

/** A photo's caption, a note's text or a marker's name. */
export function getMediaText({ type, caption, text }: MediaItem): string | undefined {
  return type === 'photo' ? caption : text;
}

/** The offset of an item captured on site is evidence and never changes. */
export function isOffsetEditable({ addedAt }: MediaItem): boolean {
  return addedAt !== undefined;
}

export function getMediaFormValues(measurement: Measurement, item: MediaItem): MediaFormValues {
  return {
    text: getMediaText(item) ?? '',
    time: formatRangeTime(measurement, item.tOffsetS, 'elapsed'),
  };
}

export function createMediaSchema(measurement: Measurement, item: MediaItem) {
  const fieldsSchema = z.object({
    text: createOptionalTextSchema(MAX_TEXT_LENGTHS[item.type]).refine(
      (text) => item.type !== 'note' || text !== undefined,
      t('capture.sheet.noteRequired'),
    ),
    time: isOffsetEditable(item)
      ? createOffsetSchema(measurement, 'elapsed', item.tOffsetS)
      : z.string().transform(() => item.tOffsetS),
  });
  return fieldsSchema.transform(({ text, time: tOffsetS }): MediaEdits =>
    item.type === 'photo' ? { caption: text, tOffsetS } : { text, tOffsetS },
  );
}
