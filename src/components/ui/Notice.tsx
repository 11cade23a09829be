import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '@/theme';

import { type IconComponent, LeadingIcon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

/** A tinted message inside a screen's content. */
export function Notice({ tone = 'warning', icon, title, message, action }: NoticeProps) {
  const colors = useColors();
  const isAlert = tone === 'warning' || tone === 'danger';
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <LeadingIcon icon={icon ?? TONE_ICONS[tone]} color={tone} textVariant="body" />
      <Column isFlexible>
        <Column accessible role={isAlert ? 'alert' : undefined} aria-live="polite" gap="xxs">
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={title ? 'text' : tone}>{message}</Text> : null}
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.control },
  action: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
