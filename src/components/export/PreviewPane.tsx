import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

/** The backdrop of a report preview: the free space of a phone, or a card beside a sidebar. */
export function PreviewPane({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return <View style={[styles.pane, isWide && styles.inset]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
  inset: { marginRight: spacing.lg, marginBottom: spacing.lg, borderRadius: radii.card },
}));
