import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import { listMessages } from '@/services/threads';
import type { Message, MessagePage } from '@/types/api';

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

/** Adds a pushed message to its thread, and loads an uncached thread so that it opens offline. */
export async function addMessageToCache(message: Message): Promise<void> {
  const options = getMessagesQueryOptions(message.threadId);
  const state = queryClient.getQueryState(options.queryKey);
  insertMessage(message);
  if (state?.data && state.fetchStatus === 'idle') return;

  // This call joins a fetch in flight, whose response may predate the message and replaces the pages.
  await queryClient.prefetchInfiniteQuery(options);
  insertMessage(message);
}

/** A refetch requests every cached page in sequence, so a closed thread keeps only its newest. */
export function trimMessageCache(threadId: string): void {
  updateMessagePages(threadId, ({ pages, pageParams }) => ({
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  }));
}

/** Refetches everything that shows an unread message or notification. */
export async function invalidateUnreadQueries(): Promise<void> {
  const keys = [queryKeys.threads.list, queryKeys.notifications, queryKeys.unreadCounts];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
