import type { BandLevel } from '@/core/records';

// Absorbs floating-point error when an excess is exactly at its threshold.
const COMPARISON_TOLERANCE_DB = 1e-9;

// ISO 1996-2:2017, simplified method: the excess over both adjacent bands that marks a tone.
const TONE_THRESHOLDS = [
  { lowestHz: 25, highestHz: 125, excessDb: 15 },
  { lowestHz: 160, highestHz: 400, excessDb: 8 },
  { lowestHz: 500, highestHz: 10_000, excessDb: 5 },
];

function isTone(band: BandLevel, lower?: BandLevel, upper?: BandLevel): boolean {
  const threshold = TONE_THRESHOLDS.find(
    ({ lowestHz, highestHz }) => band.centerHz >= lowestHz && band.centerHz <= highestHz,
  );
  if (!threshold || band.leq === undefined) return false;
  if (lower?.leq === undefined || upper?.leq === undefined) return false;
  const excessDb = band.leq - Math.max(lower.leq, upper.leq);
  return excessDb >= threshold.excessDb - COMPARISON_TOLERANCE_DB;
}

/** Returns the nominal frequencies of the prominent tones in consecutive, unweighted bands. */
export function findTones(bands: readonly BandLevel[]): number[] {
  return bands
    .filter((band, index) => isTone(band, bands[index - 1], bands[index + 1]))
    .map(({ centerHz }) => centerHz);
}
