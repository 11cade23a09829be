import type { Billing } from '@/services';

/** No app store is connected, so nothing is offered and premium is never granted. */
export const unconnectedBilling: Billing = {
  isStoreConnected: false,
  getOfferings: async () => [],
  purchase: async () => ({ status: 'declined' }),
  restore: async () => ({ premium: false }),
  getEntitlement: async () => ({ premium: false }),
};
