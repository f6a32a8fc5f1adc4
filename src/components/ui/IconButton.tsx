import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: 'plain' | 'accent';
  badgeCount?: number;
  isBusy?: boolean;
  disabled?: boolean;
}

const iconColors = { plain: 'text', accent: 'onAccent' } as const;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isBusy = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const iconColor = disabled ? 'muted' : iconColors[variant];
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, variant === 'accent' && !disabled && styles.accent]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon icon={icon} color={iconColor} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -3, right: -3 },
});
