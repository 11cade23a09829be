import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { calibrationFailureSchema, deviceSnapshotSchema } from './device';

const calibrationBaseSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  device: deviceSnapshotSchema,
  offsetDb: z.number(),
  at: timestampSchema,
});

const calibratorReadingSchema = calibrationBaseSchema.extend({
  traceable: z.literal(true),
  passed: z.boolean(),
  failure: calibrationFailureSchema.optional(),
  nominalDb: z.number(),
  frequencyHz: z.int(),
  measuredDb: z.number(),
  calibratorModel: z.string().optional(),
  calibratorSerialNumber: z.string().optional(),
});
export type CalibratorReading = z.infer<typeof calibratorReadingSchema>;

const manualOffsetSchema = calibrationBaseSchema.extend({
  traceable: z.literal(false),
  passed: z.literal(false),
});

/** Immutable once saved. */
export const calibrationSchema = z.discriminatedUnion('traceable', [
  calibratorReadingSchema,
  manualOffsetSchema,
]);
export type Calibration = z.infer<typeof calibrationSchema>;
