import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { flattenPages, type Page } from '@/hooks/usePagedQuery';
import { queryClient } from '@/lib/queryClient';
import type { Dashboard, JobSummary, ScheduleItem } from '@/types/api';

function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Returns the job's row from a cached feed, schedule list or dashboard. */
export function findCachedJobSummary(jobId: string): JobSummary | undefined {
  const scheduleItems = [
    ...listCachedItems<ScheduleItem>(queryKeys.schedule.list),
    ...(queryClient.getQueryData<Dashboard>(queryKeys.dashboard)?.activeJobs ?? []),
  ];
  return [
    ...listCachedItems<JobSummary>(queryKeys.jobs.feed({})),
    ...scheduleItems.map(({ job }) => job),
  ].find(({ id }) => id === jobId);
}
