import { useMemo } from 'react';

import type { PagedQueryState } from '@/components/ui/queryState';
import { queryKeys } from '@/constants/queryKeys';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listApplications, listCandidates } from '@/services/applicants';

import { mergeApplicants, type Applicant } from '../applicantList';

export interface ApplicantsResult {
  query: PagedQueryState;
  applicants: Applicant[];
  /** Whether both lists were fetched after mounting, rather than restored from the cache. */
  isFresh: boolean;
}

/** Queries a job's applications and candidates as one paged list. */
export function useApplicants(jobId: string, { enabled = true } = {}): ApplicantsResult {
  const applications = usePagedQuery({
    queryKey: queryKeys.jobs.applications(jobId),
    fetchPage: (cursor) => listApplications(jobId, cursor),
    enabled,
  });
  const candidates = usePagedQuery({
    queryKey: queryKeys.jobs.candidates(jobId),
    fetchPage: (cursor) => listCandidates(jobId, cursor),
    enabled,
  });
  const queries = [applications, candidates];
  const incompleteQueries = queries.filter((query) => query.hasNextPage);
  const data = useMemo(
    () =>
      applications.data && candidates.data && mergeApplicants(applications.data, candidates.data),
    [applications.data, candidates.data],
  );

  return {
    applicants: data ?? [],
    isFresh: queries.every((query) => query.isFetchedAfterMount && query.isSuccess),
    query: {
      data,
      error: applications.error ?? candidates.error,
      isFetching: queries.some((query) => query.isFetching),
      isFetchingNextPage: queries.some((query) => query.isFetchingNextPage),
      isFetchNextPageError: queries.some((query) => query.isFetchNextPageError),
      hasNextPage: incompleteQueries.length > 0,
      fetchNextPage: () => Promise.all(incompleteQueries.map((query) => query.fetchNextPage())),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
