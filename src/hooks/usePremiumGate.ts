import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { create } from 'zustand';

import { type GatedAction, isActionAllowed } from '@/lib/entitlement/limits';
import { getTier } from '@/lib/entitlement/tier';
import { useDependencies } from '@/providers/DependenciesProvider';

export interface PendingAction {
  action: GatedAction;
  run(): void;
}

/** The action that opened Subscription, which runs it after a purchase. */
export const usePendingActionStore = create<{ pendingAction?: PendingAction }>(() => ({}));

export function useEntitlement() {
  const { records, clock } = useDependencies();
  return useQuery({
    queryKey: ['entitlement'],
    async queryFn() {
      const entitlement = await records.entitlement.get();
      // A lapse leaves the record unchanged, so it is tier that makes the observers render.
      return { ...entitlement, tier: getTier(entitlement, clock.getNow()) };
    },
    meta: { recordTypes: ['entitlement'] },
  });
}

export function usePremiumGate() {
  const { clock } = useDependencies();
  const { data: entitlement } = useEntitlement();
  const getCurrentTier = () => (entitlement ? getTier(entitlement, clock.getNow()) : 'free');
  const isAllowed = (action: GatedAction) => isActionAllowed(getCurrentTier(), action);

  /** Calls run now when action is allowed; otherwise opens Subscription first. */
  function runGated(action: GatedAction, run: () => void): void {
    if (isAllowed(action)) {
      run();
      return;
    }
    usePendingActionStore.setState({ pendingAction: { action, run } });
    router.navigate('/subscription');
  }

  return { tier: getCurrentTier(), isAllowed, runGated };
}
