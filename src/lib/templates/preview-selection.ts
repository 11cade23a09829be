import maxBy from 'lodash/maxBy';

import { isInProgress, measurementSchema } from '@/core/records';
import type { ExportSelection } from '@/lib/export/export-selection';
import type { RecordStore } from '@/lib/storage/record-store';

const headerSchema = measurementSchema.pick({ id: true, state: true, startedAt: true });

/** Resolves with the latest ended measurement and its project, or null when there is none. */
export async function findPreviewSelection(records: RecordStore): Promise<ExportSelection | null> {
  const headers = await records.measurements.listFields(headerSchema);
  const endedHeaders = headers.records.filter((header) => !isInProgress(header));
  const latest = maxBy(endedHeaders, 'startedAt');
  if (!latest) return null;
  const measurement = await records.measurements.get(latest.id);
  return {
    project: await records.projects.get(measurement.projectId),
    measurements: [measurement],
  };
}
