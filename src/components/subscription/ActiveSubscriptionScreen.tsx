import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, goBack, Notice, Screen, SplitView } from '@/components/ui';
import { useSubscriptionStatus } from '@/hooks/useSubscription';

import { FeatureTable } from './FeatureTable';
import { PremiumHero } from './PremiumHero';

/** Subscription on the premium tier. */
export function ActiveSubscriptionScreen({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();
  return (
    <Screen
      width="wide"
      header={header}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <SplitView
        start={
          <>
            <PremiumHero
              headline={t('subscription.headlines.active')}
              message={status?.description}
            />
            <Notice tone="neutral" message={t('subscription.manage')} />
          </>
        }
        end={<FeatureTable />}
      />
    </Screen>
  );
}
