import { formatTime } from '@/core/format/times';
import type { Measurement, Project } from '@/core/records';

import { buildFileName } from './file-name';

export interface ExportSelection {
  project: Project;
  /** Ended measurements of project, oldest first; at least one. */
  measurements: Measurement[];
}

/** Names the project, a single measurement, the kind of file and the first day measured. */
export function buildExportFileName(
  { project, measurements }: ExportSelection,
  label: string,
  extension: string,
): string {
  const [{ name, startedAt, timeZone }] = measurements;
  const measurementName = measurements.length === 1 ? name : '';
  const date = formatTime(startedAt, timeZone, 'isoDate');
  return buildFileName([project.name, measurementName, label, date], extension);
}
