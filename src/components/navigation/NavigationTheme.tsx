import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useScheme } from '@/providers/ThemeProvider';
import { palettes } from '@/theme';

/** Gives the navigators our colours, which show in the tab bar and during transitions. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, background, card, text, border } = palettes[scheme];
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: accent, background, card, text, border },
    };
  }, [scheme]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
