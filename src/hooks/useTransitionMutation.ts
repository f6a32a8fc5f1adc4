import { showToast } from '@/components/ui';
import { invalidateJobQueries } from '@/lib/queryClient';

import { useApiMutation, type ApiMutation } from './useApiMutation';

interface TransitionMutationOptions<Variables> {
  mutationFn: (variables: Variables) => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
  /** Return true to suppress the error toast. */
  onError?: (error: Error) => boolean;
}

/** Changes the state of an application or booking, and stays pending until the screen shows its result. */
export function useTransitionMutation<Variables = void>({
  successMessage,
  onSuccess,
  ...options
}: TransitionMutationOptions<Variables>): ApiMutation<unknown, Variables> {
  return useApiMutation({
    ...options,
    onSuccess: async () => {
      await invalidateJobQueries();
      onSuccess?.();
      showToast({ message: successMessage });
    },
  });
}
