import { z } from 'zod';

import { freqWeightingSchema, timeWeightingSchema } from './common';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const settingsSchema = z.object({
  units: unitSystemSchema,
  defaultFreqWeighting: freqWeightingSchema,
  defaultTimeWeighting: timeWeightingSchema,
  calibratorLevelDb: z.number(),
  calibratorModel: z.string().optional(),
  calibratorSerialNumber: z.string().optional(),
  isBackgroundAudioEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  defaultFreqWeighting: 'A',
  defaultTimeWeighting: 'F',
  calibratorLevelDb: 94,
  isBackgroundAudioEnabled: true,
};
