import type { Dependencies } from '@/lib/dependencies';
import type { Unsubscribe } from '@/services';

import { getTier } from './tier';

export const LAPSE_CHECK_INTERVAL_MS = 60_000;

/**
 * Calls onLapse once when the cached premium entitlement runs out, which involves no write.
 * It polls, because the wall clock can jump and timers stop in the background.
 */
export function watchLapse(
  { records, clock, appLifecycle }: Pick<Dependencies, 'records' | 'clock' | 'appLifecycle'>,
  onLapse: () => void,
): Unsubscribe {
  let wasLapsed = false;

  async function checkLapse(): Promise<void> {
    const entitlement = await records.entitlement.get();
    const isLapsed = entitlement.premium && getTier(entitlement, clock.getNow()) === 'free';
    if (isLapsed && !wasLapsed) onLapse();
    wasLapsed = isLapsed;
  }

  const runCheck = () => void checkLapse().catch(console.warn);
  const interval = setInterval(runCheck, LAPSE_CHECK_INTERVAL_MS);
  const unsubscribe = appLifecycle.subscribe(runCheck);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
