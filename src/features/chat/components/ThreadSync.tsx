import { useEffect } from 'react';

import { useThreads } from '../hooks/useThreads';
import { prefetchMessages } from '../messageCache';

/** Keeps recent threads cached for offline use. As a component, it re-renders nothing else. */
export function ThreadSync(): null {
  const { data: threads, dataUpdatedAt } = useThreads();

  useEffect(() => {
    if (threads) prefetchMessages(threads);
  }, [threads, dataUpdatedAt]);

  return null;
}
