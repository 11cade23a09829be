import { type ColorName, palettes } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'] as const;
const SURFACES = ['background', 'card', 'fill'] as const;
const TEXT_COLORS = ['text', 'textMuted', ...TONES] as const;

type ColorPair = readonly [ColorName, ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface] as const)),
  ...TONES.map((tone) => [tone, `${tone}Tint`] as const),
  ['text', 'thumb'],
  ['onAccentSolid', 'accentSolid'],
  ['onDangerSolid', 'dangerSolid'],
];

// WCAG 2.2, definitions of relative luminance and contrast ratio.
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  it('gives text a contrast of 4.5:1 on each of its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['chartTrace', 'chartHandle'] as const)(
    'gives %s a contrast of 3:1 on a card',
    (name) => {
      expect(computeContrast(colors[name], colors.card)).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
    },
  );
});
