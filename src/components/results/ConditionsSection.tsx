import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useTranslation } from 'react-i18next';

import { Card, Column, ListGroup, ListRow, Row, Section, Text } from '@/components/ui';
import type { Metadata } from '@/core/records';
import { formatQuantity } from '@/core/units';
import { useSettings } from '@/hooks/useSettings';
import { QUANTITY_FIELD_NAMES, QUANTITY_FIELDS } from '@/lib/measurements/quantity-fields';

export function ConditionsSection({ metadata, onEdit }: { metadata: Metadata; onEdit(): void }) {
  const { t } = useTranslation();
  const { data: settings } = useSettings();
  if (!settings) return null;

  const quantityFacts = QUANTITY_FIELD_NAMES.map((name) => {
    const siValue = metadata[name];
    const { quantity } = QUANTITY_FIELDS[name];
    const text = siValue === undefined ? '' : formatQuantity(siValue, quantity, settings.units);
    return { name, text };
  });
  const textFacts = (['operator', 'weather'] as const).map((name) => ({
    name,
    text: metadata[name],
  }));
  const facts = [...textFacts, ...quantityFacts].filter(({ text }) => text);

  return (
    <Section title={t('results.conditions.title')}>
      {facts.length === 0 && !metadata.freeText ? (
        <ListGroup>
          <ListRow
            icon={CloudSun}
            title={t('results.conditions.addTitle')}
            subtitle={t('results.conditions.addHint')}
            onPress={onEdit}
          />
        </ListGroup>
      ) : (
        <Card>
          {facts.map(({ name, text }) => (
            <Row key={name} accessible isWrapping justify="space-between" rowGap="xxs">
              <Text color="textMuted">{t(`edit.fields.${name}`)}</Text>
              <Text variant="bodyStrong">{text}</Text>
            </Row>
          ))}
          {metadata.freeText ? (
            <Column accessible gap="xxs">
              <Text color="textMuted">{t('edit.fields.freeText')}</Text>
              <Text>{metadata.freeText}</Text>
            </Column>
          ) : null}
        </Card>
      )}
    </Section>
  );
}
