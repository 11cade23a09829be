import { getUtcOffsetMs } from '@/core/format/times';
import { MINUTE_MS, type MinuteGrid } from '@/core/levels/minute-grid';

// Time zones change their offset only at a quarter-hour of UTC.
const OFFSET_PERIOD_MS = 15 * MINUTE_MS;
const MINUTES_PER_DAY = 24 * 60;

/** Returns the minutes since midnight on the site's clock, for any minute index of the grid. */
export type LocalMinuteLookup = (minuteIndex: number) => number;

export function createLocalMinuteLookup(grid: MinuteGrid, timeZone: string): LocalMinuteLookup {
  // Intl is slow on the phone, so each period's offset is computed once.
  const offsetsMs = new Map<number, number>();
  return (minuteIndex) => {
    const instantMs = grid.firstMinuteMs + minuteIndex * MINUTE_MS;
    const periodIndex = Math.floor(instantMs / OFFSET_PERIOD_MS);
    const offsetMs = offsetsMs.get(periodIndex) ?? getUtcOffsetMs(instantMs, timeZone);
    offsetsMs.set(periodIndex, offsetMs);
    return Math.floor((instantMs + offsetMs) / MINUTE_MS) % MINUTES_PER_DAY;
  };
}
