import { strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';

import type { IntervalLengthMin } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { SampleFileError } from '@/core/sample-file';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { buildExportFileName, type ExportSelection } from '@/lib/export/export-selection';
import { type ShareDependencies, shareExport } from '@/lib/export/share-export';
import { listMediaItems } from '@/lib/media/media-items';
import { getPartOptions, runInSlices, type TaskOptions } from '@/lib/run-in-slices';
import { computeIntervals, openSampleSource } from '@/lib/samples';

import { BYTE_ORDER_MARK, createCsvFormat, type CsvFormat } from './csv-format';
import {
  createHistoryTable,
  getHistoryHeadings,
  type HistoryOptions,
  writeHistoryRows,
} from './history-csv';
import { formatIntervalRows, getIntervalHeadings } from './interval-csv';

// Excel and LibreOffice drop the rows after 1,048,576, which includes the heading row.
const MAX_ROW_COUNT = 2 ** 20 - 1;

type CsvDependencies = ShareDependencies & Pick<Dependencies, 'records' | 'dataFiles' | 'region'>;

export type CsvOptions =
  | ({ content: 'history' } & HistoryOptions)
  | { content: 'intervals'; lengthMin: IntervalLengthMin };

export type CsvRequest = ExportSelection & { options: CsvOptions };

interface CsvWriter {
  headings: string[];
  writeRows(
    measurement: Measurement,
    appendText: (text: string) => void,
    task: TaskOptions,
  ): Promise<void>;
}

/** Returns why a spreadsheet could not open the whole file; undefined when it can. */
export function findCsvProblem(
  measurements: readonly Measurement[],
  options: CsvOptions,
): string | undefined {
  if (options.content !== 'history') return undefined;
  const rowCount = sumBy(measurements, ({ spanS }) => Math.ceil(spanS / options.stepS));
  return rowCount > MAX_ROW_COUNT ? t('exporting.errors.tooManyRows', { rowCount }) : undefined;
}

function createWriter(
  dependencies: CsvDependencies,
  { measurements, options }: CsvRequest,
  format: CsvFormat,
): CsvWriter {
  if (options.content === 'intervals') {
    return {
      headings: getIntervalHeadings(),
      async writeRows(measurement, appendText, task) {
        const intervals = await computeIntervals(
          dependencies,
          measurement,
          options.lengthMin,
          task,
        );
        appendText(formatIntervalRows(format, measurement, intervals));
      },
    };
  }
  const table = createHistoryTable(format, measurements, options);
  return {
    headings: getHistoryHeadings(table),
    async writeRows(measurement, appendText, task) {
      const source = await openSampleSource(dependencies, measurement, { signal: task.signal });
      const mediaItems = await listMediaItems(dependencies, measurement.id);
      const markers = mediaItems.records.filter(({ type }) => type === 'marker');
      const steps = writeHistoryRows({ measurement, source, markers }, table, appendText);
      await runInSlices(dependencies.clock, steps, task);
    },
  };
}

/** Passes the file's text to appendText in chunks. */
export async function writeCsv(
  dependencies: CsvDependencies,
  request: CsvRequest,
  appendText: (text: string) => void,
  task: TaskOptions = {},
): Promise<void> {
  const { measurements } = request;
  const format = createCsvFormat(dependencies.region.getDecimalSeparator());
  const { headings, writeRows } = createWriter(dependencies, request, format);
  appendText(BYTE_ORDER_MARK + format.joinCells(headings));
  for (const [index, measurement] of measurements.entries()) {
    try {
      await writeRows(measurement, appendText, getPartOptions(task, index, measurements.length));
    } catch (error) {
      if (!(error instanceof SampleFileError)) throw error;
      const message = t('exporting.errors.samplesUnreadable', { name: measurement.name });
      throw new UserFacingError(message, { cause: error });
    }
  }
}

/** Writes the selected measurements to one CSV file and opens the share sheet. */
export async function shareCsv(
  dependencies: CsvDependencies,
  request: CsvRequest,
  task: TaskOptions = {},
) {
  const problem = findCsvProblem(request.measurements, request.options);
  if (problem) throw new UserFacingError(problem);
  const label = t(`exporting.csv.contents.${request.options.content}`);
  await shareExport(dependencies, {
    fileName: buildExportFileName(request, label, 'csv'),
    mimeType: 'text/csv',
    signal: task.signal,
    write(path) {
      const appendText = (text: string) => dependencies.cacheFiles.appendBytes(path, strToU8(text));
      return writeCsv(dependencies, request, appendText, task);
    },
  });
}
