import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { sizes } from '@/constants/theme';

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  /** Called without the press event. May be asynchronous, such as a form's submit handler. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESS_TIMING = { duration: 100 };

/** The base of every control: a 44-point target that dims and, unless motion is reduced, shrinks. */
export function Pressable({
  style,
  onPress,
  role,
  accessibilityRole,
  ...pressableProps
}: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      accessibilityRole={role ? undefined : (accessibilityRole ?? 'button')}
      onPress={() => void onPress?.()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[styles.target, style, pressStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
