import type { Metadata } from '@/core/records';
import type { Quantity } from '@/core/units';

interface QuantityField {
  quantity: Quantity;
  minSi: number;
  maxSi: number;
}

export const QUANTITY_FIELD_NAMES = [
  'windSpeedMps',
  'temperatureC',
  'heightM',
  'distanceM',
] as const satisfies (keyof Metadata)[];

export type QuantityFieldName = (typeof QUANTITY_FIELD_NAMES)[number];

/** The numeric metadata fields, with their valid ranges. */
export const QUANTITY_FIELDS: Record<QuantityFieldName, QuantityField> = {
  windSpeedMps: { quantity: 'speed', minSi: 0, maxSi: 60 },
  temperatureC: { quantity: 'temperature', minSi: -40, maxSi: 60 },
  heightM: { quantity: 'length', minSi: 0, maxSi: 1000 },
  distanceM: { quantity: 'length', minSi: 0, maxSi: 50_000 },
};
