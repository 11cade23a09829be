import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { LevelSubscript } from '@/core/format/level-symbols';
import { useFontScale } from '@/hooks/useFontScale';
import { getSpokenLevelName } from '@/i18n/spoken-levels';
import { type ColorName, getMaxFontScale, type TextVariant, typography } from '@/theme';

const SUBSCRIPT_SCALE = 0.75;
const MIN_SUBSCRIPT_FONT_SIZE = 10;
const SUBSCRIPT_DROP_EM = 0.22;
// Fits inside the line of the L, so that the symbol is as tall as plain text.
const SUBSCRIPT_LINE_HEIGHT_EM = 1.3;

interface LevelSymbolProps {
  subscript: LevelSubscript;
  variant?: TextVariant;
  color?: ColorName;
  maxFontScale?: number;
}

/** An L with its subscript, spoken in full. Place it in a Row, not inside a Text. */
export function LevelSymbol({
  subscript,
  variant = 'captionStrong',
  color = 'textMuted',
  maxFontScale = getMaxFontScale(variant),
}: LevelSymbolProps) {
  const fontScale = useFontScale(maxFontScale);
  const textProps = { variant, color, maxFontSizeMultiplier: maxFontScale };
  const { fontSize } = typography[variant];
  const subscriptFontSize = Math.max(fontSize * SUBSCRIPT_SCALE, MIN_SUBSCRIPT_FONT_SIZE);
  const subscriptStyle = {
    fontSize: subscriptFontSize,
    lineHeight: Math.round(subscriptFontSize * SUBSCRIPT_LINE_HEIGHT_EM),
    top: fontSize * fontScale * SUBSCRIPT_DROP_EM,
  };
  return (
    <View accessible role="img" aria-label={getSpokenLevelName(subscript)} style={styles.symbol}>
      <Text {...textProps}>L</Text>
      <Text {...textProps} style={subscriptStyle}>
        {subscript}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ symbol: { flexDirection: 'row', alignItems: 'baseline' } });
