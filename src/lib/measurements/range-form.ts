import { z } from 'zod';

import { coversWholeSpan, findRangeProblem } from '@/core/levels';
import type { ExcludedRange, Measurement } from '@/core/records';
import { t } from '@/i18n';
import { createOptionalTextSchema } from '@/lib/forms/field-schemas';

import { formatRangeTime, parseRangeTime, TIME_BASES, type TimeBase } from './range-times';

const MAX_REASON_LENGTH = 200;

export interface RangeFormContext {
  measurement: Measurement;
  /** The range whose values the form starts with. */
  range: ExcludedRange;
  otherRanges: readonly ExcludedRange[];
}

export function formatMeasurementBounds(measurement: Measurement, timeBase: TimeBase) {
  return {
    from: formatRangeTime(measurement, 0, timeBase),
    to: formatRangeTime(measurement, measurement.spanS, timeBase),
  };
}

/** Turns a typed time into an offset inside the measurement. See parseRangeTime for currentS. */
export function createOffsetSchema(measurement: Measurement, timeBase: TimeBase, currentS: number) {
  const bounds = formatMeasurementBounds(measurement, timeBase);
  return z
    .string()
    .transform((text) => parseRangeTime(measurement, text, timeBase, currentS))
    .pipe(
      z
        .number(t('edit.rangeSheet.invalidTime', { example: bounds.to }))
        .min(0, t('edit.rangeSheet.outside', bounds))
        .max(measurement.spanS, t('edit.rangeSheet.outside', bounds)),
    );
}

export function createRangeSchema({ measurement, range, otherRanges }: RangeFormContext) {
  const { spanS } = measurement;
  const fieldsSchema = z.object({
    timeBase: z.enum(TIME_BASES),
    fromS: z.string(),
    toS: z.string(),
    reason: createOptionalTextSchema(MAX_REASON_LENGTH),
  });

  return fieldsSchema.transform((values, context): ExcludedRange => {
    const { timeBase, reason } = values;

    function reject(fieldName: 'fromS' | 'toS', message: string): undefined {
      context.addIssue({ code: 'custom', path: [fieldName], message });
    }

    function parseField(fieldName: 'fromS' | 'toS'): number | undefined {
      const offsetSchema = createOffsetSchema(measurement, timeBase, range[fieldName]);
      const { data: offsetS, error } = offsetSchema.safeParse(values[fieldName]);
      return error ? reject(fieldName, error.issues[0].message) : offsetS;
    }

    const fromS = parseField('fromS');
    const toS = parseField('toS');
    if (fromS === undefined || toS === undefined) return z.NEVER;
    if (findRangeProblem({ fromS, toS }, spanS) === 'reversed') {
      reject('toS', t('edit.rangeSheet.reversed'));
    } else if (coversWholeSpan([...otherRanges, { fromS, toS }], spanS)) {
      reject('toS', t('edit.rangeSheet.coversAll'));
    }
    return { fromS, toS, ...(reason && { reason }) };
  });
}

export type RangeFormValues = z.input<ReturnType<typeof createRangeSchema>>;
