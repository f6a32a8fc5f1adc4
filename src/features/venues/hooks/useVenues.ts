import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { invalidateQueries } from '@/lib/queryClient';
import { deleteVenue, getVenue, listVenues } from '@/services/venues';
import type { Venue } from '@/types/api';

export function useVenues(): PagedQuery<Venue> {
  return usePagedQuery({ queryKey: queryKeys.venues.list, fetchPage: listVenues });
}

export function useVenue(venueId: string): UseQueryResult<Venue> {
  return useQuery({ queryKey: queryKeys.venues.detail(venueId), queryFn: () => getVenue(venueId) });
}

/** Returns true until the plan has loaded, since the server enforces the limit anyway. */
export function useCanSaveVenue(): boolean {
  const { data: planStatus } = usePlan();
  const limit = planStatus?.limits.find(({ name }) => name === 'saved_venues');
  return !limit || planStatus?.plan === 'pro' || limit.usage < limit.freeLimit;
}

export function invalidateVenueList(): Promise<void> {
  return invalidateQueries(queryKeys.venues.list, queryKeys.plan);
}

export function useDeleteVenue(onDeleted: () => void): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteVenue,
    onSuccess: async () => {
      await invalidateVenueList();
      showToast({ message: t('venues.deleted') });
      onDeleted();
    },
  });
}
