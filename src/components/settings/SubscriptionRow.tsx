import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useSubscriptionStatus } from '@/hooks/useSubscription';

const STATE_TONES = {
  free: 'accent',
  active: 'success',
  ended: 'warning',
  unconfirmed: 'warning',
} as const;

export function SubscriptionRow() {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();
  return (
    <ListGroup>
      <ListRow
        icon={Gem}
        tone={status && STATE_TONES[status.state]}
        title={t(status?.state === 'active' ? 'subscription.productName' : 'subscription.title')}
        subtitle={status?.description}
        onPress={() => router.navigate('/subscription')}
      />
    </ListGroup>
  );
}
