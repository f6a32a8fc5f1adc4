import { queryKeys } from '@/constants/queryKeys';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { searchJobs } from '@/services/jobs';
import { useFeedStore } from '@/stores/feedStore';
import type { JobSummary } from '@/types/api';

import { toSearchParams } from '../feedFilters';

export function useFeed(today: string): PagedQuery<JobSummary> {
  const { filters, origin } = useFeedStore();
  const params = toSearchParams(filters, origin, today);
  const query = usePagedQuery({
    queryKey: queryKeys.jobs.feed(params),
    fetchPage: (cursor) => searchJobs({ ...params, cursor }),
    // The key of a feed with an origin may hold the device's position.
    meta: { isTransient: origin !== null },
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
