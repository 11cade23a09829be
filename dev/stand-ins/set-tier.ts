import type { Tier } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import type { FakeBilling } from '../billing.fake';

/** Sets the tier in the fake store and in the cached entitlement. */
export async function setTier(
  { billing, records, clock }: Pick<Dependencies, 'records' | 'clock'> & { billing: FakeBilling },
  tier: Tier,
): Promise<void> {
  billing.entitlement = { premium: tier === 'premium' };
  const checkedAt = clock.getNow().toISOString();
  await records.entitlement.update(() => ({ ...billing.entitlement, checkedAt }));
}
