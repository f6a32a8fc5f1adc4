import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
const toastIcons = { success: CircleCheck, danger: CircleAlert, warning: CircleAlert, info: Info };

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // A host that mounts later, as after a crash, must not show this host's toast.
  useEffect(() => hideToast, []);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      pointerEvents="box-none"
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.toast}>
        <Row role="status" style={styles.message}>
          <Icon icon={toastIcons[tone]} color={tone} />
          <Text>{message}</Text>
        </Row>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    zIndex: 1,
    alignItems: 'center',
  },
  toast: {
    maxWidth: '100%',
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  // Presses pass through to the header under the toast.
  message: { flexShrink: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
});
