import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface FieldButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

/** An icon button at the trailing edge of a field's frame. */
export function FieldButton({ icon, ...pressableProps }: FieldButtonProps): ReactElement {
  return (
    <Pressable style={styles.button} {...pressableProps}>
      <Icon icon={icon} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
});
