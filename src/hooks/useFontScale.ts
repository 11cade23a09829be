import { useWindowDimensions } from 'react-native';

/** The system's text scale, up to maxFontScale, for what must grow with the text beside it. */
export function useFontScale(maxFontScale: number): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
