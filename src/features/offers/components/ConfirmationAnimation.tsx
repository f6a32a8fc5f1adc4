import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { radii, tones } from '@/constants/theme';

interface GrowingCircleProps {
  diameter: number;
  color: string;
  delayMs: number;
  children?: ReactNode;
}

const OUTER_DIAMETER = 216;
const SPRING_CONFIG = { duration: 600, dampingRatio: 0.55 };

/** A check mark with rings that spread from it. Under Reduce Motion, Reanimated skips to the end. */
export function ConfirmationAnimation(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <GrowingCircle diameter={OUTER_DIAMETER} color={tones.success.wash} delayMs={260} />
      <GrowingCircle diameter={152} color={tones.success.fill} delayMs={130} />
      <GrowingCircle diameter={92} color={tones.success.color} delayMs={0}>
        <Icon icon={Check} size={48} color="background" />
      </GrowingCircle>
    </View>
  );
}

function GrowingCircle({ diameter, color, delayMs, children }: GrowingCircleProps): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [scale, delayMs]);

  return (
    <Animated.View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: color },
        scaleStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: OUTER_DIAMETER,
    height: OUTER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
