import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { invalidateQueries, queryClient } from '@/lib/queryClient';
import { listMessages } from '@/services/threads';
import type { Message, MessagePage, Thread } from '@/types/api';

const PREFETCHED_THREAD_COUNT = 10;
const RETAINED_PAGE_COUNT = 2;

type Cursor = string | null;
type MessagePages = InfiniteData<MessagePage, Cursor>;

export function getMessagesQueryOptions(
  threadId: string,
): UseInfiniteQueryOptions<MessagePage, Error, MessagePages, QueryKey, Cursor> {
  return {
    queryKey: queryKeys.messages.list(threadId),
    queryFn: ({ pageParam }) => listMessages(threadId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

function updateMessagePages(threadId: string, update: (data: MessagePages) => MessagePages): void {
  const queryKey = queryKeys.messages.list(threadId);
  queryClient.setQueryData<MessagePages>(queryKey, (data) => data && update(data));
}

function insertMessage(message: Message): void {
  updateMessagePages(message.threadId, (data) => {
    const [newestPage, ...olderPages] = data.pages;
    const isCached = data.pages.some((page) => page.items.some(({ id }) => id === message.id));
    if (!newestPage || isCached) return data;
    const items = [message, ...newestPage.items].sort(
      (first, second) => second.sequence - first.sequence,
    );
    return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}

function getNewestCachedSequence(threadId: string): number {
  const data = queryClient.getQueryData<MessagePages>(queryKeys.messages.list(threadId));
  return data?.pages[0]?.items[0]?.sequence ?? 0;
}

/** Adds a pushed message to its cached thread, and refetches the thread if any message is missing. */
export async function addMessageToCache(message: Message): Promise<void> {
  const options = getMessagesQueryOptions(message.threadId);
  const state = queryClient.getQueryState(options.queryKey);
  if (!state) return;
  const hasGap = message.sequence > getNewestCachedSequence(message.threadId) + 1;
  insertMessage(message);
  if (!hasGap && state.fetchStatus === 'idle') return;

  // This call joins a fetch in flight, whose response may predate the message and replaces the pages.
  await queryClient.prefetchInfiniteQuery(options);
  insertMessage(message);
}

/** Fetches the messages that the most recent of `threads` lack, so that they open offline. */
export function prefetchMessages(threads: readonly Thread[]): void {
  for (const { id, lastMessage } of threads.slice(0, PREFETCHED_THREAD_COUNT)) {
    if (lastMessage && lastMessage.sequence > getNewestCachedSequence(id)) {
      void queryClient.prefetchInfiniteQuery(getMessagesQueryOptions(id));
    }
  }
}

/** A refetch requests every cached page in sequence, so a closed thread keeps only its newest. */
export function trimMessageCache(threadId: string): void {
  updateMessagePages(threadId, ({ pages, pageParams }) => ({
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  }));
}

/** Refetches everything that shows an unread message or notification. */
export function invalidateUnreadQueries(): Promise<void> {
  return invalidateQueries(queryKeys.threads.list, queryKeys.notifications, queryKeys.unreadCounts);
}
