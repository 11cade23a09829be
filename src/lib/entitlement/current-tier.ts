import type { Tier } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import { getTier } from './tier';

export async function readCurrentTier({
  records,
  clock,
}: Pick<Dependencies, 'records' | 'clock'>): Promise<Tier> {
  return getTier(await records.entitlement.get(), clock.getNow());
}
