import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { useColors } from '@/providers/ThemeProvider';
import {
  type ColorName,
  getMaxFontScale,
  radii,
  type TextVariant,
  type Tone,
  typography,
} from '@/theme';

/** The default export of lucide-react-native/icons/<name>. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** An icon centred on the first line of the text beside it, at any text size. */
export function LeadingIcon({ textVariant, ...props }: IconProps & { textVariant: TextVariant }) {
  const height = typography[textVariant].lineHeight * useFontScale(getMaxFontScale(textVariant));
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = 'neutral', size = 32 }: IconBadgeProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Math.max(radii.badge, size / 4),
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} size={size / 2} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}
