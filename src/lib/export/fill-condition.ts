import type { Measurement } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import type { TextConditionName } from '@/lib/measurements/edit-form';

/** Saves text as the condition `name` of each of measurements that has none. */
export async function fillCondition(
  { records }: Pick<Dependencies, 'records'>,
  measurements: readonly Measurement[],
  name: TextConditionName,
  text: string,
): Promise<void> {
  for (const { id } of measurements) {
    await records.measurements.update(id, (stored) => ({
      ...stored,
      metadata: { ...stored.metadata, [name]: stored.metadata[name] ?? text },
    }));
  }
}
