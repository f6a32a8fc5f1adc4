import { useEffect, useState } from 'react';

import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Message } from '@/types/api';

/**
 * Returns the list's `onEndReached` handler. The list reports each end only once, so the request
 * for older messages is kept until it is met, also when a refetch delays or cancels it.
 */
export function useEndReachedHandler(query: PagedQuery<Message>): () => void {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const oldestMessageId = data?.at(-1)?.id;
  const [reachedMessageId, setReachedMessageId] = useState<string>();
  const canFetch = hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (canFetch && reachedMessageId === oldestMessageId)
      void fetchNextPage({ cancelRefetch: false });
  }, [canFetch, reachedMessageId, oldestMessageId, fetchNextPage]);

  return () => setReachedMessageId(oldestMessageId);
}
