import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, SplitView } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOfferings, useStoreRequest, useSubscriptionStatus } from '@/hooks/useSubscription';
import type { GatedAction } from '@/lib/entitlement/limits';
import { useDependencies } from '@/providers/DependenciesProvider';

import { FeatureTable } from './FeatureTable';
import { OfferingPicker } from './OfferingPicker';
import { PremiumHero } from './PremiumHero';
import { PurchaseFooter } from './PurchaseFooter';

interface OfferScreenProps {
  header: ReactNode;
  /** The action that opened the screen, which the headline names. */
  action?: GatedAction;
}

/** Subscription on the free tier. */
export function OfferScreen({ header, action }: OfferScreenProps) {
  const { t } = useTranslation();
  const { isStoreConnected } = useDependencies().billing;
  const status = useSubscriptionStatus();
  const isOnline = useIsOnline();
  const canReachStore = isStoreConnected && isOnline;
  const offerings = useOfferings(canReachStore);
  const request = useStoreRequest();
  const [selectedId, setSelectedId] = useState<string>();
  const offering = offerings.data?.find(({ id }) => id === selectedId) ?? offerings.data?.[0];

  const footer = isStoreConnected ? (
    <PurchaseFooter offering={offering} request={request} isOnline={isOnline} />
  ) : (
    <Notice
      tone="neutral"
      icon={Store}
      title={t('subscription.noStore.title')}
      message={t('subscription.noStore.message')}
    />
  );

  return (
    <Screen width="wide" header={header} footer={footer}>
      <SplitView
        start={
          <>
            <PremiumHero
              headline={t(`subscription.headlines.${action?.type ?? 'general'}`)}
              message={t('subscription.pitch')}
            />
            {(status?.state === 'ended' || status?.state === 'unconfirmed') && (
              <Notice
                title={status.description}
                message={t(`subscription.lapse.${status.state}`)}
              />
            )}
            {canReachStore && (
              <OfferingPicker
                query={offerings}
                selectedId={offering?.id}
                isDisabled={request.isPending}
                onSelect={setSelectedId}
              />
            )}
          </>
        }
        end={<FeatureTable />}
      />
    </Screen>
  );
}
