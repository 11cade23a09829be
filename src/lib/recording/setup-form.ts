import { z } from 'zod';

import { parseDecimal } from '@/core/format/numbers';
import { freqWeightingSchema, timeWeightingSchema } from '@/core/records';
import { t } from '@/i18n';
import { nameFieldSchema } from '@/lib/forms/field-schemas';
import { limitFieldSchema } from '@/lib/forms/limit-field';

export const DURATION_PRESETS_S = [60, 300, 900];
export const START_DELAYS_S = [0, 5, 10, 30];
export const DURATION_UNITS = ['s', 'min', 'h'] as const;

const SECONDS_PER_UNIT = { s: 1, min: 60, h: 3600 };
const MAX_PLANNED_DURATION_S = 24 * SECONDS_PER_UNIT.h;

const durationSchema = z.object({
  /** A number is a preset in seconds. */
  choice: z.union([z.literal(['open', 'custom']), z.number()]),
  customLength: z.string(),
  customUnit: z.enum(DURATION_UNITS),
});
export type DurationValues = z.infer<typeof durationSchema>;

/** Returns undefined for an open duration and for a custom one outside 1 s to 24 h. */
export function getPlannedDurationS(duration: DurationValues): number | undefined {
  const { choice, customLength, customUnit } = duration;
  if (choice !== 'custom') return choice === 'open' ? undefined : choice;
  const durationS = (parseDecimal(customLength) ?? 0) * SECONDS_PER_UNIT[customUnit];
  return durationS >= 1 && durationS <= MAX_PLANNED_DURATION_S ? Math.round(durationS) : undefined;
}

export function toDurationValues(plannedDurationS: number | undefined): DurationValues {
  if (plannedDurationS === undefined || DURATION_PRESETS_S.includes(plannedDurationS)) {
    return { choice: plannedDurationS ?? 'open', customLength: '', customUnit: 'min' };
  }
  const customUnit =
    (['h', 'min'] as const).find((unit) => plannedDurationS % SECONDS_PER_UNIT[unit] === 0) ?? 's';
  const customLength = String(plannedDurationS / SECONDS_PER_UNIT[customUnit]);
  return { choice: 'custom', customLength, customUnit };
}

export const setupFormSchema = z
  .object({
    name: nameFieldSchema,
    freqWeighting: freqWeightingSchema,
    timeWeighting: timeWeightingSchema,
    duration: durationSchema.refine(
      (duration) => duration.choice !== 'custom' || getPlannedDurationS(duration) !== undefined,
      { path: ['customLength'], message: t('setup.duration.invalid') },
    ),
    startDelayS: z.number(),
    limitDb: limitFieldSchema,
  })
  .transform(({ duration, ...fields }) => ({
    ...fields,
    plannedDurationS: getPlannedDurationS(duration),
  }));

export type SetupFormValues = z.input<typeof setupFormSchema>;
export type SetupFormOutput = z.output<typeof setupFormSchema>;
