import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useColors } from '@/providers/ThemeProvider';
import { type ColorName, getMaxFontScale, radii, shadows, sizes, spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccentSolid',
  floating: 'onAccentSolid',
  secondary: 'text',
  destructive: 'onDangerSolid',
  link: 'accent',
  mutedLink: 'textMuted',
  destructiveLink: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Shows the premium lock. The button stays pressable. */
  isLocked?: boolean;
  /** Limits text scaling where the height is fixed. */
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isLocked = false,
  maxFontScale = getMaxFontScale('rowTitle'),
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
      aria-busy={isBusy}
      isDimmed={props.isDisabled && !isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'rowTitle'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {isLocked && <Icon icon={Lock} size={14} color={color} />}
    </Touchable>
  );
}

const LINK_STYLE = { minHeight: sizes.touchTarget, paddingHorizontal: 0 };

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accentSolid },
  floating: {
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.accentSolid,
    boxShadow: shadows.raised,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.dangerSolid },
  link: LINK_STYLE,
  mutedLink: LINK_STYLE,
  destructiveLink: LINK_STYLE,
}));
