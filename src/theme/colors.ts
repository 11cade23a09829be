export type ColorScheme = 'light' | 'dark';

/** Each tone has three colours: `tone` for text and icons, `toneTint` behind them, `toneSolid`. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const light = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F4F4F5',
  border: '#E4E4E7',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  scrim: 'rgba(9, 9, 11, 0.45)',
  text: '#18181B',
  textMuted: '#66666F',
  neutral: '#52525B',
  neutralTint: '#F4F4F5',
  neutralSolid: '#A1A1AA',
  accent: '#0E7490',
  accentTint: '#E6FAFD',
  accentSolid: '#22D3EE',
  onAccentSolid: '#09090B',
  success: '#047857',
  successTint: '#E4F9F1',
  successSolid: '#10B77F',
  warning: '#92400E',
  warningTint: '#FEF3DD',
  warningSolid: '#F59F0A',
  danger: '#BE123C',
  dangerTint: '#FCE7EA',
  dangerSolid: '#BE123C',
  onDangerSolid: '#FFFFFF',
  chartTrace: '#0891B2',
  chartHandle: '#D97706',
  switchTrack: '#0891B2',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  background: '#09090B',
  card: '#18181B',
  fill: '#27272A',
  border: '#2E2E33',
  thumb: '#3F3F46',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FAFAFA',
  textMuted: '#A1A1AA',
  neutral: '#B4B4BC',
  neutralTint: '#27272A',
  neutralSolid: '#52525B',
  accent: '#67E8F9',
  accentTint: '#0C2F38',
  accentSolid: '#22D3EE',
  onAccentSolid: '#09090B',
  success: '#34D399',
  successTint: '#0B2E23',
  successSolid: '#10B77F',
  warning: '#FBBF24',
  warningTint: '#35260A',
  warningSolid: '#F59F0A',
  danger: '#FB7185',
  dangerTint: '#3B121B',
  dangerSolid: '#FB7185',
  onDangerSolid: '#09090B',
  chartTrace: '#22D3EE',
  chartHandle: '#F59F0A',
  switchTrack: '#0891B2',
  switchThumb: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Colors> = { light, dark };
