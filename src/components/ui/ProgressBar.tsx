import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { useColors } from '@/providers/ThemeProvider';
import { radii, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Spoken by screen readers. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ fraction, label, tone = 'accent', height = 4 }: ProgressBarProps) {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  const shape = { height, borderRadius: radii.full };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[shape, { backgroundColor: colors.border }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[`${tone}Solid`] }]} />
    </View>
  );
}
