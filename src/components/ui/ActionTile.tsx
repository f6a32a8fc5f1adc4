import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';

import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';

interface ActionTileProps extends LabeledAction {
  icon: LucideIcon;
  accessibilityLabel?: string;
}

export function ActionTile({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
}: ActionTileProps): ReactElement {
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[sharedStyles.card, styles.tile]}
    >
      <Icon icon={icon} color="accent" />
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
