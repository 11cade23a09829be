/** Window sizes and safe-area insets, in points. */
export const SCREEN_SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  phoneLandscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
