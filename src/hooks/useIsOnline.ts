import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/providers/DependenciesProvider';

export function useIsOnline(): boolean {
  const { networkStatus } = useDependencies();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
