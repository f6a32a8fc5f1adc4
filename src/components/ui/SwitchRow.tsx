import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xxs;

/** The whole row is one switch, for both touch and screen readers. */
export function SwitchRow({
  label,
  description,
  icon,
  leading,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={sharedStyles.listRow}
    >
      {leading}
      {icon && <Icon icon={icon} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, paddingVertical: spacing.xs },
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
