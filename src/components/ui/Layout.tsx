import { Children, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { useColors } from '@/providers/ThemeProvider';
import { spacing, type SpacingName } from '@/theme';

const STACKED_FONT_SCALE = 1.5;

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  /** Replaces gap between the lines of a wrapping Row. */
  rowGap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, rowGap, align, justify, isFlexible, style, ...props }: FlexProps) {
  const layout = {
    gap: gap && spacing[gap],
    rowGap: rowGap && spacing[rowGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

/** Gives fields or buttons equal widths side by side, and stacks them under large text. */
export function EqualRow({ gap = 'md', children }: { gap?: SpacingName; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  return (
    <Column gap={gap} style={!isStacked && styles.row}>
      {Children.map(children, (child) => child && <Column isFlexible={!isStacked}>{child}</Column>)}
    </Column>
  );
}

interface SplitViewProps {
  start: ReactNode;
  end: ReactNode;
}

/** Two columns on a wide window; start above end on a phone. */
export function SplitView({ start, end }: SplitViewProps) {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'xl' : 'lg'} style={isWide && styles.row}>
      <Column gap="lg" isFlexible={isWide}>
        {start}
      </Column>
      <Column gap="lg" isFlexible={isWide}>
        {end}
      </Column>
    </Column>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
