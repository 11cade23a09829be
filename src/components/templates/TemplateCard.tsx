import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Pill, Text, Touchable } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { describeTemplate } from '@/lib/templates/built-in-templates';
import { spacing } from '@/theme';

import { TemplateMenu } from './TemplateMenu';
import { TemplateThumbnail } from './TemplateThumbnail';

export function TemplateCard({ template }: { template: ReportTemplate }) {
  const { t } = useTranslation();
  const { isAllowed } = usePremiumGate();
  const isLocked = !isAllowed({ type: 'useTemplate', templateId: template.id });
  const description = describeTemplate(template);
  const label = `${template.name}, ${description}`;

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
        onPress={() => router.navigate(`/templates/${template.id}`)}
        style={styles.body}
      >
        <TemplateThumbnail template={template} />
        <Column gap="xs" isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
            {template.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
          {isLocked && <Pill icon={Lock} label={t('subscription.tiers.premium')} />}
        </Column>
      </Touchable>
      <TemplateMenu template={template} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingRight: 0,
  },
});
