import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { markThreadRead } from '@/services/threads';

import { invalidateUnreadQueries } from '../messageCache';

/** Marks the messages up to `sequence` as read whenever the user can see the screen. */
export function useMarkThreadRead(threadId: string, sequence: number | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const canMarkRead = isScreenFocused && isAppFocused && !isOffline;

  useEffect(() => {
    if (!canMarkRead || sequence === undefined) return;
    // After a failure the thread stays unread until its next message, focus or reconnection.
    markThreadRead(threadId, sequence).then(invalidateUnreadQueries, () => undefined);
  }, [canMarkRead, threadId, sequence]);
}
