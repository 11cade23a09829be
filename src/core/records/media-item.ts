import { z } from 'zod';

import { idSchema, MAX_NOTE_LENGTH, positionSchema, timestampSchema } from './common';

export const mediaItemSchema = z.object({
  id: idSchema,
  measurementId: idSchema,
  type: z.enum(['photo', 'note', 'marker']),
  tOffsetS: z.number().nonnegative(),
  /** Present when the item was added after the measurement ended. */
  addedAt: timestampSchema.optional(),
  /** A photo's file in the measurement's directory. */
  fileName: z
    .string()
    .regex(/^[A-Za-z0-9_-]+\.jpg$/)
    .optional(),
  /** A note's text or a marker's name. */
  text: z.string().max(MAX_NOTE_LENGTH).optional(),
  caption: z.string().optional(),
  location: positionSchema.optional(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;
