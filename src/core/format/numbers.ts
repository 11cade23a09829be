/** Shown in place of a value that has no data. */
export const NO_DATA_TEXT = '–';

const MINUS_SIGN = '−';

/** Rounds to a fixed number of decimals, with an ASCII minus and never "-0.0". */
export function formatPlainDecimal(value: number, fractionDigitCount: number): string {
  const text = value.toFixed(fractionDigitCount);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

export function formatDecimal(value: number, fractionDigitCount: number): string {
  return formatPlainDecimal(value, fractionDigitCount).replace('-', MINUS_SIGN);
}

/** Returns the value that formatLevel prints. */
export function roundAsPrinted(levelDb: number): number {
  return Number(formatPlainDecimal(levelDb, 1));
}

/** Returns "54.8", "≥54.8" for a lower bound, or a dash for no data. */
export function formatLevel(levelDb: number | undefined, isLowerBound = false): string {
  if (levelDb === undefined) return NO_DATA_TEXT;
  return (isLowerBound ? '≥' : '') + formatDecimal(levelDb, 1);
}

/** Compares the magnitude of differenceDb with limitDb at 0.01 dB, the resolution of stored levels. */
export function exceedsTolerance(differenceDb: number, limitDb: number): boolean {
  return Math.abs(Number(differenceDb.toFixed(2))) > limitDb;
}

/** Returns one decimal, or two where one would print a difference beyond limitDb as limitDb. */
export function formatAgainstTolerance(differenceDb: number, limitDb: number): string {
  const isExcessHidden =
    exceedsTolerance(differenceDb, limitDb) &&
    !exceedsTolerance(roundAsPrinted(differenceDb), limitDb);
  return formatDecimal(differenceDb, isExcessHidden ? 2 : 1);
}

/** Returns "+1.4", "−0.3" or "0.0"; with the limitDb 0.5, "+0.54". */
export function formatLevelDifference(differenceDb: number, limitDb = Infinity): string {
  const text = formatAgainstTolerance(differenceDb, limitDb);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Returns "31.5", "500" or "1.25k". */
export function formatBandCenter(centerHz: number): string {
  return centerHz < 1000 ? String(centerHz) : `${centerHz / 1000}k`;
}

/** Returns "52.48210, −1.89320"; five decimals resolve about 1 m. */
export function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
  return `${formatDecimal(lat, 5)}, ${formatDecimal(lon, 5)}`;
}

/** Parses a typed number with a decimal point or comma; undefined for any other text. */
export function parseDecimal(text: string): number | undefined {
  const normalized = text
    .normalize('NFKC')
    .replace(/[−–]/, '-')
    .replace(',', '.')
    .trim()
    .replace(/^([+-])\s+/, '$1');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : undefined;
}

/** Returns "85 %". Only complete coverage reads 100, and only none reads 0. */
export function formatCoverage(fraction: number): string {
  const isPartial = fraction > 0 && fraction < 1;
  const percent = Math.round(fraction * 100);
  return `${isPartial ? Math.min(Math.max(percent, 1), 99) : percent} %`;
}
