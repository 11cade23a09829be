import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveSubscriptionScreen } from '@/components/subscription/ActiveSubscriptionScreen';
import { OfferScreen } from '@/components/subscription/OfferScreen';
import { goBack, NavBar, QueryScreen } from '@/components/ui';
import { useEntitlement, usePremiumGate } from '@/hooks/usePremiumGate';
import { useClaimedPendingAction } from '@/hooks/useSubscription';
import { showToast } from '@/lib/toast';

export default function SubscriptionRoute() {
  const { t } = useTranslation();
  const pendingAction = useClaimedPendingAction();
  const isFocused = useIsFocused();
  const isPremium = usePremiumGate().tier === 'premium';
  const header = <NavBar title={t('subscription.title')} leading="close" />;

  // Follows the tier, since a purchase, a restore and a background renewal can each grant it.
  useEffect(() => {
    if (!pendingAction || !isPremium || !isFocused) return;
    showToast({ message: t('subscription.activated') });
    goBack();
    pendingAction.run();
  }, [pendingAction, isPremium, isFocused, t]);

  return (
    <QueryScreen query={useEntitlement()} header={header}>
      {() =>
        isPremium ? (
          <ActiveSubscriptionScreen header={header} />
        ) : (
          <OfferScreen header={header} action={pendingAction?.action} />
        )
      }
    </QueryScreen>
  );
}
