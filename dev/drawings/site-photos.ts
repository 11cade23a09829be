import { createSvgUri, repeatShape } from './svg';

const DUSK_SKY = ['#16233F', '#4A5F8A', '#D9A483'];
const DAY_SKY = ['#6FA3D2', '#A9CBE6', '#E6EEF2'];

function drawScene(skyColors: string[], groundColor: string, content: string): string {
  const stops = skyColors.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  return createSvgUri(
    1200,
    900,
    `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <radialGradient id="glow"><stop stop-color="#FFE9B8" stop-opacity=".8"/><stop offset="1" stop-color="#FFE9B8" stop-opacity="0"/></radialGradient>
    <radialGradient id="vignette" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    <rect width="1200" height="620" fill="url(#sky)"/>
    <rect y="620" width="1200" height="280" fill="${groundColor}"/>
    ${content}
    <rect width="1200" height="900" fill="url(#vignette)"/>`,
  );
}

function drawWarehouse(x: number, y: number, width: number, wallColor: string): string {
  const ribs = repeatShape(width / 24, (index) => `M${x + index * 24} ${y}V620`);
  return `<path d="M${x} 620V${y}l${width / 2} -60l${width / 2} 60V620z" fill="${wallColor}"/>
    <path d="${ribs}" stroke="#000" stroke-opacity=".14" stroke-width="4"/>
    <path d="M${x - 12} ${y + 2}l${width / 2 + 12} -62l${width / 2 + 12} 62" fill="none" stroke="#1C2230" stroke-width="12"/>`;
}

function drawLamp(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="130" fill="url(#glow)"/>
    <rect x="${x - 22}" y="${y - 8}" width="44" height="14" rx="5" fill="#FFF8E1"/>`;
}

function drawShutter(x: number): string {
  const slats = repeatShape(9, (index) => `M${x} ${460 + index * 18}h140`);
  return `<rect x="${x}" y="445" width="140" height="175" fill="#2F5D8A"/>
    <path d="${slats}" stroke="#1F3F60" stroke-width="3"/>`;
}

function drawChiller(x: number): string {
  const fans = repeatShape(
    3,
    (index) =>
      `<rect x="${x + 20 + index * 130}" y="372" width="110" height="34" rx="8" fill="#2A303B"/>`,
  );
  const fins = repeatShape(30, (index) => `M${x + 27 + index * 12.3} 425v170`);
  return `${fans}<rect x="${x}" y="400" width="410" height="300" rx="8" fill="#C5CBD3"/>
    <rect x="${x + 18}" y="420" width="374" height="180" fill="#39414E"/>
    <path d="${fins}" stroke="#77818F" stroke-width="3"/>
    <path d="M${x + 137} 610v80M${x + 273} 610v80" stroke="#8D96A3" stroke-width="3"/>
    <path d="M${x + 50} 672l20 -36l20 36z" fill="#F5C518"/>
    <rect x="${x - 12}" y="700" width="434" height="26" fill="#565C66"/>`;
}

const TRIPOD = `<ellipse cx="600" cy="862" rx="170" ry="18" opacity=".3"/>
  <path d="M600 620L480 860M600 620L720 860M600 620V835M540 740l60 -20l60 20M600 630V410" fill="none" stroke="#0E1116" stroke-width="13" stroke-linecap="round"/>
  <rect x="592" y="335" width="16" height="100" rx="4" fill="#D5DAE1"/>
  <circle cx="600" cy="305" r="46" fill="#1B1E24"/><circle cx="586" cy="290" r="22" fill="#FFF" opacity=".08"/>
  <path d="M604 435q60 70 26 125" fill="none" stroke="#0E1116" stroke-width="4"/>
  <rect x="612" y="550" width="46" height="88" rx="8" fill="#09090B"/><rect x="620" y="564" width="30" height="14" rx="3" fill="#22D3EE"/>`;

const FENCE = `<path d="${repeatShape(41, (index) => `M${index * 30} 540v150`)}M0 565H1200M0 665H1200" stroke="#161B24" stroke-width="5"/>`;

const GATEHOUSE = `<rect x="130" y="420" width="330" height="280" fill="#E9E4D8"/>
  <rect x="105" y="395" width="380" height="32" fill="#39414E"/>
  <path d="M160 465h125v115H160zM305 465h125v115H305z" fill="#4F7391"/>
  <rect x="500" y="590" width="52" height="140" rx="6" fill="#F5C518"/>
  <path d="M540 615H1110" stroke="#FFF" stroke-width="20"/>
  <path d="M540 615H1110" stroke="#D92D3A" stroke-width="20" stroke-dasharray="57"/>
  <path d="M830 650L930 900" stroke="#FFF" stroke-width="10" stroke-dasharray="50 36"/>`;

/** URIs of drawings that stand in for photos of a site. */
export const SITE_PHOTOS = {
  microphone: drawScene(
    DUSK_SKY,
    '#2C313B',
    drawWarehouse(120, 340, 960, '#66738A') +
      [200, 380, 860].map(drawShutter).join('') +
      drawLamp(360, 400) +
      drawLamp(930, 400) +
      FENCE +
      TRIPOD,
  ),
  chillers: drawScene(
    DUSK_SKY,
    '#343943',
    drawWarehouse(-120, 220, 1440, '#55617A') +
      drawLamp(600, 270) +
      drawChiller(140) +
      drawChiller(650),
  ),
  gatehouse: drawScene(
    DAY_SKY,
    '#6B7078',
    drawWarehouse(560, 390, 720, '#AAB4C0') + [700, 900].map(drawShutter).join('') + GATEHOUSE,
  ),
};

/** The middle of the microphone photo, as taken with the phone upright. */
export const PORTRAIT_PHOTO = createSvgUri(
  675,
  900,
  `<image href="${SITE_PHOTOS.microphone}" x="-262" width="1200" height="900"/>`,
);

export const COMPANY_LOGO = createSvgUri(
  240,
  240,
  `<rect width="240" height="240" rx="48" fill="#1E3A5F"/><circle cx="72" cy="120" r="16" fill="#F5C518"/>
  <path d="M108 84a52 52 0 0 1 0 72M140 56a92 92 0 0 1 0 128" fill="none" stroke="#FFF" stroke-width="16" stroke-linecap="round"/>`,
);
