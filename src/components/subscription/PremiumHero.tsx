import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, HeroCard, Row, Text } from '@/components/ui';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { spacing } from '@/theme';

/** A decorative spectrum, in points. The highest bar is drawn as a tone. */
const BAR_HEIGHTS = [
  12, 16, 21, 25, 24, 27, 44, 26, 25, 23, 24, 22, 21, 21, 19, 18, 16, 15, 13, 11, 9, 8, 6, 5,
];
const TONE_HEIGHT = Math.max(...BAR_HEIGHTS);

function Spectrum() {
  const styles = useStyles();
  return (
    <Row aria-hidden align="flex-end" gap="xs">
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }, height === TONE_HEIGHT && styles.tone]} />
      ))}
    </Row>
  );
}

export function PremiumHero({ headline, message }: { headline: string; message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <Column gap="sm">
        <Text variant="label" color="accent">
          {t('subscription.productName')}
        </Text>
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      <Spectrum />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.xl, gap: spacing.sm },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.chartTrace },
  tone: { backgroundColor: colors.warningSolid },
}));
