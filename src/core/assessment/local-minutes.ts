import { createUtcOffsetLookup } from '@/core/format/times';
import { MINUTE_MS, type MinuteGrid } from '@/core/levels/minute-grid';

const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes since midnight on the site's clock, for any minute index of the grid. */
export type LocalMinuteLookup = (minuteIndex: number) => number;

export function createLocalMinuteLookup(grid: MinuteGrid, timeZone: string): LocalMinuteLookup {
  const getOffsetMs = createUtcOffsetLookup(timeZone);
  return (minuteIndex) => {
    const instantMs = grid.firstMinuteMs + minuteIndex * MINUTE_MS;
    return Math.floor((instantMs + getOffsetMs(instantMs)) / MINUTE_MS) % MINUTES_PER_DAY;
  };
}
