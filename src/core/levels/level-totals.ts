import {
  BAND_COUNT,
  FIELD_COUNT,
  getRecordCount,
  RecordField,
  RecordFlag,
} from '@/core/sample-file';

import { BlockUse } from './block-classifier';
import { decodeEnergy } from './decibels';

const SUM_COUNT = 8 + BAND_COUNT;

/** Indices into LevelTotals: block counts and energy sums, then extremes as stored levels. */
export const Total = {
  measuredCount: 0,
  excludedCount: 1,
  leqCount: 2,
  bandCount: 3,
  overloadedLeqCount: 4,
  energyA: 5,
  energyC: 6,
  energyZ: 7,
  firstBandEnergy: 8,
  peak: SUM_COUNT,
  fastMax: SUM_COUNT + 1,
  selectedMax: SUM_COUNT + 2,
  fastMin: SUM_COUNT + 3,
  selectedMin: SUM_COUNT + 4,
} as const;

export const TOTAL_COUNT = Total.selectedMin + 1;

/** A flat array, so that the summary file stores it as it is. */
export type LevelTotals = Float64Array;

/** All that a run of records contributes to the results. */
export interface LevelSummary {
  totals: LevelTotals;
  /** The stored LAF of every block that enters Ln. */
  fastLevels: Int16Array;
}

export function createTotals(): LevelTotals {
  const totals = new Float64Array(TOTAL_COUNT);
  return totals.fill(-Infinity, Total.peak, Total.fastMin).fill(Infinity, Total.fastMin);
}

export function addTotals(totals: LevelTotals, addend: LevelTotals): void {
  for (let index = 0; index < SUM_COUNT; index++) totals[index] += addend[index];
  for (let index = Total.peak; index < Total.fastMin; index++)
    updateMax(totals, index, addend[index]);
  for (let index = Total.fastMin; index < TOTAL_COUNT; index++)
    updateMin(totals, index, addend[index]);
}

/** Summarises records, each according to its BlockUse bits in uses. */
export function summarizeRecords(records: Int16Array, uses: Uint16Array): LevelSummary {
  const recordCount = getRecordCount(records);
  const totals = createTotals();
  const fastLevels = new Int16Array(recordCount);
  let fastLevelCount = 0;
  for (let index = 0; index < recordCount; index++) {
    const offset = index * FIELD_COUNT;
    const use = uses[index];
    if (use & BlockUse.measured) totals[Total.measuredCount]++;
    if (use & BlockUse.excluded) totals[Total.excludedCount]++;
    if (use & BlockUse.leq) addEnergies(totals, records, offset);
    if (use & BlockUse.bands) addBandEnergies(totals, records, offset);
    if (use & BlockUse.percentiles)
      fastLevels[fastLevelCount++] = records[offset + RecordField.laf];
    addExtremes(totals, records, offset, use);
  }
  return { totals, fastLevels: fastLevels.subarray(0, fastLevelCount) };
}

function addEnergies(totals: LevelTotals, records: Int16Array, offset: number): void {
  totals[Total.leqCount]++;
  totals[Total.energyA] += decodeEnergy(records[offset + RecordField.laeq]);
  totals[Total.energyC] += decodeEnergy(records[offset + RecordField.lceq]);
  totals[Total.energyZ] += decodeEnergy(records[offset + RecordField.lzeq]);
  if (records[offset + RecordField.flags] & RecordFlag.overload) totals[Total.overloadedLeqCount]++;
}

function addBandEnergies(totals: LevelTotals, records: Int16Array, offset: number): void {
  const { firstBandEnergy } = Total;
  const firstBandOffset = offset + RecordField.firstBand;
  totals[Total.bandCount]++;
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    totals[firstBandEnergy + bandIndex] += decodeEnergy(records[firstBandOffset + bandIndex]);
  }
}

function addExtremes(totals: LevelTotals, records: Int16Array, offset: number, use: number): void {
  if (use & BlockUse.leq) updateMax(totals, Total.peak, records[offset + RecordField.lcPeak]);
  if (use & BlockUse.fastMax)
    updateMax(totals, Total.fastMax, records[offset + RecordField.lafMax]);
  if (use & BlockUse.fastMin)
    updateMin(totals, Total.fastMin, records[offset + RecordField.lafMin]);
  if (use & BlockUse.selectedMax) {
    updateMax(totals, Total.selectedMax, records[offset + RecordField.selectedMax]);
  }
  if (use & BlockUse.selectedMin) {
    updateMin(totals, Total.selectedMin, records[offset + RecordField.selectedMin]);
  }
}

function updateMax(totals: LevelTotals, index: number, storedLevel: number): void {
  if (storedLevel > totals[index]) totals[index] = storedLevel;
}

function updateMin(totals: LevelTotals, index: number, storedLevel: number): void {
  if (storedLevel < totals[index]) totals[index] = storedLevel;
}
