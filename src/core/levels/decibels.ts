import { NO_LEVEL, STORED_UNITS_PER_DB } from '@/core/sample-file';

// Halfway between NO_LEVEL and the lowest level that a record can store.
const MIN_LEVEL_DB = (NO_LEVEL + 0.5) / STORED_UNITS_PER_DB;
const STORED_UNITS_PER_BEL = 10 * STORED_UNITS_PER_DB;

/** Returns the mean square relative to the reference of levelDb. */
export function toEnergy(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function decodeEnergy(storedLevel: number): number {
  return 10 ** (storedLevel / STORED_UNITS_PER_BEL);
}

/** Returns undefined for no data: an energy of zero, or the NaN of a mean over no blocks. */
export function toLevelDb(energy: number): number | undefined {
  const levelDb = 10 * Math.log10(energy);
  return levelDb > MIN_LEVEL_DB ? levelDb : undefined;
}
