import round from 'lodash/round';

import { formatDecimal } from '@/core/format/numbers';
import type { UnitSystem } from '@/core/records';

export type Quantity = 'speed' | 'temperature' | 'length';

/** displayValue = siValue * factor + offset. */
interface Unit {
  symbol: string;
  factor: number;
  offset: number;
}

const METRES_PER_FOOT = 0.3048;
const MPS_PER_MPH = 0.44704;
const DISPLAY_FRACTION_DIGIT_COUNT = 2;

const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  speed: {
    metric: { symbol: 'm/s', factor: 1, offset: 0 },
    imperial: { symbol: 'mph', factor: 1 / MPS_PER_MPH, offset: 0 },
  },
  temperature: {
    metric: { symbol: '°C', factor: 1, offset: 0 },
    imperial: { symbol: '°F', factor: 1.8, offset: 32 },
  },
  length: {
    metric: { symbol: 'm', factor: 1, offset: 0 },
    imperial: { symbol: 'ft', factor: 1 / METRES_PER_FOOT, offset: 0 },
  },
};

export function getUnitSymbol(quantity: Quantity, units: UnitSystem): string {
  return UNITS[quantity][units].symbol;
}

/** Converts a stored value to the display unit, rounded to two decimals. */
export function convertFromSi(siValue: number, quantity: Quantity, units: UnitSystem): number {
  const { factor, offset } = UNITS[quantity][units];
  return round(siValue * factor + offset, DISPLAY_FRACTION_DIGIT_COUNT);
}

export function convertToSi(displayValue: number, quantity: Quantity, units: UnitSystem): number {
  const { factor, offset } = UNITS[quantity][units];
  return (displayValue - offset) / factor;
}

/** Returns "1.5 m/s", "−2 °C" or "4.92 ft", without trailing zeros. */
export function formatQuantity(siValue: number, quantity: Quantity, units: UnitSystem): string {
  const displayValue = convertFromSi(siValue, quantity, units);
  const text = formatDecimal(displayValue, DISPLAY_FRACTION_DIGIT_COUNT).replace(/\.?0+$/, '');
  return `${text} ${getUnitSymbol(quantity, units)}`;
}

/** Returns a position's accuracy as "4 m" or "14 ft", rounded up so that it is never overstated. */
export function formatAccuracy(accuracyM: number, units: UnitSystem): string {
  return `${Math.ceil(convertFromSi(accuracyM, 'length', units))} ${getUnitSymbol('length', units)}`;
}
