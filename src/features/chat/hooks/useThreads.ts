import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { queryClient } from '@/lib/queryClient';
import { getThread, listThreads } from '@/services/threads';
import type { Thread, ThreadPage } from '@/types/api';

export function useThreads(): PagedQuery<Thread> {
  return usePagedQuery({ queryKey: queryKeys.threads.list, fetchPage: listThreads });
}

/** Starts from the thread's row in the cached list, so that it opens at once and offline. */
export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: queryKeys.threads.detail(threadId),
    queryFn: () => getThread(threadId),
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<ThreadPage>>(queryKeys.threads.list)
        ?.pages.flatMap((page) => page.items)
        .find((thread) => thread.id === threadId),
  });
}
