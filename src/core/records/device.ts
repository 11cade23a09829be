import { z } from 'zod';

import { deviceClassSchema, idSchema, timestampSchema } from './common';

const deviceKindSchema = z.enum(['builtin', 'usbClass2', 'class1Set', 'other']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

/** The operating system's signal path, which sets a built-in microphone's sensitivity. */
const builtInSourceSchema = z.enum([
  'iosMeasurement',
  'androidUnprocessed',
  'androidVoiceRecognition',
]);
export type BuiltInSource = z.infer<typeof builtInSourceSchema>;

export const calibrationFailureSchema = z.enum([
  'clipping',
  'wrongFrequency',
  'unstable',
  'offsetTooLarge',
]);
export type CalibrationFailure = z.infer<typeof calibrationFailureSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  kind: deviceKindSchema,
  /** The microphone catalogue entry. */
  modelId: z.string(),
  label: z.string(),
  /** The name that the operating system reports for the input. */
  inputName: z.string(),
  /** The class under which the model is supported, given a passing calibration. */
  deviceClass: deviceClassSchema,
  sampleRate: z.int(),
  channelIndex: z.int().nonnegative(),
  serialNumber: z.string().optional(),
  sensitivityMvPa: z.number().positive().optional(),
  sensFactorDb: z.number().optional(),
  builtInSource: builtInSourceSchema.optional(),
  /** The calibration in force. */
  lastCalibrationId: idSchema.optional(),
  /** Present when the latest calibration attempt failed. */
  failedAttempt: z.object({ failure: calibrationFailureSchema, at: timestampSchema }).optional(),
});
export type Device = z.infer<typeof deviceSchema>;

/** The device values at the time of a calibration or measurement. */
export const deviceSnapshotSchema = deviceSchema
  .omit({ lastCalibrationId: true, failedAttempt: true })
  .extend({
    /** dB SPL = dBFS + fullScaleDb, at nominal sensitivity and before the calibration offset. 0 if unknown. */
    fullScaleDb: z.number(),
  });
export type DeviceSnapshot = z.infer<typeof deviceSnapshotSchema>;
