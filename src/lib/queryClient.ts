import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';

export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

// With `networkMode: 'always'`, a request made offline fails at once instead of pausing, so no
// spinner waits for a connection. A failed query keeps its cached data.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: CACHE_MAX_AGE_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// A query with `meta.isTransient` is never written to the device.
for (const queryKey of [queryKeys.towns.all, queryKeys.deletionPreview, queryKeys.device.all]) {
  queryClient.setQueryDefaults(queryKey, { meta: { isTransient: true } });
}

export async function invalidateQueries(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

const JOB_DEPENDENT_KEYS = [
  queryKeys.jobs.all,
  queryKeys.offers.all,
  queryKeys.bookings.all,
  queryKeys.schedule.all,
  queryKeys.dashboard,
  queryKeys.payments.all,
  queryKeys.threads.all,
  queryKeys.profiles.all,
  queryKeys.currentUser,
  queryKeys.plan,
  queryKeys.deletionPreview,
];

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function hasSeveralPages({ state }: Query): boolean {
  return isPagedData(state.data) && state.data.pages.length > 1;
}

/**
 * Refetches everything that a transition of a job, application, offer or booking can change.
 * A list refetches its pages one after another, so the result does not wait for a list with several.
 */
export async function invalidateJobQueries(): Promise<void> {
  await Promise.all(
    JOB_DEPENDENT_KEYS.map((queryKey) => {
      void queryClient.invalidateQueries({ queryKey, predicate: hasSeveralPages });
      return queryClient.invalidateQueries({
        queryKey,
        predicate: (query) => !hasSeveralPages(query),
      });
    }),
  );
}
