import { z } from 'zod';

import { coversWholeSpan } from '@/core/levels';
import {
  excludedRangeSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type Measurement,
  type UnitSystem,
} from '@/core/records';
import { convertFromSi, convertToSi, getUnitSymbol } from '@/core/units';
import { t } from '@/i18n';
import {
  createOptionalDecimalSchema,
  createOptionalTextSchema,
  nameFieldSchema,
} from '@/lib/forms/field-schemas';
import { limitFieldSchema } from '@/lib/forms/limit-field';

import { QUANTITY_FIELDS, type QuantityFieldName } from './quantity-fields';
import type { MeasurementEdits } from './save-edits';

const MAX_WEATHER_LENGTH = 200;

export const TEXT_CONDITION_SCHEMAS = {
  operator: createOptionalTextSchema(MAX_NAME_LENGTH),
  weather: createOptionalTextSchema(MAX_WEATHER_LENGTH),
};
export type TextConditionName = keyof typeof TEXT_CONDITION_SCHEMAS;

/** Parses a value typed in the display unit to SI. */
function createQuantitySchema(
  name: QuantityFieldName,
  storedSi: number | undefined,
  units: UnitSystem,
) {
  const { quantity, minSi, maxSi } = QUANTITY_FIELDS[name];
  const toDisplay = (siValue: number) => convertFromSi(siValue, quantity, units);
  const unit = getUnitSymbol(quantity, units);
  const range = { min: toDisplay(minSi), max: toDisplay(maxSi), unit };

  return createOptionalDecimalSchema(range).transform((displayValue) => {
    if (displayValue === undefined) return undefined;
    // The field shows a rounded value, so converting it back would alter an untouched one.
    if (storedSi !== undefined && displayValue === toDisplay(storedSi)) return storedSi;
    return Math.min(convertToSi(displayValue, quantity, units), maxSi);
  });
}

export function createEditSchema({ metadata, spanS }: Measurement, units: UnitSystem) {
  return z
    .object({
      name: nameFieldSchema,
      ...TEXT_CONDITION_SCHEMAS,
      windSpeedMps: createQuantitySchema('windSpeedMps', metadata.windSpeedMps, units),
      temperatureC: createQuantitySchema('temperatureC', metadata.temperatureC, units),
      heightM: createQuantitySchema('heightM', metadata.heightM, units),
      distanceM: createQuantitySchema('distanceM', metadata.distanceM, units),
      freeText: createOptionalTextSchema(MAX_NOTE_LENGTH),
      limitDb: limitFieldSchema,
      excludedRanges: z
        .array(excludedRangeSchema)
        .refine((ranges) => !coversWholeSpan(ranges, spanS), t('edit.ranges.coversAll')),
    })
    .transform(({ name, limitDb, excludedRanges, ...editedMetadata }): MeasurementEdits => ({
      name,
      limitDb,
      excludedRanges,
      metadata: editedMetadata,
    }));
}

/** Numbers are text in the display unit. */
export type EditFormValues = z.input<ReturnType<typeof createEditSchema>>;

export function getEditFormValues(measurement: Measurement, units: UnitSystem): EditFormValues {
  const { name, metadata, limitDb, excludedRanges } = measurement;

  function getQuantityText(fieldName: QuantityFieldName): string {
    const siValue = metadata[fieldName];
    const { quantity } = QUANTITY_FIELDS[fieldName];
    return siValue === undefined ? '' : String(convertFromSi(siValue, quantity, units));
  }

  return {
    name,
    operator: metadata.operator ?? '',
    weather: metadata.weather ?? '',
    windSpeedMps: getQuantityText('windSpeedMps'),
    temperatureC: getQuantityText('temperatureC'),
    heightM: getQuantityText('heightM'),
    distanceM: getQuantityText('distanceM'),
    freeText: metadata.freeText ?? '',
    limitDb: limitDb?.toString() ?? '',
    excludedRanges,
  };
}
