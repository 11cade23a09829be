import { z } from 'zod';

/** Ids become storage keys and directory names, so they exclude separators and dots. */
export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

/** An instant in ISO 8601, UTC. */
export const timestampSchema = z.iso.datetime();

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const freqWeightingSchema = z.enum(['A', 'C', 'Z']);
export type FreqWeighting = z.infer<typeof freqWeightingSchema>;

export const timeWeightingSchema = z.enum(['F', 'S', 'I']);
export type TimeWeighting = z.infer<typeof timeWeightingSchema>;

export const deviceClassSchema = z.literal([1, 2, 'indicative']);
export type DeviceClass = z.infer<typeof deviceClassSchema>;

export const tierSchema = z.enum(['free', 'premium']);
export type Tier = z.infer<typeof tierSchema>;

export const positionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().optional(),
});
export type Position = z.infer<typeof positionSchema>;
