import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones, type ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface LabeledAction {
  label: string;
  onPress: () => unknown;
}

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'link' | 'danger';

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  flex?: boolean;
  accessibilityLabel?: string;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  ghost: 'secondary',
  link: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  disabled = false,
  flex,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const isTextOnly = variant === 'ghost' || variant === 'link';
  const isLarge = size === 'large' && !isTextOnly;
  const labelColor = disabled ? 'muted' : labelColors[variant];

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        styles[variant],
        disabled && !isTextOnly && styles.disabled,
        flex && styles.flex,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={labelColor} />}
      <Text variant={isLarge ? 'button' : 'bodyStrong'} color={labelColor} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, borderRadius: radii.card },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong },
  ghost: { paddingHorizontal: spacing.sm },
  link: { paddingHorizontal: spacing.none },
  danger: { backgroundColor: tones.danger.fill },
  disabled: { backgroundColor: colors.input, borderColor: colors.input },
  flex: { flexGrow: 1, flexShrink: 1 },
});
