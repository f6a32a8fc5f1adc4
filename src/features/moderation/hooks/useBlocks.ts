import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/lib/i18n';
import { invalidateJobQueries, invalidateQueries } from '@/lib/queryClient';
import { blockUser, listBlocks, unblockUser } from '@/services/moderation';
import type { UserSummary } from '@/types/api';

export type ModeratedUser = Pick<UserSummary, 'id' | 'displayName'>;

async function invalidateBlockQueries(): Promise<void> {
  await Promise.all([
    invalidateQueries(queryKeys.blocks, queryKeys.favorites),
    invalidateJobQueries(),
  ]);
}

export function useBlocks(): PagedQuery<UserSummary> {
  return usePagedQuery({ queryKey: queryKeys.blocks, fetchPage: listBlocks });
}

export function useBlockUser(onBlocked: () => void): ApiMutation<void, ModeratedUser> {
  return useApiMutation({
    mutationFn: (user: ModeratedUser) => blockUser(user.id),
    onSuccess: (_, user) => {
      showToast({ message: t('moderation.blocked', { name: user.displayName }) });
      onBlocked();
      void invalidateBlockQueries();
    },
  });
}

export function useUnblockUser(): ApiMutation<void, ModeratedUser> {
  return useApiMutation({
    mutationFn: (user: ModeratedUser) => unblockUser(user.id),
    onSuccess: async (_, user) => {
      await invalidateBlockQueries();
      showToast({ message: t('moderation.unblocked', { name: user.displayName }) });
    },
  });
}
