import { formatTime } from '@/core/format/times';
import type { Entitlement } from '@/core/records';
import { t } from '@/i18n';

import { getTier } from './tier';

export interface SubscriptionStatus {
  /** 'unconfirmed' means that the cache is too old, although expiresAt has not passed. */
  state: 'free' | 'active' | 'ended' | 'unconfirmed';
  description: string;
}

export function getSubscriptionStatus(
  entitlement: Entitlement,
  now: Date,
  timeZone: string,
): SubscriptionStatus {
  const { premium, expiresAt } = entitlement;
  const date = expiresAt ? formatTime(expiresAt, timeZone, 'date') : '';

  if (getTier(entitlement, now) === 'premium') {
    const description = date
      ? t('subscription.status.activeUntil', { date })
      : t('subscription.status.active');
    return { state: 'active', description };
  }
  if (expiresAt && Date.parse(expiresAt) <= now.getTime()) {
    return { state: 'ended', description: t('subscription.status.ended', { date }) };
  }
  const state = premium ? 'unconfirmed' : 'free';
  return { state, description: t(`subscription.status.${state}`) };
}
