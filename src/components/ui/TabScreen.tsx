import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { Column } from './Column';
import { BottomInsetContext } from './contexts';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { sharedStyles } from './sharedStyles';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

interface TabScreenProps {
  overline: string;
  title: string;
  headerRight?: ReactNode;
  onRefresh?: () => unknown;
  /** Pass false when the child scrolls by itself, as `PagedList` does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  overline,
  title,
  headerRight,
  onRefresh,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = insets.bottom + sizes.tabBar + spacing.xxl;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <View style={[sharedStyles.screen, { paddingTop: insets.top }]}>
      <Column style={styles.header}>
        <Row>
          <Column gap="none" flex>
            <Text variant="overline" numberOfLines={1} ellipsizeMode="middle">
              {overline}
            </Text>
            <Text variant="title" role="heading" numberOfLines={1}>
              {title}
            </Text>
          </Column>
          {headerRight}
        </Row>
        <OfflineBanner />
      </Column>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          contentContainerStyle={[sharedStyles.screenContent, { paddingBottom: bottomInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
