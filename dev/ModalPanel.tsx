import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';

interface ModalPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel that opens above any screen or bottom sheet. */
export function ModalPanel({ title, onClose, children }: ModalPanelProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop} />
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <Row>
          <Text variant="heading" role="heading" flex>
            {title}
          </Text>
          <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
        </Row>
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop, opacity: 0.6 },
  panel: {
    flexGrow: 0,
    maxHeight: '88%',
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});
