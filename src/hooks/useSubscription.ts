import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { purchaseOffering, restorePurchases } from '@/lib/entitlement/subscription';
import { getSubscriptionStatus } from '@/lib/entitlement/subscription-status';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useEntitlement, usePendingActionStore } from './usePremiumGate';

type StoreRequest = { type: 'purchase'; offeringId: string } | { type: 'restore' };

/** Undefined until the cached entitlement has been read. */
export function useSubscriptionStatus() {
  const { clock, region } = useDependencies();
  const { data } = useEntitlement();
  return data && getSubscriptionStatus(data, clock.getNow(), region.getTimeZone());
}

export function useOfferings(isEnabled: boolean) {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['offerings'],
    queryFn: () => billing.getOfferings(),
    enabled: isEnabled,
    // Prices can change, so each visit asks the store.
    gcTime: 0,
  });
}

/** One mutation serves both requests, so that data is the outcome of the latest. */
export function useStoreRequest() {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? purchaseOffering(dependencies, request.offeringId)
        : restorePurchases(dependencies),
  });
}

export type StoreRequestMutation = ReturnType<typeof useStoreRequest>;

/** Takes the pending action out of its store, so that a later visit cannot run it. */
export function useClaimedPendingAction() {
  const [pendingAction] = useState(() => usePendingActionStore.getState().pendingAction);
  useEffect(() => usePendingActionStore.setState({ pendingAction: undefined }), []);
  return pendingAction;
}
