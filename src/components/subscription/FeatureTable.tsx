import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet } from 'react-native';

import { Column, Icon, ListGroup, Row, Section, Text } from '@/components/ui';
import { type Tier, tierSchema } from '@/core/records';
import { t } from '@/i18n';
import { FREE_MAX_DURATION_S, FREE_MAX_PROJECT_COUNT } from '@/lib/entitlement/limits';
import { spacing } from '@/theme';

const TIERS = tierSchema.options;
const TIER_COLORS = { free: 'textMuted', premium: 'accent' } as const;
const MAX_CELL_FONT_SCALE = 1.15;

type Feature = { name: string } & Record<Tier, string | boolean>;

const FEATURES: Feature[] = [
  {
    name: t('subscription.features.duration'),
    free: t('subscription.features.minutes', { count: FREE_MAX_DURATION_S / 60 }),
    premium: t('subscription.features.unlimited'),
  },
  {
    name: t('subscription.features.projects'),
    free: String(FREE_MAX_PROJECT_COUNT),
    premium: t('subscription.features.unlimited'),
  },
  { name: t('subscription.features.weighting'), free: 'A', premium: 'A, C, Z' },
  { name: t('subscription.features.bands'), free: false, premium: true },
  { name: t('subscription.features.exclusions'), free: false, premium: true },
  { name: t('subscription.features.assessment'), free: false, premium: true },
  { name: t('subscription.features.templates'), free: false, premium: true },
  { name: t('subscription.features.csv'), free: false, premium: true },
  { name: t('subscription.features.footer'), free: false, premium: true },
  { name: t('subscription.features.shortSummary'), free: true, premium: true },
  { name: t('subscription.features.microphones'), free: true, premium: true },
  { name: t('subscription.features.capture'), free: true, premium: true },
];

function describeValue(value: string | boolean): string {
  if (typeof value === 'string') return value;
  return t(`subscription.features.${value ? 'included' : 'notIncluded'}`);
}

function Cell({ tier, value }: { tier: Tier; value: string | boolean }) {
  const color = TIER_COLORS[tier];
  return (
    <Column align="center" style={styles[tier]}>
      {typeof value === 'string' ? (
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {value}
        </Text>
      ) : (
        <Icon icon={value ? Check : Minus} size={18} color={color} />
      )}
    </Column>
  );
}

function FeatureRow({ feature }: { feature: Feature }) {
  const label = t('subscription.features.summary', {
    name: feature.name,
    free: describeValue(feature.free),
    premium: describeValue(feature.premium),
  });
  return (
    <Row accessible aria-label={label} style={styles.row}>
      <Text style={styles.name}>{feature.name}</Text>
      {TIERS.map((tier) => (
        <Cell key={tier} tier={tier} value={feature[tier]} />
      ))}
    </Row>
  );
}

/** Compares the free and the premium tier. */
export function FeatureTable() {
  return (
    <Section
      title={t('subscription.features.title')}
      footnote={t('subscription.features.footnote')}
    >
      <ListGroup>
        <Row aria-hidden justify="flex-end" style={styles.row}>
          {TIERS.map((tier) => (
            <Cell key={tier} tier={tier} value={t(`subscription.tiers.${tier}`)} />
          ))}
        </Row>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.name} feature={feature} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingVertical: spacing.sm },
  name: { flex: 1 },
  free: { width: 44 },
  premium: { width: 66 },
});
