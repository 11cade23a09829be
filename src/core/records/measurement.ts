import { z } from 'zod';

import { calibrationSchema } from './calibration';
import {
  deviceClassSchema,
  freqWeightingSchema,
  idSchema,
  nameSchema,
  positionSchema,
  tierSchema,
  timestampSchema,
  timeWeightingSchema,
} from './common';
import { deviceSnapshotSchema } from './device';
import { resultsSchema } from './results';

const measurementStateSchema = z.enum(['running', 'paused', 'stopped', 'interrupted']);

const interruptionCauseSchema = z.enum([
  'disconnected',
  'inputChanged',
  'call',
  'silenced',
  'audioError',
  'writeFailed',
  'background',
  'appKilled',
]);
export type InterruptionCause = z.infer<typeof interruptionCauseSchema>;

export const excludedRangeSchema = z.object({
  fromS: z.number().nonnegative(),
  toS: z.number().positive(),
  reason: z.string().optional(),
});
export type ExcludedRange = z.infer<typeof excludedRangeSchema>;

/** Stored in SI units whatever the display units are. */
const metadataSchema = z.object({
  operator: z.string().optional(),
  weather: z.string().optional(),
  windSpeedMps: z.number().optional(),
  temperatureC: z.number().optional(),
  heightM: z.number().optional(),
  distanceM: z.number().optional(),
  freeText: z.string().optional(),
});
export type Metadata = z.infer<typeof metadataSchema>;

export const measurementSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  deviceId: idSchema,
  device: deviceSnapshotSchema,
  calibrationId: idSchema.optional(),
  /** A copy of the calibration whose offsetDb is included in the sample file. */
  calibration: calibrationSchema.optional(),
  deviceClass: deviceClassSchema,
  freqWeighting: freqWeightingSchema,
  timeWeighting: timeWeightingSchema,
  tierAtStart: tierSchema,
  state: measurementStateSchema,
  interruption: z.object({ cause: interruptionCauseSchema, at: timestampSchema }).optional(),
  /** The instant of sample record 0. */
  startedAt: timestampSchema,
  /** IANA name of the site's time zone. */
  timeZone: z.string(),
  /** Time covered by every sample record. */
  spanS: z.number().nonnegative(),
  /** spanS without pauses and gaps. */
  durationS: z.number().nonnegative(),
  plannedDurationS: z.int().positive().optional(),
  startDelayS: z.int().nonnegative().optional(),
  overloadCount: z.int().nonnegative(),
  location: positionSchema.optional(),
  metadata: metadataSchema,
  excludedRanges: z.array(excludedRangeSchema),
  /** LAeq limit. */
  limitDb: z.number().optional(),
  sourceAssessment: z
    .object({ residualMeasurementId: idSchema, characterCorrectionDb: z.number().optional() })
    .optional(),
  /** Absent until the measurement has ended. */
  results: resultsSchema.optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** Returns true while the measurement is running or paused. */
export function isInProgress({ state }: Pick<Measurement, 'state'>): boolean {
  return state === 'running' || state === 'paused';
}
