import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toastStore';
import { ApiError, getErrorMessage, hasErrorCode, isRetryableError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { invalidateJobQueries } from '@/lib/queryClient';
import { useSessionStore } from '@/stores/sessionStore';
import { openUpgradePrompt } from '@/stores/upgradeStore';

interface ApiMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** The mutation stays pending until a returned promise settles. */
  onSuccess?: (data: Data, variables: Variables) => unknown;
  /** Return true when the screen shows `error` itself, to suppress the toast. */
  onError?: (error: Error, variables: Variables) => unknown;
}

/** `mutate` takes no callbacks, because Retry and a resumed action would not run them. */
export type ApiMutation<Data, Variables = void> = Pick<
  UseMutationResult<Data, Error, Variables>,
  'data' | 'error' | 'variables' | 'isPending' | 'isSuccess' | 'reset'
> & { mutate: (variables: Variables) => void };

function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

function showErrorToast(error: Error, retry: () => void): void {
  showToast({
    message: getErrorMessage(error),
    tone: hasErrorCode(error, 'offline') ? 'warning' : 'danger',
    action: isRetryableError(error) ? { label: t('ui.retry'), onPress: retry } : undefined,
  });
}

/**
 * Runs a write. Offline it is refused. A plan limit opens the upgrade prompt, and any other failure
 * shows a toast. Retry and a purchase both repeat the write with the same variables.
 */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  onSuccess,
  onError,
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const mutation = useMutation({
    mutationFn: (variables: Variables) => {
      if (!onlineManager.isOnline()) {
        throw new ApiError({ code: 'offline', message: 'Write refused while offline' });
      }
      return mutationFn(variables);
    },
    // A response that outlives its session must not reach the next account's cache or screens.
    onMutate: getSessionToken,
    onSuccess: (data, variables, token) =>
      token === getSessionToken() && onSuccess?.(data, variables),
    onError: (error, variables, token) => {
      if (token === getSessionToken()) handleError(error, variables);
    },
  });

  function handleError(error: Error, variables: Variables): void {
    const retry = (): void => mutation.mutate(variables);
    // A refused transition means that the screen shows a stale state.
    if (error instanceof ApiError && error.status === 409) void invalidateJobQueries();

    if (error instanceof ApiError && error.limitName) {
      openUpgradePrompt(error.limitName, retry);
    } else if (onError?.(error, variables) !== true) {
      showErrorToast(error, retry);
    }
  }

  return mutation;
}
