import uniqBy from 'lodash/uniqBy';

import { BAND_CENTERS_HZ } from '@/core/dsp/meter-block';
import type { Weightings } from '@/core/format/level-symbols';
import { type BlockChunk, BlockUse, decodeEnergy, toLevelDb } from '@/core/levels';
import { encodeLevel, FIELD_COUNT, NO_LEVEL, RecordField } from '@/core/sample-file';

export interface LevelColumn {
  /** The symbol, such as "LAeq" or "LZeq 100 Hz". */
  label: string;
  field: number;
  /** The BlockUse bit of the blocks that enter this quantity's result. */
  use: number;
  statistic: 'energyMean' | 'max' | 'min';
}

const SUMMARY_COLUMNS: LevelColumn[] = [
  { label: 'LAeq', field: RecordField.laeq, use: BlockUse.leq, statistic: 'energyMean' },
  { label: 'LCeq', field: RecordField.lceq, use: BlockUse.leq, statistic: 'energyMean' },
  { label: 'LZeq', field: RecordField.lzeq, use: BlockUse.leq, statistic: 'energyMean' },
  { label: 'LAFmax', field: RecordField.lafMax, use: BlockUse.fastMax, statistic: 'max' },
  { label: 'LAFmin', field: RecordField.lafMin, use: BlockUse.fastMin, statistic: 'min' },
  { label: 'LCpeak', field: RecordField.lcPeak, use: BlockUse.leq, statistic: 'max' },
];

export const BAND_COLUMNS = BAND_CENTERS_HZ.map<LevelColumn>((centerHz, bandIndex) => ({
  label: `LZeq ${centerHz} Hz`,
  field: RecordField.firstBand + bandIndex,
  use: BlockUse.bands,
  statistic: 'energyMean',
}));

/** Returns the summary's columns, then those that the selected weightings add. */
export function getBroadbandColumns({ freqWeighting, timeWeighting }: Weightings): LevelColumn[] {
  const symbol = `L${freqWeighting}${timeWeighting}`;
  const selectedColumns: LevelColumn[] = [
    {
      label: `${symbol}max`,
      field: RecordField.selectedMax,
      use: BlockUse.selectedMax,
      statistic: 'max',
    },
    {
      label: `${symbol}min`,
      field: RecordField.selectedMin,
      use: BlockUse.selectedMin,
      statistic: 'min',
    },
  ];
  return uniqBy([...SUMMARY_COLUMNS, ...selectedColumns], 'label');
}

/** Returns the stored level over the blocks from fromIndex to toIndex that have the bit `use`. */
export function combineLevels(
  { records, uses }: BlockChunk,
  fromIndex: number,
  toIndex: number,
  { field, statistic }: LevelColumn,
  use: number,
): number {
  let combined = 0;
  let blockCount = 0;
  for (let index = fromIndex; index < toIndex; index++) {
    if ((uses[index] & use) === 0) continue;
    const level = records[index * FIELD_COUNT + field];
    if (toIndex - fromIndex === 1) return level;
    if (statistic === 'energyMean') combined += decodeEnergy(level);
    else if (blockCount === 0 || (statistic === 'max' ? level > combined : level < combined))
      combined = level;
    blockCount++;
  }
  if (blockCount === 0) return NO_LEVEL;
  if (statistic !== 'energyMean') return combined;
  return encodeLevel(toLevelDb(combined / blockCount) ?? -Infinity);
}
