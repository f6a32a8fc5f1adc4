import { router } from 'expo-router';

import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation } from '@/hooks/useApiMutation';
import { queryClient } from '@/lib/queryClient';
import { getOrCreateThread } from '@/services/threads';
import type { ThreadRequest } from '@/types/api';

interface ThreadOpener {
  /** A `threadId` opens at once, also offline. A job and a performer need a request. */
  openThread: (target: { threadId: string } | ThreadRequest) => void;
  isOpening: boolean;
}

function navigateToThread(threadId: string): void {
  router.navigate(`/threads/${threadId}`);
}

export function useOpenThread(): ThreadOpener {
  const mutation = useApiMutation({
    mutationFn: getOrCreateThread,
    onSuccess: (thread) => {
      queryClient.setQueryData(queryKeys.threads.detail(thread.id), thread);
      navigateToThread(thread.id);
    },
  });

  return {
    openThread: (target) =>
      'threadId' in target ? navigateToThread(target.threadId) : mutation.mutate(target),
    isOpening: mutation.isPending,
  };
}
