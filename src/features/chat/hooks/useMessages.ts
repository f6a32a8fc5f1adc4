import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages, type PagedQuery } from '@/hooks/usePagedQuery';
import type { Message } from '@/types/api';

import { getMessagesQueryOptions, trimMessageCache } from '../messageCache';

/** Queries the messages of `threadId`, newest first. */
export function useMessages(threadId: string): PagedQuery<Message> {
  useEffect(() => () => trimMessageCache(threadId), [threadId]);

  return useInfiniteQuery({
    ...getMessagesQueryOptions(threadId),
    select: flattenPages<Message>,
  });
}
