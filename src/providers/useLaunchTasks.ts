import { useEffect } from 'react';

import type { Dependencies } from '@/lib/dependencies';
import { refreshEntitlement } from '@/lib/entitlement/subscription';
import { finishPendingDeletions } from '@/lib/storage/deletion';
import { showErrorToast } from '@/lib/toast';

/** Finishes interrupted deletions, and renews the entitlement now and on each foregrounding. */
export function useLaunchTasks(dependencies: Dependencies): void {
  useEffect(() => {
    const renewEntitlement = () => refreshEntitlement(dependencies).catch(showErrorToast);
    finishPendingDeletions(dependencies).catch(showErrorToast);
    void renewEntitlement();
    return dependencies.appLifecycle.subscribe((isInBackground) => {
      if (!isInBackground) void renewEntitlement();
    });
  }, [dependencies]);
}
