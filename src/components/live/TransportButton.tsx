import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useColors } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

const VARIANTS = {
  primary: { background: 'accentSolid', foreground: 'onAccentSolid', scale: 1, isFilled: true },
  danger: { background: 'dangerTint', foreground: 'danger', scale: 0.82, isFilled: true },
  neutral: { background: 'fill', foreground: 'text', scale: 0.82, isFilled: false },
} as const;

interface TransportButtonProps {
  variant: keyof typeof VARIANTS;
  icon: ComponentType<{ size?: number; color?: string; fill?: string }>;
  label: string;
  /** Replaces label for screen readers. */
  spokenLabel?: string;
  /** The diameter of the primary button, on which the others are centred. */
  slotSize: number;
  isDisabled?: boolean;
  isLocked?: boolean;
  onPress(): unknown;
}

export function TransportButton({
  variant,
  icon: Glyph,
  label,
  spokenLabel = label,
  slotSize,
  isLocked,
  ...touchableProps
}: TransportButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, foreground, scale, isFilled } = VARIANTS[variant];
  const size = Math.round(slotSize * scale);
  const color = colors[foreground];

  return (
    <Touchable
      aria-label={isLocked ? t('common.premiumLabel', { label: spokenLabel }) : spokenLabel}
      style={styles.button}
      {...touchableProps}
    >
      <View style={[styles.centered, { height: slotSize }]}>
        <View
          aria-hidden
          style={[
            styles.centered,
            styles.face,
            { width: size, height: size, backgroundColor: colors[background] },
          ]}
        >
          <Glyph size={Math.round(size * 0.38)} color={color} fill={isFilled ? color : 'none'} />
        </View>
      </View>
      <Row gap="xxs">
        <Text variant="captionStrong" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {label}
        </Text>
        {isLocked && <Icon icon={Lock} size={10} color="textMuted" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  face: { borderRadius: radii.full },
});
