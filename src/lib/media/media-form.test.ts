import type { MediaItem } from '@/core/records';

import { createMediaSchema, getMediaFormValues, type MediaFormValues } from './media-form';
import { buildMeasurement, buildMediaItem } from '../../../tests/support/record-builders';

const ADDED_LATER = { addedAt: '2027-01-11T09:00:00.000Z', tOffsetS: 60 };

function parseForm(overrides: Partial<MediaItem>, values: Partial<MediaFormValues>) {
  const measurement = buildMeasurement({ spanS: 60 });
  const item = buildMediaItem(overrides);
  const { data, error } = createMediaSchema(measurement, item).safeParse({
    ...getMediaFormValues(measurement, item),
    ...values,
  });
  return { edits: data, message: error?.issues[0].message };
}

describe('createMediaSchema', () => {
  it('accepts a note of 2,000 characters', () => {
    expect(parseForm({}, { text: 'a'.repeat(2000) }).edits?.text).toHaveLength(2000);
  });

  it('rejects a note of 2,001 characters', () => {
    expect(parseForm({}, { text: 'a'.repeat(2001) }).message).toBe('Use 2,000 characters or fewer');
  });

  it('rejects a blank note', () => {
    expect(parseForm({}, { text: ' \n' }).message).toBe('Type a note');
  });

  it('removes a caption that was cleared', () => {
    const { edits } = parseForm({ type: 'photo', caption: 'Chillers' }, { text: '' });
    expect(edits).toStrictEqual({ caption: undefined, tOffsetS: 20 });
  });

  it('keeps the offset of an item captured on site', () => {
    expect(parseForm({ tOffsetS: 20.125 }, { time: '0:05' }).edits?.tOffsetS).toBe(20.125);
  });

  it('moves an item added afterwards to the typed time', () => {
    expect(parseForm(ADDED_LATER, { time: ' 0,05' }).edits?.tOffsetS).toBe(5);
  });

  it('rejects a time after the end', () => {
    expect(parseForm(ADDED_LATER, { time: '1:01' }).message).toContain('01:00');
  });
});
