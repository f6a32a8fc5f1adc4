import { showToast } from '@/components/ui';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { invalidateJobQueries } from '@/lib/queryClient';

interface BookingMutationOptions<Variables> {
  mutationFn: (variables: Variables) => Promise<void>;
  successMessage: string;
  onSuccess?: () => void;
  /** Return true to suppress the error toast. */
  onError?: (error: Error) => boolean;
}

/** Runs a booking transition, and stays pending until the screen shows its result. */
export function useBookingMutation<Variables = void>({
  successMessage,
  onSuccess,
  ...options
}: BookingMutationOptions<Variables>): ApiMutation<void, Variables> {
  return useApiMutation({
    ...options,
    onSuccess: async () => {
      await invalidateJobQueries();
      onSuccess?.();
      showToast({ message: successMessage });
    },
  });
}
