import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { BLOCK_DURATION_S, BLOCKS_PER_SECOND } from '@/core/dsp/meter-block';
import { type BlockChunk, BlockUse, iterateBlockChunks, type SampleSource } from '@/core/levels';
import type { Steps } from '@/core/levels/steps';
import type { Measurement, MediaItem } from '@/core/records';
import { decodeLevel, getFlags, RecordFlag } from '@/core/sample-file';
import { t } from '@/i18n';

import { createTimestampFormatter, type CsvFormat } from './csv-format';
import {
  BAND_COLUMNS,
  combineLevels,
  getBroadbandColumns,
  type LevelColumn,
} from './level-columns';

// Keeps one step of 37 level columns to a few milliseconds on the phone.
const BLOCKS_PER_STEP = 80;

export interface HistoryOptions {
  stepS: 0.125 | 1;
  hasBands: boolean;
}

export interface HistoryInput {
  measurement: Measurement;
  source: SampleSource;
  /** In timeline order. */
  markers: MediaItem[];
}

/** The columns of one file. A level column is empty for a measurement that does not have it. */
export interface HistoryTable extends HistoryOptions {
  format: CsvFormat;
  levelLabels: string[];
}

export function createHistoryTable(
  format: CsvFormat,
  measurements: readonly Measurement[],
  options: HistoryOptions,
): HistoryTable {
  const columns = [
    ...measurements.flatMap(getBroadbandColumns),
    ...(options.hasBands ? BAND_COLUMNS : []),
  ];
  return { ...options, format, levelLabels: uniq(columns.map(({ label }) => label)) };
}

export function getHistoryHeadings({ levelLabels }: HistoryTable): string[] {
  return [
    t('exporting.columns.measurement'),
    t('exporting.columns.deviceClass'),
    t('exporting.columns.time'),
    t('exporting.columns.elapsed'),
    ...levelLabels.map((label) => `${label} (dB)`),
    t('exporting.columns.evaluated'),
    t('exporting.columns.flags'),
    t('exporting.columns.marks'),
  ];
}

/** Returns the cell of marks by row index. A mark at the very end belongs to the last row. */
function getMarkCells({ source, markers }: HistoryInput, { stepS, format }: HistoryTable) {
  const lastRowIndex = Math.ceil(source.spanS / stepS) - 1;
  const markersByRow = groupBy(markers, ({ tOffsetS }) =>
    Math.min(Math.floor(tOffsetS / stepS), lastRowIndex),
  );
  return mapValues(markersByRow, (rowMarkers) =>
    format.formatText(rowMarkers.map(({ text }) => text || t('capture.kinds.marker')).join(' | ')),
  );
}

function summarizeBlocks({ records, uses }: BlockChunk, fromIndex: number, toIndex: number) {
  let evaluatedCount = 0;
  let recordFlags = 0;
  let blockUses = 0;
  for (let index = fromIndex; index < toIndex; index++) {
    if (uses[index] & BlockUse.leq) evaluatedCount++;
    recordFlags |= getFlags(records, index);
    blockUses |= uses[index];
  }
  const flags: string[] = [];
  if (blockUses & BlockUse.excluded) flags.push('excluded');
  if (recordFlags & RecordFlag.paused) flags.push('paused');
  if (recordFlags & RecordFlag.gap) flags.push('gap');
  if (recordFlags & RecordFlag.overload) flags.push('overload');
  return { evaluatedCount, flags: flags.join(' ') };
}

function createRowFormatter(input: HistoryInput, table: HistoryTable) {
  const { measurement } = input;
  const { format, levelLabels, stepS } = table;
  const blocksPerRow = stepS * BLOCKS_PER_SECOND;
  const ownColumns = [...getBroadbandColumns(measurement), ...BAND_COLUMNS];
  const columns = levelLabels.map((label): LevelColumn | undefined =>
    ownColumns.find((column) => column.label === label),
  );
  const name = format.formatText(measurement.name);
  const startMs = Date.parse(measurement.startedAt);
  const markCells = getMarkCells(input, table);
  const formatTimestamp = createTimestampFormatter(measurement.timeZone);
  // A day has up to 26 million level cells but only a few thousand distinct levels.
  const levelCells = new Map<number, string>();
  const formatEvaluated = memoize((blockCount: number) =>
    format.formatNumber(blockCount * BLOCK_DURATION_S, 3),
  );

  function formatStoredLevel(storedLevel: number): string {
    let cell = levelCells.get(storedLevel);
    if (cell === undefined) {
      cell = format.formatNumber(decodeLevel(storedLevel), 2);
      levelCells.set(storedLevel, cell);
    }
    return cell;
  }

  return function formatRow(chunk: BlockChunk, fromIndex: number): string {
    const toIndex = Math.min(fromIndex + blocksPerRow, chunk.recordCount);
    const elapsedS = (chunk.firstIndex + fromIndex) * BLOCK_DURATION_S;
    const { evaluatedCount, flags } = summarizeBlocks(chunk, fromIndex, toIndex);
    const time = formatTimestamp(startMs + elapsedS * 1000);
    const cells = [name, String(measurement.deviceClass), time, format.formatNumber(elapsedS, 3)];
    for (const column of columns) {
      // A row without evaluated time has no weight in any mean, so it shows what was measured.
      const use = evaluatedCount > 0 ? column?.use : BlockUse.measured;
      cells.push(
        column && use
          ? formatStoredLevel(combineLevels(chunk, fromIndex, toIndex, column, use))
          : '',
      );
    }
    cells.push(formatEvaluated(evaluatedCount), flags, markCells[elapsedS / stepS] ?? '');
    return format.joinCells(cells);
  };
}

/** Passes one measurement's rows to appendText, a minute at a time. */
export function* writeHistoryRows(
  input: HistoryInput,
  table: HistoryTable,
  appendText: (text: string) => void,
): Steps<void> {
  const { source, measurement } = input;
  const formatRow = createRowFormatter(input, table);
  const blocksPerRow = table.stepS * BLOCKS_PER_SECOND;
  for (const chunk of iterateBlockChunks(source, measurement.excludedRanges)) {
    const rows: string[] = [];
    for (let index = 0; index < chunk.recordCount; index += blocksPerRow) {
      rows.push(formatRow(chunk, index));
      if (index % BLOCKS_PER_STEP === 0) yield (chunk.firstIndex + index) / source.recordCount;
    }
    appendText(rows.join(''));
  }
}
