import { useEffect } from 'react';

import { queryKeys } from '@/constants/queryKeys';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDependencies } from '@/lib/dependencies';
import { invalidateQueries } from '@/lib/queryClient';
import { useSessionStore } from '@/stores/sessionStore';

import { startConnection } from '../connection';
import { applyFrame, cancelPendingInvalidations, invalidateRealtimeQueries } from '../frames';
import { startOutboxSender } from '../outboxSender';

/** Applies the server's events to the query cache and sends the outbox. Mount it once. */
export function useRealtime(): void {
  const token = useSessionStore((state) => state.token);
  const userId = useCurrentUser().id;
  const { photoStore } = useDependencies();

  useEffect(() => {
    if (!token) return;
    const stopConnection = startConnection({
      token,
      onFrame: applyFrame,
      onConnect(socket) {
        invalidateRealtimeQueries();
        return startOutboxSender(socket, userId, photoStore);
      },
      // An HTTP request finds the cause: a 401 signs the user out, and no response means offline.
      onConnectFailure: () => void invalidateQueries(queryKeys.currentUser),
    });
    return () => {
      stopConnection();
      cancelPendingInvalidations();
    };
  }, [token, userId, photoStore]);
}
