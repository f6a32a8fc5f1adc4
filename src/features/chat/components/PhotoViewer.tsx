import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, IconButton, RemoteImage } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';

import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  path: string;
  onClose: () => void;
}

export function PhotoViewer({ path, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasLoadError, setHasLoadError] = useState(false);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.backdrop}
      >
        {hasLoadError ? (
          <EmptyState
            icon={ImageOff}
            tone="neutral"
            title={t('ui.errorTitle')}
            message={t('chat.photoLoadFailed')}
            action={{ label: t('ui.retry'), onPress: () => setHasLoadError(false) }}
          />
        ) : (
          <ZoomableView>
            <RemoteImage
              path={path}
              accessible
              accessibilityLabel={t('chat.fullScreenPhoto')}
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setHasLoadError(true)}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
        <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} accessibilityLabel={t('ui.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  closeButton: {
    position: 'absolute',
    left: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
