import { isInProgress, type Measurement, measurementSchema } from '@/core/records';

import type { RecordStore } from './record-store';

const stateSchema = measurementSchema.pick({ id: true, state: true });

/**
 * Returns the running and paused ones among measurementIds, or among all measurements. An
 * unreadable record is not one of them: it can never be ended, so it must not block a deletion.
 */
export async function listMeasurementsInProgress(
  records: RecordStore,
  measurementIds?: readonly string[],
): Promise<Measurement[]> {
  const states = await records.measurements.listFields(stateSchema, measurementIds);
  const ids = states.records.filter(isInProgress).map(({ id }) => id);
  return (await records.measurements.list(ids)).records;
}
