export interface Offering {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, with its currency. */
  priceText: string;
}

export interface StoreEntitlement {
  premium: boolean;
  expiresAt?: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' | 'declined' };

/** Every method rejects when the store is unreachable. */
export interface Billing {
  isStoreConnected: boolean;
  getOfferings(): Promise<Offering[]>;
  purchase(offeringId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
