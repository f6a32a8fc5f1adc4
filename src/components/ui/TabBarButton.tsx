import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { LabeledAction } from './Button';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';

export interface TabBarButtonProps extends LabeledAction {
  icon: LucideIcon;
  isActive: boolean;
  badgeCount?: number;
}

export function TabBarButton({
  label,
  icon,
  isActive,
  badgeCount = 0,
  onPress,
}: TabBarButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={isActive}
      accessibilityLabel={
        badgeCount > 0 ? t('ui.unreadLabel', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size={22} color={isActive ? 'accent' : 'muted'} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="tab"
        color={isActive ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  badge: { position: 'absolute', top: -7, left: '54%' },
});
