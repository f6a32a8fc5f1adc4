import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { flattenPages, type Page } from '@/hooks/usePagedQuery';
import { queryClient } from '@/lib/queryClient';
import type { JobSummary, ScheduleItem } from '@/types/api';

function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Returns the job's row from any cached feed or from the cached schedule. */
export function findCachedJobSummary(jobId: string): JobSummary | undefined {
  return [
    ...listCachedItems<JobSummary>(queryKeys.jobs.feed({})),
    ...listCachedItems<ScheduleItem>(queryKeys.schedule.list).map(({ job }) => job),
  ].find(({ id }) => id === jobId);
}
