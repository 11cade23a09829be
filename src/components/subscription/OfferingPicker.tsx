import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ChoiceRow, ListGroup, Notice, Row, Section, Text } from '@/components/ui';
import { useColors } from '@/providers/ThemeProvider';
import type { Offering } from '@/services';

interface OfferingPickerProps {
  query: UseQueryResult<Offering[]>;
  selectedId: string | undefined;
  isDisabled: boolean;
  onSelect(offeringId: string): void;
}

export function OfferingPicker({ query, selectedId, isDisabled, onSelect }: OfferingPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();

  if (!query.isFetching && (query.isError || query.data?.length === 0)) {
    return (
      <Notice
        message={t(
          query.isError ? 'subscription.outcomes.unreachable' : 'subscription.offerings.none',
        )}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }

  return (
    <Section
      title={t('subscription.offerings.title')}
      footnote={t('subscription.offerings.footnote')}
    >
      <ListGroup>
        {query.isFetching ? (
          <Row justify="center" style={styles.loading}>
            <ActivityIndicator color={colors.textMuted} />
            <Text color="textMuted">{t('subscription.offerings.loading')}</Text>
          </Row>
        ) : (
          query.data?.map(({ id, period, priceText }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={t(`subscription.offerings.${period}.name`)}
              value={`${priceText} ${t(`subscription.offerings.${period}.unit`)}`}
              isChecked={id === selectedId}
              isDisabled={isDisabled}
              onPress={() => onSelect(id)}
            />
          ))
        )}
      </ListGroup>
    </Section>
  );
}

// The height of two plans, so that the content below does not move when they arrive.
const styles = StyleSheet.create({ loading: { minHeight: 113 } });
