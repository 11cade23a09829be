import { z } from 'zod';

import { formatDecimal, parseDecimal } from '@/core/format/numbers';
import { MAX_NAME_LENGTH } from '@/core/records';
import { t } from '@/i18n';

export interface DecimalRange {
  min: number;
  max: number;
  /** Printed after max in messages. */
  unit?: string;
  isInteger?: boolean;
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, t('common.validation.tooLong', { maxLength }));
}

/** Trimmed text of 1 to MAX_NAME_LENGTH characters. */
export const nameFieldSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  t('common.validation.nameRequired'),
);

/** Trims the text; blank text becomes undefined. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength).transform((text) => text || undefined);
}

function formatBound(bound: number): string {
  const [, fractionDigits = ''] = String(bound).split('.');
  return formatDecimal(bound, fractionDigits.length);
}

function parseInRange(text: string, range: DecimalRange, context: z.RefinementCtx): number {
  function reject(reason: 'notNumber' | 'notInteger' | 'range') {
    const min = formatBound(range.min);
    const max = [formatBound(range.max), range.unit].filter(Boolean).join(' ');
    context.addIssue({ code: 'custom', message: t(`common.validation.${reason}`, { min, max }) });
    return z.NEVER;
  }

  const value = parseDecimal(text);
  if (value === undefined) return reject('notNumber');
  if (value < range.min || value > range.max) return reject('range');
  if (range.isInteger && !Number.isInteger(value)) return reject('notInteger');
  return value;
}

/** Turns typed text into a number within range. */
export function createDecimalSchema(range: DecimalRange) {
  return z.string().transform((text, context) => parseInRange(text, range, context));
}

/** Like createDecimalSchema, but blank text becomes undefined. */
export function createOptionalDecimalSchema(range: DecimalRange) {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseInRange(text, range, context) : undefined));
}
