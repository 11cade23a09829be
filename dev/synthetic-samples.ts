import { BAND_CENTERS_HZ, BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { TIME_CONSTANTS_S } from '@/core/dsp/time-weighting';
import { toEnergy } from '@/core/levels';
import type { TimeWeighting } from '@/core/records';
import {
  encodeLevel,
  FIELD_COUNT,
  GAP_RECORD,
  RecordField,
  RecordFlag,
  type SampleRecord,
} from '@/core/sample-file';
import { createSampleWriter, type SampledMeasurement } from '@/lib/samples';
import type { FileStore } from '@/services';

export type BlockState = 'measured' | 'paused' | 'gap' | 'overload';

export interface SyntheticSamples {
  spanS: number;
  /** Returns the LAeq of the block that starts at offsetS. Called once a block, in order. */
  getLevelDb(offsetS: number): number;
  getState?(offsetS: number): BlockState;
  /** Each band's level relative to LAeq, in the order of BAND_CENTERS_HZ. */
  bandOffsetsDb?: readonly number[];
}

// Typical of outdoor sound, relative to LAeq.
const WEIGHTING_OFFSETS_DB = { A: 0, C: 7, Z: 9 };
const PEAK_OFFSET_DB = 18;
const DEFAULT_BAND_OFFSETS_DB = BAND_CENTERS_HZ.map((_, bandIndex) =>
  bandIndex < 18 ? -1 - 0.5 * bandIndex : -9.5 - 2.2 * (bandIndex - 17),
);
const STATE_FLAGS = { measured: 0, paused: RecordFlag.paused, overload: RecordFlag.overload };

/** Returns a function that writes a detector's response to a block of constant level. */
function createDetector(timeWeighting: TimeWeighting, fields: [number, number, number]) {
  const [lastField, maxField, minField] = fields;
  const { rise: riseS, decay: decayS } = TIME_CONSTANTS_S[timeWeighting];
  const decayFactor = Math.exp(-BLOCK_DURATION_S / decayS);
  const riseFactor = Math.exp(-BLOCK_DURATION_S / riseS);
  let energy: number | undefined;
  let previousLevel: number | undefined;

  return (record: SampleRecord, levelDb: number) => {
    const inputEnergy = toEnergy(levelDb);
    const differenceEnergy = (energy ?? inputEnergy) - inputEnergy;
    energy = inputEnergy + differenceEnergy * (differenceEnergy > 0 ? decayFactor : riseFactor);
    const level = encodeLevel(10 * Math.log10(energy));
    const startLevel = previousLevel ?? level;
    record[lastField] = level;
    record[maxField] = level > startLevel ? level : startLevel;
    record[minField] = level < startLevel ? level : startLevel;
    previousLevel = level;
  };
}

/** Yields the records that the meter gives for such a sound, without computing any audio. */
export function* generateSyntheticRecords(
  { freqWeighting, timeWeighting }: Pick<SampledMeasurement, 'freqWeighting' | 'timeWeighting'>,
  { spanS, getLevelDb, getState, bandOffsetsDb = DEFAULT_BAND_OFFSETS_DB }: SyntheticSamples,
): Generator<SampleRecord, void, undefined> {
  const { laf, lafMax, lafMin, selected, selectedMax, selectedMin, firstBand } = RecordField;
  const writeFast = createDetector('F', [laf, lafMax, lafMin]);
  const writeSelected = createDetector(timeWeighting, [selected, selectedMax, selectedMin]);
  const fieldOffsets = new Int16Array(FIELD_COUNT);
  fieldOffsets[RecordField.lceq] = encodeLevel(WEIGHTING_OFFSETS_DB.C);
  fieldOffsets[RecordField.lzeq] = encodeLevel(WEIGHTING_OFFSETS_DB.Z);
  fieldOffsets[RecordField.lcPeak] = encodeLevel(PEAK_OFFSET_DB);
  fieldOffsets.set(bandOffsetsDb.map(encodeLevel), firstBand);

  const recordCount = Math.round(spanS * BLOCKS_PER_SECOND);
  const fieldCount = fieldOffsets.length;
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
    const offsetS = recordIndex * BLOCK_DURATION_S;
    const levelDb = getLevelDb(offsetS);
    const state = getState?.(offsetS) ?? 'measured';
    if (state === 'gap') {
      yield GAP_RECORD;
      continue;
    }
    const record = fieldOffsets.slice();
    const storedLevel = encodeLevel(levelDb);
    for (let field = 0; field < fieldCount; field++) record[field] += storedLevel;
    record[RecordField.flags] = STATE_FLAGS[state];
    writeFast(record, levelDb);
    writeSelected(record, levelDb + WEIGHTING_OFFSETS_DB[freqWeighting]);
    yield record;
  }
}

/** Writes a new measurement's sample, summary and overview files through the app's writer. */
export function writeSyntheticSamples(
  dataFiles: FileStore,
  measurement: SampledMeasurement,
  samples: SyntheticSamples,
): void {
  const writer = createSampleWriter({ dataFiles }, measurement);
  for (const record of generateSyntheticRecords(measurement, samples)) writer.append(record);
  writer.flush();
}
