import { createContext, type ReactNode, use } from 'react';
import { type StyleSheet, useColorScheme } from 'react-native';

import { type Colors, type ColorScheme, palettes } from '@/theme';

const SchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  /** Overrides the system setting for children. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme ?? systemScheme}>{children}</SchemeContext>;
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Returns a hook that gives the styles for the current scheme. Both sets are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(palettes.light), dark: buildStyles(palettes.dark) };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
