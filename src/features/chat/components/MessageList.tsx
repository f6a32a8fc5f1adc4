import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState, Notice, QueryBoundary } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useEndReachedHandler } from '@/hooks/useEndReachedHandler';
import { useNow } from '@/hooks/useNow';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useOutboxStore } from '@/stores/outboxStore';
import type { Message, Thread } from '@/types/api';
import { formatRelativeDay, toLocalDate } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { useMarkThreadRead } from '../hooks/useMarkThreadRead';
import { buildTimeline, type TimelineItem } from '../timeline';
import { MessagesSkeleton } from './MessagesSkeleton';
import { TimelineRow } from './TimelineRow';

interface MessageListProps {
  thread: Thread;
  query: PagedQuery<Message>;
  ref: Ref<FlatList<TimelineItem>>;
}

/** A new message scrolls into view only for a reader within 80 points of the newest. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ thread, query, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = toLocalDate(now);
  const outboxMessages = useOutboxStore(
    useShallow((state) => state.messages.filter(({ threadId }) => threadId === thread.id)),
  );
  const items = useMemo(
    () => buildTimeline(query.data ?? [], outboxMessages, today),
    [query.data, outboxMessages, today],
  );
  const handleEndReached = useEndReachedHandler(query, query.data?.at(-1)?.id);
  useMarkThreadRead(
    thread.id,
    query.data?.find(({ senderId }) => senderId === thread.peer.id)?.sequence,
  );

  function renderPagingState(): ReactElement | null {
    if (query.isFetchingNextPage || query.isLoading) {
      return <ActivityIndicator accessibilityLabel={t('ui.loading')} color={colors.accent} />;
    }
    if (!query.isFetchNextPageError && !query.isLoadingError) return null;
    return (
      <Notice
        action={{
          label: t('ui.retry'),
          onPress: () => query.fetchNextPage({ cancelRefetch: false }),
        }}
      >
        {t('chat.olderMessagesFailed')}
      </Notice>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <QueryBoundary query={query} skeleton={<MessagesSkeleton />}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('chat.emptyTitle')}
              message={t('chat.emptyThreadMessage', {
                name: getFirstName(thread.peer.displayName),
              })}
            />
          )}
        </QueryBoundary>
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, separatorDate } }) => (
        <TimelineRow
          message={message}
          separatorLabel={separatorDate && formatRelativeDay(separatorDate, now)}
          peer={thread.peer}
          currency={thread.job.currency}
        />
      )}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={renderPagingState()}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // On Android, clipping prevents text selection.
      removeClippedSubviews={false}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
