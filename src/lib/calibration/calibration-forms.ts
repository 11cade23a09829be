import { z } from 'zod';

import { formatPlainDecimal } from '@/core/format/numbers';
import { MAX_NAME_LENGTH } from '@/core/records';
import {
  createDecimalSchema,
  createOptionalTextSchema,
  type DecimalRange,
} from '@/lib/forms/field-schemas';

export const DEFAULT_FREQUENCY_HZ = 1000;

const CALIBRATOR_LEVEL_RANGE: DecimalRange = { min: 70, max: 140, unit: 'dB' };

// Below 100 Hz a 125 ms block holds too few cycles to resolve ±0.1 dB.
const FREQUENCY_RANGE: DecimalRange = { min: 100, max: 10000, unit: 'Hz', isInteger: true };

/** Keeps a certificate's second decimal, as in 93.85. */
export function formatNominalLevel(nominalDb: number): string {
  return Number.isInteger(nominalDb) ? formatPlainDecimal(nominalDb, 1) : String(nominalDb);
}

export const calibratorFormSchema = z.object({
  nominalDb: createDecimalSchema(CALIBRATOR_LEVEL_RANGE),
  frequencyHz: createDecimalSchema(FREQUENCY_RANGE),
  calibratorModel: createOptionalTextSchema(MAX_NAME_LENGTH),
  calibratorSerialNumber: createOptionalTextSchema(MAX_NAME_LENGTH),
});

/** The built-in microphone's offset is a correction; another input's is its full-scale level. */
export const manualOffsetFormSchemas = {
  builtin: z.object({ offsetDb: createDecimalSchema({ min: -40, max: 40, unit: 'dB' }) }),
  other: z.object({ offsetDb: createDecimalSchema({ min: 60, max: 180, unit: 'dB' }) }),
};
