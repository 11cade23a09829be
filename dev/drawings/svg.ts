import times from 'lodash/times';

export function createSvgUri(widthPx: number, heightPx: number, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}">${content}</svg>`;
  // Base64, because react-native-web's Image percent-encodes a UTF-8 SVG URI a second time.
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return times(count, drawShape).join('');
}
