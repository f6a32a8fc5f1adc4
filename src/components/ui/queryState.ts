import { hasErrorCode } from '@/lib/errors';

/** The part of a React Query result that the loading, error and gone states depend on. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The paging fields are absent for a query that has one page. */
export interface PagedQueryState extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

export function isResourceGone(query: QueryState<unknown>): boolean {
  return hasErrorCode(query.error, 'not_found');
}
