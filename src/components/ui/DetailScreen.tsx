import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, spacing, tones, type Tone } from '@/constants/theme';

import { Column } from './Column';
import { BottomInsetContext } from './contexts';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';
import { sharedStyles } from './sharedStyles';
import { useRefreshControl } from './useRefreshControl';

interface DetailScreenProps extends DetailHeaderProps {
  tint?: Tone;
  /** Pinned under the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Pass false when the child scrolls by itself, as `PagedList` does. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Keeps a focused field's error or first search result in view above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 88;

export function DetailScreen({
  tint,
  footer,
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <View style={[sharedStyles.screen, { paddingTop: insets.top }]}>
      {tint && (
        <LinearGradient colors={[tones[tint].fill, `${tones[tint].color}00`]} style={styles.tint} />
      )}
      <DetailHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
          tabIndex={0}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[sharedStyles.screenContent, { paddingBottom: bottomInset }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <LinearGradient colors={gradients.footerFade} style={styles.footerFade} />
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
  footerFade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    backgroundColor: colors.background,
  },
});
