import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useGuardedPress } from '@/hooks/useGuardedPress';
import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_DROP = 0.02;
const PRESSED_OPACITY_DROP = 0.25;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  onPress?(): unknown;
  isDisabled?: boolean;
  /** Defaults to isDisabled. False keeps a reason inside the control readable. */
  isDimmed?: boolean;
  /** Accepts every tap, for steppers and toggles. By default a double tap counts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press feedback, the disabled look and the double-tap guard. */
export function Touchable({
  onPress,
  isDisabled = false,
  isDimmed = isDisabled,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps) {
  const handleGuardedPress = useGuardedPress(onPress);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_DROP,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_DROP }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={() => void (isRepeatable ? onPress?.() : handleGuardedPress())}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
