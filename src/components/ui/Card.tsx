import { View, type ViewProps } from 'react-native';

import { createThemedStyles, ThemeProvider, useColors, useScheme } from '@/providers/ThemeProvider';
import { palettes, radii, shadows, sizes, spacing, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Draws the status stripe on the leading edge. */
  stripeTone?: Tone;
  /** False lets children reach the edges. */
  isPadded?: boolean;
  onPress?(): unknown;
  onLongPress?(): void;
}

export function Card({
  stripeTone,
  isPadded = true,
  onPress,
  onLongPress,
  style,
  children,
  ...props
}: CardProps) {
  const colors = useColors();
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, stripeTone && styles.striped, style];
  const content = (
    <>
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: colors[`${stripeTone}Solid`] }]} />
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

/** A card that is dark in both schemes, for a screen's headline figures. */
export function HeroCard({ style, ...props }: CardProps) {
  const { background } = palettes.dark;
  const lightSchemeStyle = { backgroundColor: background, borderColor: background };
  const isLight = useScheme() === 'light';
  return (
    <ThemeProvider scheme="dark">
      <Card style={[isLight && lightSchemeStyle, style]} {...props} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  striped: { paddingLeft: spacing.lg + sizes.stripe },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.stripe },
}));
