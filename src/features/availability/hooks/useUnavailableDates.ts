import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { invalidateQueries, queryClient } from '@/lib/queryClient';
import {
  addUnavailableDate,
  listUnavailableDates,
  removeUnavailableDate,
} from '@/services/unavailableDates';

interface AvailabilityChange {
  dates: readonly string[];
  /** The state to set. */
  isUnavailable: boolean;
}

const queryKey = queryKeys.unavailableDates;

function updateCachedDates({ dates, isUnavailable }: AvailabilityChange): void {
  queryClient.setQueryData<string[]>(queryKey, (cachedDates = []) => {
    const otherDates = cachedDates.filter((date) => !dates.includes(date));
    return isUnavailable ? [...otherDates, ...dates] : otherDates;
  });
}

/** Only the last pending write refetches: an earlier response would undo the later optimistic updates. */
function refetchAfterLastWrite(): void {
  if (queryClient.isMutating() === 1) void invalidateQueries(queryKey);
}

export function useUnavailableDates(): UseQueryResult<string[]> {
  return useQuery({ queryKey, queryFn: listUnavailableDates });
}

/** Updates the cached dates optimistically, and reverts them if the write fails. */
export function useSetUnavailableDates(): ApiMutation<void, AvailabilityChange> {
  return useApiMutation({
    mutationFn: async (change: AvailabilityChange) => {
      await queryClient.cancelQueries({ queryKey });
      updateCachedDates(change);
      await Promise.all(
        change.dates.map(change.isUnavailable ? addUnavailableDate : removeUnavailableDate),
      );
    },
    onSuccess: refetchAfterLastWrite,
    onError: (_, change) => {
      updateCachedDates({ ...change, isUnavailable: !change.isUnavailable });
      refetchAfterLastWrite();
    },
  });
}
