import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement, Tier } from '@/core/records';

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;
// Tolerates a clock correction without letting a clock set back extend the cache.
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

/** The cached entitlement is trusted for 7 days after checkedAt, and never past expiresAt. */
export function getTier({ premium, checkedAt, expiresAt }: Entitlement, now: Date): Tier {
  if (!premium || checkedAt === undefined) return 'free';
  const ageMs = now.getTime() - Date.parse(checkedAt);
  const isCacheValid = ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= CACHE_LIFETIME_MS;
  const isExpired = expiresAt !== undefined && now.getTime() >= Date.parse(expiresAt);
  return isCacheValid && !isExpired ? 'premium' : 'free';
}
