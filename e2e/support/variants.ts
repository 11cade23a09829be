import { SCREEN_SIZES } from '../../dev/panel/screen-sizes';

export interface Variant {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number; left?: number; right?: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const { phoneLandscape, ...themedSizes } = SCREEN_SIZES;

const ALL_VARIANTS: Variant[] = [
  ...(['light', 'dark'] as const).flatMap((colorScheme) =>
    Object.entries(themedSizes).map(([sizeName, size]) => ({
      ...size,
      name: `${sizeName}-${colorScheme}`,
      colorScheme,
      fontScale: 1,
    })),
  ),
  { ...phoneLandscape, name: 'phone-landscape', colorScheme: 'light', fontScale: 1 },
  { ...SCREEN_SIZES.phone, name: 'large-text', colorScheme: 'light', fontScale: 1.6 },
];

/** Returns the variants that the VARIANTS environment variable names, or all of them. */
export function getSelectedVariants(): Variant[] {
  const names = process.env.VARIANTS?.split(',');
  if (!names) return ALL_VARIANTS;
  return names.map((name) => {
    const variant = ALL_VARIANTS.find((candidate) => candidate.name === name);
    if (variant) return variant;
    const validNames = ALL_VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new RangeError(`VARIANTS entry (${name}) must be one of ${validNames}`);
  });
}
