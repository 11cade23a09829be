import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice } from '@/components/ui';
import { useIsShort } from '@/hooks/useIsShort';
import type { StoreRequestMutation } from '@/hooks/useSubscription';
import type { Offering } from '@/services';
import { spacing } from '@/theme';

const OUTCOME_TONES = {
  noSubscription: 'neutral',
  cancelled: 'neutral',
  declined: 'danger',
  offline: 'warning',
  unreachable: 'warning',
} as const;

interface PurchaseFooterProps {
  offering: Offering | undefined;
  request: StoreRequestMutation;
  isOnline: boolean;
}

export function PurchaseFooter({ offering, request, isOnline }: PurchaseFooterProps) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const outcome = isOnline ? request.data : 'offline';
  const pendingType = request.isPending ? request.variables.type : undefined;
  const isDisabled = request.isPending || !isOnline;
  const label = offering
    ? t('subscription.subscribeFor', {
        price: offering.priceText,
        unit: t(`subscription.offerings.${offering.period}.unit`),
      })
    : t('subscription.subscribe');

  return (
    <>
      {outcome && outcome !== 'premium' && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`subscription.outcomes.${outcome}`)} />
      )}
      <Column style={isShort && styles.row}>
        <Button
          label={label}
          maxFontScale={1.4}
          style={isShort && styles.growing}
          isBusy={pendingType === 'purchase'}
          isDisabled={isDisabled || !offering}
          onPress={() => offering && request.mutate({ type: 'purchase', offeringId: offering.id })}
        />
        <Button
          variant="link"
          size="small"
          label={t('subscription.restore')}
          isBusy={pendingType === 'restore'}
          isDisabled={isDisabled}
          onPress={() => request.mutate({ type: 'restore' })}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', gap: spacing.xl },
  growing: { flex: 1 },
});
