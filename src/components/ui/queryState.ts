import { hasErrorCode } from '@/lib/errors';

/** The part of a React Query result that the loading, error and gone states depend on. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function isResourceGone(query: QueryState<unknown>): boolean {
  return hasErrorCode(query.error, 'not_found');
}
