import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { Column } from './Column';
import { IsInSheetContext } from './contexts';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  leading,
  footer,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useFocusedInputScroll(scrollViewRef, contentRef);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // The sheet takes its height from the scroll content alone, so the content reserves the footer's
  // height as padding and the footer overlaps that padding.
  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        accessibilityLabel={title}
        // A flattened view receives no escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: footerHeight + spacing.sm }]}
          >
            <Row>
              {leading}
              <Column gap="none" flex>
                <Text variant="heading" role="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" numberOfLines={4}>
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton icon={X} accessibilityLabel={t('ui.close')} onPress={onClose} />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(Math.round(event.nativeEvent.layout.height))}
          style={[
            styles.footer,
            { marginTop: -footerHeight, paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          {footer}
        </Column>
      </View>
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, backgroundColor: colors.sheet },
});
