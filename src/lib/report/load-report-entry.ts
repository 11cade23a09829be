import type { IntervalLengthMin } from '@/core/assessment';
import { findPostCalibration } from '@/core/calibration/post-calibration';
import { readHistory } from '@/core/levels';
import type { Calibration, Measurement, MediaItem, SectionKey, Tier } from '@/core/records';
import { SampleFileError } from '@/core/sample-file';
import { throwIfAborted } from '@/lib/abort';
import { chooseIntervalLength, hasSeveralIntervals } from '@/lib/assessment/interval-table';
import { hasPeriodLevels } from '@/lib/assessment/period-table';
import { loadSourceAssessment } from '@/lib/assessment/source-assessment';
import type { Dependencies } from '@/lib/dependencies';
import { isActionAllowed } from '@/lib/entitlement/limits';
import { listMediaItems } from '@/lib/media/media-items';
import { findPhotoUri } from '@/lib/media/photos';
import type { TaskOptions } from '@/lib/run-in-slices';
import { computeIntervals, computePeriodLevels, openSampleSource } from '@/lib/samples';

import type { ReportEntry, ReportIntervals, ReportMediaItem } from './report-data';

const HISTORY_BUCKET_COUNT = 480;
const PHOTO_MAX_EDGE_PX = 1000;
// Unless the user chooses a length, a measurement gets a table of 2 to 24 whole intervals, or none.
const MIN_AUTOMATIC_LENGTH_MIN = 5;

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

async function loadIntervals(
  dependencies: EntryDependencies,
  measurement: Measurement,
  { intervalLengthMin, signal }: EntryContext,
): Promise<ReportIntervals | undefined> {
  const { spanS } = measurement;
  const isShort = !hasSeveralIntervals(spanS, MIN_AUTOMATIC_LENGTH_MIN);
  if (intervalLengthMin === undefined && isShort) return undefined;
  const lengthMin = intervalLengthMin ?? chooseIntervalLength(spanS, MIN_AUTOMATIC_LENGTH_MIN);
  const rows = await computeIntervals(dependencies, measurement, lengthMin, { signal });
  if (!hasPeriodLevels(spanS)) return { lengthMin, rows };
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
  const hasIntervals =
    sectionKeys.includes('intervals') &&
    isActionAllowed(tier, { type: 'viewAssessment', tierAtStart });
  const sourceAssessment = await loadSourceAssessment(dependencies.records, measurement);
  const residual = sourceAssessment?.status === 'assessed' ? sourceAssessment.residual : undefined;
  return {
    measurement,
    postCalibration: findPostCalibration(measurement, calibrations),
    hasBands: isActionAllowed(tier, { type: 'viewBands', tierAtStart }),
    sourceAssessment,
    residualPostCalibration: residual && findPostCalibration(residual, calibrations),
    ...(await loadSampledFields(dependencies, measurement, context, hasIntervals)),
    ...(await loadMediaFields(dependencies, measurement, context)),
  };
}
