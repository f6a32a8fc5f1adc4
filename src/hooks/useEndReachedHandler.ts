import { useEffect, useEffectEvent, useState } from 'react';

import type { PagedQueryState } from '@/components/ui/queryState';

/**
 * Returns a list's `onEndReached` handler. A list reports each end only once, so the request for
 * the page after `lastItemKey` is kept until it is met, also when a refetch delays or cancels it.
 */
export function useEndReachedHandler(
  query: PagedQueryState,
  lastItemKey: string | undefined,
): () => void {
  const [reachedItemKey, setReachedItemKey] = useState<string>();
  const canFetch = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const fetchNextPage = useEffectEvent(() => query.fetchNextPage?.({ cancelRefetch: false }));

  useEffect(() => {
    if (canFetch && reachedItemKey === lastItemKey) fetchNextPage();
  }, [canFetch, reachedItemKey, lastItemKey]);

  return () => setReachedItemKey(lastItemKey);
}
