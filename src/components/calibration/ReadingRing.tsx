import { useTranslation } from 'react-i18next';
import { type ScaledSize, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Column, Text } from '@/components/ui';
import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import { formatLevel } from '@/core/format/numbers';
import { useColors } from '@/providers/ThemeProvider';
import { sizes, type Tone } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 10;
const ARC_TIMING = { duration: BLOCK_DURATION_S * 1000, easing: Easing.linear };

interface ReadingRingProps {
  levelDb?: number;
  /** 0 to 1. */
  fraction: number;
  tone: Tone;
}

function getDiameter({ width, height }: ScaledSize): number {
  if (height < 700) return 168;
  return width < sizes.wideBreakpoint ? 216 : 300;
}

/** The calibrator reading inside an arc that fills as the reading proceeds. */
export function ReadingRing({ levelDb, fraction, tone }: ReadingRingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const diameter = getDiameter(useWindowDimensions());
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - fraction), ARC_TIMING),
  }));
  const level = formatLevel(levelDb);
  const isEmpty = levelDb === undefined;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={
        isEmpty ? t('calibration.reading.spokenEmpty') : t('calibration.reading.spoken', { level })
      }
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <View style={styles.startAtTop}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={colors[`${tone}Solid`]}
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('calibration.reading.label')}
        </Text>
        <Text
          variant="hero"
          color={isEmpty ? 'textMuted' : 'text'}
          numberOfLines={1}
          // Scaled with the ring, so that "114.0" fits inside it.
          style={{ fontSize: diameter * 0.28, lineHeight: diameter * 0.33 }}
        >
          {level}
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('levels.decibelSymbol')}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
