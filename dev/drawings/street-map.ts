import { createSvgUri, repeatShape } from './svg';

const PALETTES = {
  light: { ground: '#EEF0EC', park: '#CFE8CF', water: '#B5DCF0', block: '#E0E1DE', road: '#FFF' },
  dark: { ground: '#20242B', park: '#1E3A2C', water: '#16324A', block: '#2A2F38', road: '#434A57' },
};

/** Returns the URI of an imaginary street map with a pin at its centre. */
export function drawStreetMap(colorScheme: 'light' | 'dark'): string {
  const { ground, park, water, block, road } = PALETTES[colorScheme];
  const blocks = repeatShape(80, (index) => {
    const [x, y] = [(index % 10) * 75 - 60, Math.floor(index / 10) * 55 - 40];
    return `<rect x="${x + 12}" y="${y + 11}" width="${36 + ((index * 7) % 18)}" height="33" rx="2"/>`;
  });
  const streets = repeatShape(
    6,
    (index) => `M${index * 150 - 60} -60V420M-80 ${index * 110 - 40}H700`,
  );

  return createSvgUri(
    600,
    300,
    `<rect width="600" height="300" fill="${ground}"/>
    <g transform="rotate(-12 300 150)">
      <g fill="${block}">${blocks}</g>
      <rect x="90" y="70" width="150" height="110" fill="${park}"/>
      <path d="${streets}" stroke="${road}" stroke-width="9"/>
    </g>
    <path d="M430 320C450 220 540 200 620 90" fill="none" stroke="${water}" stroke-width="24"/>
    <path d="M300 152c-8-14-20-24-20-40a20 20 0 0 1 40 0c0 16-12 26-20 40z" fill="#E11D48"/>
    <circle cx="300" cy="112" r="7" fill="#FFF"/>`,
  );
}
