import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

/** Keeps a steady level flat, where a tight scale would magnify its ripple. */
const MIN_RANGE_DB = 20;

/** Keeps the stroke inside the box. */
const INSET = 1;

/** Returns the SVG path of evenly spaced levels, broken at nulls; '' when there is no level. */
export function computeSparklinePath(
  levelsDb: readonly (number | null)[],
  width: number,
  height: number,
): string {
  const definedLevelsDb = levelsDb.filter((levelDb) => levelDb !== null);
  const minDb = Math.min(...definedLevelsDb);
  const maxDb = Math.max(...definedLevelsDb, minDb + MIN_RANGE_DB);
  const scaleX = scaleLinear([0, levelsDb.length - 1], [INSET, width - INSET]);
  const scaleY = scaleLinear([minDb, maxDb], [height - INSET, INSET]);

  const buildPath = line<number | null>()
    .defined((levelDb) => levelDb !== null)
    .x((_levelDb, index) => scaleX(index))
    .y((levelDb) => scaleY(levelDb ?? minDb))
    .digits(1);
  return buildPath(levelsDb) ?? '';
}
