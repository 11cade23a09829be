import isEqual from 'lodash/isEqual';

import type { Dependencies } from '@/lib/dependencies';
import type { StoreEntitlement } from '@/services';

import { getTier } from './tier';

type Store = Pick<Dependencies, 'billing' | 'records' | 'clock' | 'networkStatus'>;

export type StoreOutcome =
  'premium' | 'noSubscription' | 'cancelled' | 'declined' | 'offline' | 'unreachable';

async function cacheEntitlement({ records, clock }: Store, entitlement: StoreEntitlement) {
  const now = clock.getNow();
  const cached = await records.entitlement.update(() => ({
    ...entitlement,
    checkedAt: now.toISOString(),
  }));

  return getTier(cached, now) === 'premium' ? 'premium' : 'noSubscription';
}

/** Changes the cache only when the store answers with an entitlement. */
async function requestEntitlement(
  store: Store,
  request: () => Promise<StoreEntitlement | 'cancelled' | 'declined'>,
): Promise<StoreOutcome> {
  if (!store.networkStatus.isOnline()) return 'offline';
  const answer = await request().catch(() => 'unreachable' as const);
  return typeof answer === 'string' ? answer : cacheEntitlement(store, answer);
}

export function purchaseOffering(store: Store, offeringId: string): Promise<StoreOutcome> {
  return requestEntitlement(store, async () => {
    const result = await store.billing.purchase(offeringId);
    return result.status === 'purchased' ? result.entitlement : result.status;
  });
}

export function restorePurchases(store: Store): Promise<StoreOutcome> {
  return requestEntitlement(store, () => store.billing.restore());
}

/** Renews the cached entitlement without an action by the user. */
export async function refreshEntitlement(store: Store): Promise<StoreOutcome> {
  const cachedAtStart = await store.records.entitlement.get();
  return requestEntitlement(store, async () => {
    const answer = await store.billing.getEntitlement();
    const cached = await store.records.entitlement.get();
    // Closing Android's payment sheet starts a refresh, whose answer can predate the purchase.
    return cached.premium && !isEqual(cached, cachedAtStart) ? cached : answer;
  });
}
