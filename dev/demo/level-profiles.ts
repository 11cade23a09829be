import { BAND_CENTERS_HZ } from '@/core/dsp/meter-block';
import { toEnergy, toLevelDb } from '@/core/levels';
import sumBy from 'lodash/sumBy';

import { createRandom } from '../stand-ins/signals';

/** Returns the A-weighted level at offsetS. */
export type LevelProfile = (offsetS: number) => number;

export interface SoundEvent {
  atS: number;
  peakDb: number;
  /** The time in which the level falls by 10 dB. */
  widthS: number;
}

/** Wanders irregularly around backgroundDb and rises for each event. */
export function createLevelProfile(backgroundDb: number, events: SoundEvent[] = []): LevelProfile {
  const getRandom = createRandom(Math.round(backgroundDb * 100));
  let driftDb = 0;
  return (offsetS) => {
    driftDb = 0.99 * driftDb + 0.55 * (getRandom() - 0.5);
    const eventEnergy = sumBy(events, ({ atS, peakDb, widthS }) =>
      toEnergy(peakDb - 10 * (Math.abs(offsetS - atS) / widthS) ** 1.4),
    );
    const levelDb = toLevelDb(toEnergy(backgroundDb) + eventEnergy) ?? backgroundDb;
    return levelDb + driftDb + 1.6 * (getRandom() - 0.5);
  };
}

/** Road traffic over a day that starts at startHour: quietest at 03:00, with passing vehicles. */
export function createTrafficProfile(meanDb: number, startHour: number): LevelProfile {
  const getBackgroundDb = createLevelProfile(meanDb);
  const getRandom = createRandom(startHour);
  let vehicleDb = 0;
  return (offsetS) => {
    const phase = (2 * Math.PI * (startHour + offsetS / 3600 - 3)) / 24;
    const dailyDb = -7 * Math.cos(phase) - 3.5 * Math.cos(2 * phase);
    vehicleDb = getRandom() < 0.001 ? 6 + 14 * getRandom() ** 2 : 0.98 * vehicleDb;
    return getBackgroundDb(offsetS) + dailyDb + vehicleDb;
  };
}

/** Band levels relative to LAeq: a low-frequency hump, plus a prominent tone at toneHz. */
export function createBandOffsetsDb(toneHz?: number): number[] {
  return BAND_CENTERS_HZ.map((centerHz, index) => {
    const octavesAboveHump = Math.log2(centerHz / 50);
    const slopeDb = octavesAboveHump < 0 ? 7 * octavesAboveHump : -2 * octavesAboveHump;
    const airAbsorptionDb = 4 * Math.max(0, Math.log2(centerHz / 1600));
    const toneDb = centerHz === toneHz ? 16 : 0;
    return -2 + slopeDb - airAbsorptionDb + toneDb + 0.6 * Math.sin(1.7 * index);
  });
}
