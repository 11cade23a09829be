import type { Billing, Clock, Offering, StoreEntitlement } from '@/services';
import { addMonths } from 'date-fns/addMonths';

export const BILLING_MODES = ['normal', 'slow', 'unreachable', 'cancelled', 'declined'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_RESPONSE_MS = 3000;

const OFFERINGS: Offering[] = [
  { id: 'monthly', period: 'monthly', priceText: '£14.99' },
  { id: 'yearly', period: 'yearly', priceText: '£119.99' },
];

export interface FakeBilling extends Billing {
  mode: BillingMode;
  /** The store's side of the subscription, held in memory. */
  entitlement: StoreEntitlement;
}

export function createFakeBilling(clock: Pick<Clock, 'getNow'>): FakeBilling {
  async function simulateRequest(): Promise<void> {
    if (billing.mode === 'unreachable') throw new Error('Network request failed');
    if (billing.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await simulateRequest();
    return billing.entitlement;
  }

  const billing: FakeBilling = {
    mode: 'normal',
    entitlement: { premium: false },
    isStoreConnected: true,
    async getOfferings() {
      await simulateRequest();
      return OFFERINGS;
    },
    async purchase(offeringId) {
      await simulateRequest();
      if (billing.mode === 'cancelled' || billing.mode === 'declined') {
        return { status: billing.mode };
      }
      const expiresAt = addMonths(clock.getNow(), offeringId === 'yearly' ? 12 : 1).toISOString();
      billing.entitlement = { premium: true, expiresAt };
      return { status: 'purchased', entitlement: billing.entitlement };
    },
    restore: getEntitlement,
    getEntitlement,
  };
  return billing;
}
