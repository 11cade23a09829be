import { useEffect } from 'react';

import type { Dependencies } from '@/lib/dependencies';
import { refreshEntitlement } from '@/lib/entitlement/subscription';
import { watchLapse } from '@/lib/entitlement/watch-lapse';
import { finishPendingDeletions } from '@/lib/storage/deletion';
import { showErrorToast } from '@/lib/toast';

/**
 * Finishes interrupted deletions. Renews the entitlement now, and on each foregrounding,
 * reconnection and lapse.
 */
export function useLaunchTasks(dependencies: Dependencies): void {
  useEffect(() => {
    const renewEntitlement = () => refreshEntitlement(dependencies).catch(showErrorToast);
    finishPendingDeletions(dependencies).catch(showErrorToast);
    void renewEntitlement();
    const subscriptions = [
      dependencies.appLifecycle.subscribe((isInBackground) => isInBackground || renewEntitlement()),
      dependencies.networkStatus.subscribe((isOnline) => isOnline && renewEntitlement()),
      watchLapse(dependencies, renewEntitlement),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dependencies]);
}
