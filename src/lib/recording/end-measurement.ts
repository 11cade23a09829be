import { getInstantMs } from '@/core/format/times';
import type { InterruptionCause, Measurement } from '@/core/records';
import { SampleFileError } from '@/core/sample-file';
import type { Dependencies } from '@/lib/dependencies';
import { computeResults } from '@/lib/samples';
import { listMeasurementsInProgress } from '@/lib/storage/measurements-in-progress';

type Storage = Pick<Dependencies, 'records' | 'dataFiles' | 'clock'>;

/** A measurement that ended before its first write has no sample file, and gets no results. */
export async function addResults(storage: Storage, measurement: Measurement): Promise<Measurement> {
  try {
    return { ...measurement, ...(await computeResults(storage, measurement)) };
  } catch (error) {
    if (error instanceof SampleFileError) return measurement;
    throw error;
  }
}

/** Saves the final state and the results in one write. Without cause the state is 'stopped'. */
export function endMeasurement(
  storage: Storage,
  measurementId: string,
  cause?: InterruptionCause,
): Promise<Measurement> {
  return storage.records.measurements.update(measurementId, async (stored) => {
    const measurement = await addResults(storage, stored);
    if (!cause) return { ...measurement, state: 'stopped' };
    const at = new Date(getInstantMs(measurement, measurement.spanS)).toISOString();
    return { ...measurement, state: 'interrupted', interruption: { cause, at } };
  });
}

/** Ends the measurements that a killed app left in progress. One failure hides no other. */
export async function recoverMeasurements(
  storage: Storage,
  onError: (error: unknown) => void,
): Promise<Measurement[]> {
  const recovered: Measurement[] = [];
  for (const { id } of await listMeasurementsInProgress(storage.records)) {
    await endMeasurement(storage, id, 'appKilled').then(
      (measurement) => recovered.push(measurement),
      onError,
    );
  }
  return recovered;
}
