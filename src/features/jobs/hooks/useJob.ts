import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { invalidateJobQueries, queryClient } from '@/lib/queryClient';
import { getJob } from '@/services/jobs';
import type { Job } from '@/types/api';

export function useJob(jobId: string): UseQueryResult<Job> {
  return useQuery({ queryKey: queryKeys.jobs.detail(jobId), queryFn: () => getJob(jobId) });
}

/** Stores the `Job` that a write returned, and refetches its dependents in the background. */
export function cacheJob(job: Job): void {
  queryClient.setQueryData(queryKeys.jobs.detail(job.id), job);
  void invalidateJobQueries();
}
