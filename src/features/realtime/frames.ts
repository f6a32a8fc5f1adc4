import { queryKeys } from '@/constants/queryKeys';
import { addMessageToCache, invalidateUnreadQueries } from '@/features/chat/messageCache';
import { invalidateJobQueries, invalidateQueries } from '@/lib/queryClient';
import { recordSendFailure, removeMessage } from '@/stores/outboxStore';
import type { ServerFrame } from '@/types/api';

const INVALIDATION_DELAY_MS = 100;

type Invalidation = () => Promise<void>;

const pendingInvalidations = new Map<Invalidation, ReturnType<typeof setTimeout>>();

/** One transition sends several frames at once, and this delay makes them share one refetch. */
function scheduleInvalidation(invalidate: Invalidation): void {
  if (pendingInvalidations.has(invalidate)) return;
  const timer = setTimeout(() => {
    pendingInvalidations.delete(invalidate);
    void invalidate();
  }, INVALIDATION_DELAY_MS);
  pendingInvalidations.set(invalidate, timer);
}

export function cancelPendingInvalidations(): void {
  pendingInvalidations.forEach((timer) => clearTimeout(timer));
  pendingInvalidations.clear();
}

/** Refetches everything that a frame can change, since the server replays no missed frames. */
export function invalidateRealtimeQueries(): void {
  void invalidateQueries(queryKeys.messages.all);
  scheduleInvalidation(invalidateJobQueries);
  scheduleInvalidation(invalidateUnreadQueries);
}

export function applyFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'message.new':
      void addMessageToCache(frame.message);
      removeMessage(frame.message.id);
      scheduleInvalidation(invalidateUnreadQueries);
      break;
    case 'message.rejected':
      if (frame.id) recordSendFailure(frame.id, frame.error.code);
      if (frame.error.code === 'thread_read_only') scheduleInvalidation(invalidateJobQueries);
      break;
    case 'notification.new':
      scheduleInvalidation(invalidateUnreadQueries);
      break;
    case 'job.updated':
      scheduleInvalidation(invalidateJobQueries);
      break;
  }
}
