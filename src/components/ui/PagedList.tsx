import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { colors, spacing, type SpacingName } from '@/constants/theme';
import { getErrorMessage } from '@/lib/errors';

import { CardSkeleton } from './CardSkeleton';
import { Column } from './Column';
import { BottomInsetContext } from './contexts';
import { Notice } from './Notice';
import { Overline } from './Overline';
import { QueryBoundary } from './QueryBoundary';
import type { QueryState } from './queryState';
import { useRefreshControl } from './useRefreshControl';

interface PagedQueryState extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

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
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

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
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      refreshControl={refreshControl}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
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
            <Notice tone="danger" action={{ label: t('ui.retry'), onPress: loadNextPage }}>
              {getErrorMessage(query.error)}
            </Notice>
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
