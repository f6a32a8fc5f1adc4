import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { hasErrorCode } from './errors';
import { CACHE_MAX_AGE_MS, isPagedData } from './queryClient';

/** Android cannot read an AsyncStorage value above 2 MB, and a character may take several bytes. */
const MAX_CACHE_LENGTH = 1_000_000;
/** A restored list refetches each of its pages in turn. */
const MAX_STORED_PAGE_COUNT = 2;

// The default drops a query whose last refetch failed, which is every open query while offline.
function shouldDehydrateQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    !hasErrorCode(query.state.error, 'not_found') &&
    !query.meta?.isTransient
  );
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Serializes the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    serialize: serializeCache,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery, serializeData: truncatePages },
};
