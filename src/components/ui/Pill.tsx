import { StyleSheet, View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { radii, spacing, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconComponent;
  /** Set to false when label holds a unit or a symbol. */
  isUppercase?: boolean;
  /** Leaves out the dot and grows less with the text size, to fit a row of pills on one line. */
  isDense?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, isUppercase = true, isDense }: PillProps) {
  const colors = useColors();
  const hasDot = !icon && !isDense && tone !== 'neutral';
  return (
    // The outer row keeps the pill at its own width inside a column.
    <View style={styles.container}>
      <View
        style={[styles.pill, isDense && styles.dense, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        {icon && <Icon icon={icon} size={12} color={tone} />}
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
        <Text
          variant={isUppercase ? 'label' : 'captionStrong'}
          color={tone}
          maxFontSizeMultiplier={isDense ? 1.2 : 1.4}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  dense: { paddingHorizontal: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
