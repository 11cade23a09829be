import { createThemedStyles } from '@/providers/ThemeProvider';
import { type ColorName, radii, sizes } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Spoken by screen readers. */
  label: string;
  variant?: 'plain' | 'outlined';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = variant === 'plain' ? 22 : 20,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...props}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
