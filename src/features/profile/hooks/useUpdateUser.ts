import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { setCurrentUser } from '@/hooks/useCurrentUser';
import { invalidateQueries } from '@/lib/queryClient';
import { updateCurrentUser } from '@/services/account';
import { updateFeedFilters } from '@/stores/feedStore';
import type { UpdateUserRequest, User } from '@/types/api';

interface UpdateUserOptions {
  onSuccess?: () => void;
  onError?: (error: Error) => boolean;
}

/** Also refetches the public profile, and the jobs, whose distances depend on the home area. */
export function storeUpdatedUser(user: User): void {
  setCurrentUser(user);
  void invalidateQueries(queryKeys.profiles.detail(user.id), queryKeys.jobs.all);
}

export function useUpdateUser({ onSuccess, onError }: UpdateUserOptions = {}): ApiMutation<
  User,
  UpdateUserRequest
> {
  return useApiMutation({
    mutationFn: updateCurrentUser,
    onSuccess: (user, request) => {
      // The feed's own radius would override the saved one.
      if (request.radiusKm !== undefined) updateFeedFilters({ radiusKm: null });
      storeUpdatedUser(user);
      onSuccess?.();
    },
    onError,
  });
}
