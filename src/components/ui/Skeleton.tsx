import times from 'lodash/times';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/providers/ThemeProvider';
import { radii } from '@/theme';

import { Card } from './Card';
import { Column } from './Layout';

const PULSE_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing block in place of content that is loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width }, pulseStyle]}>
      <View style={{ height, borderRadius: radii.badge, backgroundColor: colors.border }} />
    </Animated.View>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy gap="md">
      {times(count, (index) => (
        <Card key={index}>
          <Skeleton height={16} width="55%" />
          <Skeleton height={12} width="35%" />
          <Skeleton height={12} width="70%" />
        </Card>
      ))}
    </Column>
  );
}
