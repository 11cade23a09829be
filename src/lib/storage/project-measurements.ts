import sortBy from 'lodash/sortBy';

import { type Measurement, measurementSchema } from '@/core/records';

import type { RecordList } from './record-collection';
import type { RecordStore } from './record-store';

const ownershipSchema = measurementSchema.pick({ id: true, projectId: true });

export async function listProjectMeasurementIds(
  records: RecordStore,
  projectId: string,
): Promise<string[]> {
  const ownerships = await records.measurements.listFields(ownershipSchema);
  return ownerships.records.filter((item) => item.projectId === projectId).map(({ id }) => id);
}

/** Returns a project's measurements, oldest first. */
export async function listProjectMeasurements(
  records: RecordStore,
  projectId: string,
): Promise<RecordList<Measurement>> {
  const list = await records.measurements.list(await listProjectMeasurementIds(records, projectId));
  return { ...list, records: sortBy(list.records, 'startedAt') };
}
