import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, spacing, type SpacingName } from '@/constants/theme';

import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';

type CardProps = {
  variant?: 'plain' | 'highlighted';
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  | { onPress?: () => unknown; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Card({
  variant = 'plain',
  gap = 'md',
  style,
  children,
  onPress,
  accessibilityLabel,
}: CardProps): ReactElement {
  const isHighlighted = variant === 'highlighted';
  const cardStyle = [
    sharedStyles.card,
    styles.card,
    isHighlighted && styles.highlighted,
    { gap: spacing[gap] },
    style,
  ];
  const content = (
    <>
      {isHighlighted && (
        <LinearGradient
          colors={gradients.highlight}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Pressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, overflow: 'hidden' },
  highlighted: { borderColor: colors.accentBorder },
});
