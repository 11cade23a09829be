import sumBy from 'lodash/sumBy';

import { findPostCalibration } from '@/core/calibration/post-calibration';
import type { MediaItem } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { getMeasurementDirectory } from '@/lib/storage/paths';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';

import { parseEntryPath, type ProjectRecords } from './backup-format';

export interface ProjectContents {
  records: ProjectRecords;
  /** Paths in dataFiles, which are also the paths in the archive. */
  files: { path: string; sizeBytes: number }[];
  sizeBytes: number;
  /** Damaged records, which a backup leaves out. */
  unreadableCount: number;
}

/** Lists everything that a backup of the project holds. */
export async function readProjectContents(
  { records, dataFiles }: Pick<Dependencies, 'records' | 'dataFiles'>,
  projectId: string,
): Promise<ProjectContents> {
  const project = await records.projects.get(projectId);
  const measurementList = await listProjectMeasurements(records, projectId);
  const measurements = measurementList.records;
  let unreadableCount = measurementList.unreadableIds.length;

  const mediaItems: MediaItem[] = [];
  for (const { id } of measurements) {
    const mediaList = await records.getMediaItems(id).list();
    mediaItems.push(...mediaList.records);
    unreadableCount += mediaList.unreadableIds.length;
  }

  const allCalibrations = (await records.calibrations.list()).records;
  const usedIds = new Set(
    measurements.flatMap((measurement) => [
      measurement.calibrationId,
      findPostCalibration(measurement, allCalibrations)?.reading.id,
    ]),
  );
  const calibrations = allCalibrations.filter(({ id }) => usedIds.has(id));

  const files = measurements
    .map(({ id }) => getMeasurementDirectory(id))
    .flatMap((directory) =>
      dataFiles.listDirectory(directory).map((name) => `${directory}/${name}`),
    )
    .filter(parseEntryPath)
    .map((path) => ({ path, sizeBytes: dataFiles.getSizeBytes(path) }));

  return {
    records: { project, measurements, mediaItems, calibrations },
    files,
    sizeBytes: sumBy(files, 'sizeBytes'),
    unreadableCount,
  };
}
