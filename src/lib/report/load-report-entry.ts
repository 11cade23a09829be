import { INTERVAL_LENGTHS_MIN, type IntervalLengthMin } from '@/core/assessment';
import { findPostCalibration } from '@/core/calibration/post-calibration';
import { readHistory } from '@/core/levels';
import type { Calibration, Measurement, MediaItem, SectionKey, Tier } from '@/core/records';
import { SampleFileError } from '@/core/sample-file';
import { throwIfAborted } from '@/lib/abort';
import { loadSourceAssessment } from '@/lib/assessment/source-assessment';
import type { Dependencies } from '@/lib/dependencies';
import { listMediaItems } from '@/lib/media/media-items';
import { findPhotoUri } from '@/lib/media/photos';
import { isActionAllowed } from '@/lib/entitlement/limits';
import type { TaskOptions } from '@/lib/run-in-slices';
import { computeIntervals, computePeriodLevels, openSampleSource } from '@/lib/samples';

import type { ReportEntry, ReportIntervals, ReportMediaItem } from './report-data';

const HISTORY_BUCKET_COUNT = 480;
const PHOTO_MAX_EDGE_PX = 1000;
// Unless the user chooses a length, a measurement gets a table of 2 to 24 whole intervals, or none.
const MAX_AUTOMATIC_INTERVAL_COUNT = 24;
const MIN_AUTOMATIC_LENGTH_MIN = 5;
const MIN_AUTOMATIC_SPAN_S = 2 * MIN_AUTOMATIC_LENGTH_MIN * 60;
const MIN_PERIOD_SPAN_S = 3600;

export type EntryDependencies = Pick<
  Dependencies,
  'records' | 'dataFiles' | 'clock' | 'imageProcessor'
>;

/** What the entries of one report share. */
export interface EntryContext extends TaskOptions {
  sectionKeys: SectionKey[];
  tier: Tier;
  calibrations: Calibration[];
  intervalLengthMin?: IntervalLengthMin;
}

/** Returns the shortest length from minLengthMin that keeps the table within one page. */
export function chooseIntervalLength(spanS: number, minLengthMin = 1): IntervalLengthMin {
  const isSuitable = (lengthMin: number) =>
    lengthMin >= minLengthMin && spanS / 60 / lengthMin <= MAX_AUTOMATIC_INTERVAL_COUNT;
  return INTERVAL_LENGTHS_MIN.find(isSuitable) ?? 60;
}

async function loadIntervals(
  dependencies: EntryDependencies,
  measurement: Measurement,
  { intervalLengthMin, signal }: EntryContext,
): Promise<ReportIntervals | undefined> {
  const { spanS } = measurement;
  if (intervalLengthMin === undefined && spanS < MIN_AUTOMATIC_SPAN_S) return undefined;
  const lengthMin = intervalLengthMin ?? chooseIntervalLength(spanS, MIN_AUTOMATIC_LENGTH_MIN);
  const rows = await computeIntervals(dependencies, measurement, lengthMin, { signal });
  if (spanS < MIN_PERIOD_SPAN_S) return { lengthMin, rows };
  const periods = await computePeriodLevels(dependencies, measurement, { signal });
  return { lengthMin, rows, periods };
}

/** Resolves with neither field when the sample file cannot be read. */
async function loadSampledFields(
  dependencies: EntryDependencies,
  measurement: Measurement,
  context: EntryContext,
  hasIntervals: boolean,
): Promise<Pick<ReportEntry, 'history' | 'intervals'>> {
  try {
    const source = await openSampleSource(dependencies, measurement, { signal: context.signal });
    return {
      history: readHistory(source, 0, source.spanS, HISTORY_BUCKET_COUNT),
      intervals: hasIntervals ? await loadIntervals(dependencies, measurement, context) : undefined,
    };
  } catch (error) {
    if (error instanceof SampleFileError) return {};
    throw error;
  }
}

/** Resolves undefined for a missing or damaged photo, which the report then names as missing. */
async function loadPhoto(
  { dataFiles, imageProcessor }: EntryDependencies,
  item: MediaItem,
): Promise<string | undefined> {
  const uri = findPhotoUri({ dataFiles }, item);
  if (!uri) return undefined;
  const options = { maxEdgePx: PHOTO_MAX_EDGE_PX, format: 'jpeg' } as const;
  return imageProcessor.resizeToDataUri(uri, options).catch(() => undefined);
}

async function loadMediaFields(
  dependencies: EntryDependencies,
  measurement: Measurement,
  { sectionKeys, signal, onProgress }: EntryContext,
): Promise<Pick<ReportEntry, 'mediaItems' | 'unreadableMediaCount'>> {
  const list = await listMediaItems(dependencies, measurement.id);
  const items = list.records.filter(({ type }) =>
    sectionKeys.includes(type === 'photo' ? 'photos' : 'notes'),
  );
  const mediaItems: ReportMediaItem[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const [index, item] of items.entries()) {
    throwIfAborted(signal);
    mediaItems.push({ ...item, number: index + 1, dataUri: await loadPhoto(dependencies, item) });
    onProgress?.((index + 1) / items.length);
  }
  return { mediaItems, unreadableMediaCount: list.unreadableIds.length };
}

export async function loadReportEntry(
  dependencies: EntryDependencies,
  measurement: Measurement,
  context: EntryContext,
): Promise<Omit<ReportEntry, 'number'>> {
  const { tier, calibrations, sectionKeys } = context;
  const { tierAtStart } = measurement;
  const hasAssessment = isActionAllowed(tier, { type: 'viewAssessment', tierAtStart });
  const hasIntervals = hasAssessment && sectionKeys.includes('intervals');
  const sourceAssessment = hasAssessment
    ? await loadSourceAssessment(dependencies.records, measurement)
    : undefined;
  const residual = sourceAssessment?.status === 'assessed' ? sourceAssessment.residual : undefined;
  return {
    measurement,
    postCalibration: findPostCalibration(measurement, calibrations),
    hasBands: isActionAllowed(tier, { type: 'viewBands', tierAtStart }),
    limitDb: hasAssessment ? measurement.limitDb : undefined,
    sourceAssessment,
    residualPostCalibration: residual && findPostCalibration(residual, calibrations),
    ...(await loadSampledFields(dependencies, measurement, context, hasIntervals)),
    ...(await loadMediaFields(dependencies, measurement, context)),
  };
}
