import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '@/constants/theme';

import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipProps extends LabeledAction {
  /** Leave undefined for a chip that performs an action rather than holding a state. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accentText' : 'secondary';
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="sm" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
});
