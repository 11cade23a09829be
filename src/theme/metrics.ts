export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { badge: 10, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  stripe: 5,
  /** From this window width a screen has two columns. */
  wideBreakpoint: 720,
  sidebar: 390,
  /** Below this window height a screen leaves out decoration. */
  shortBreakpoint: 480,
  narrowContent: 640,
  wideContent: 1200,
} as const;

export const shadows = {
  card: '0 2px 10px rgba(9, 9, 11, 0.04)',
  thumb: '0 1px 3px rgba(9, 9, 11, 0.12)',
  raised: '0 6px 18px rgba(9, 9, 11, 0.18)',
} as const;

export const motion = {
  spring: { damping: 20, stiffness: 320, mass: 0.6 },
  fadeMs: 160,
} as const;
