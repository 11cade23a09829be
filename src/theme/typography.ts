import type { TextStyle } from 'react-native';

export const typography = {
  displayLarge: { fontSize: 152, lineHeight: 160, fontWeight: '500', letterSpacing: -5 },
  display: { fontSize: 96, lineHeight: 104, fontWeight: '500', letterSpacing: -3 },
  hero: { fontSize: 64, lineHeight: 72, fontWeight: '500', letterSpacing: -2 },
  metricLarge: { fontSize: 34, lineHeight: 40, fontWeight: '600', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  metric: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.3 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  /** Uppercase, so never for a unit or a symbol. */
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits the system's text scaling: small text doubles, and large figures grow less. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.hero.fontSize) return 1;
  return fontSize >= typography.heading.fontSize ? 1.5 : 2;
}
