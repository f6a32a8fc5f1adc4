import { useScrollToTop } from 'expo-router';
import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { colors, spacing, type SpacingName } from '@/constants/theme';
import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';

import { CardSkeleton } from './CardSkeleton';
import { Column } from './Column';
import { BottomInsetContext } from './contexts';
import { ErrorNotice } from './ErrorNotice';
import { Overline } from './Overline';
import { QueryBoundary } from './QueryBoundary';
import type { PagedQueryState } from './queryState';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** A heading is drawn above each item whose title differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  gap?: SpacingName;
  /** Lets the items reach the screen's edges. */
  isFullBleed?: boolean;
}

export function PagedList<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  getSectionTitle,
  header,
  footer,
  emptyState,
  skeleton = <CardSkeleton />,
  gap = 'md',
  isFullBleed,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = use(BottomInsetContext);
  const refreshControl = useRefreshControl(query.refetch);
  const lastItem = items.at(-1);
  const handleEndReached = useEndReachedHandler(
    query,
    lastItem ? keyExtractor(lastItem) : undefined,
  );
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const previousItem = items[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const isSectionStart =
      previousItem === undefined || getSectionTitle?.(previousItem) !== sectionTitle;
    return (
      <Column style={{ paddingBottom: spacing[gap] }}>
        {sectionTitle && isSectionStart ? (
          <View style={index > 0 && { paddingTop: spacing.lg - spacing[gap] }}>
            <Overline>{sectionTitle}</Overline>
          </View>
        ) : null}
        <View style={isFullBleed && styles.fullBleed}>{renderItem(item, index)}</View>
      </Column>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        <Column>
          {query.isFetchingNextPage && (
            <ActivityIndicator accessibilityLabel={t('ui.loading')} color={colors.accent} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorNotice
              error={query.error}
              onRetry={() => query.fetchNextPage?.({ cancelRefetch: false })}
            />
          )}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  header: { paddingBottom: spacing.md },
  fullBleed: { marginHorizontal: -spacing.xl },
});
