import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';

import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { TabBarButton, type TabBarButtonProps } from './TabBarButton';

interface TabBarItem extends TabBarButtonProps {
  key: string;
}

interface TabBarProps {
  items: readonly TabBarItem[];
  centerAction?: LabeledAction;
}

function renderTabs(items: readonly TabBarItem[]): ReactElement {
  return (
    <Row role="tablist" gap="none" flex>
      {items.map(({ key, ...buttonProps }) => (
        <TabBarButton key={key} {...buttonProps} />
      ))}
    </Row>
  );
}

export function TabBar({ items, centerAction }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, spacing.md);
  const middleIndex = Math.ceil(items.length / 2);

  return (
    <>
      <LinearGradient
        colors={gradients.footerFade}
        locations={[0, 0.7]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.xl }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <BlurView tint="dark" style={StyleSheet.absoluteFill} />
        <Row gap="sm" flex style={styles.content}>
          {centerAction ? (
            <>
              {renderTabs(items.slice(0, middleIndex))}
              <Pressable
                accessibilityLabel={centerAction.label}
                onPress={centerAction.onPress}
                style={styles.centerButton}
              >
                <Icon icon={Plus} size={24} color="onAccent" />
              </Pressable>
              {renderTabs(items.slice(middleIndex))}
            </>
          ) : (
            renderTabs(items)
          )}
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  content: { backgroundColor: colors.tabBar },
  centerButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
