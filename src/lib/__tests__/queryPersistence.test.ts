import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { queryKeys } from '@/constants/queryKeys';

import { ApiError } from '../errors';
import { queryClient } from '../queryClient';
import { persistOptions } from '../queryPersistence';

const jobKey = queryKeys.jobs.detail('job-id');

async function listPersistedKeys() {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const client = await persistOptions.persister.restoreClient();
  return client?.clientState.queries.map((query) => query.queryKey);
}

function failRefetch(queryKey, code) {
  return queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new ApiError({ code, message: '' })),
  });
}

afterEach(() => queryClient.clear());

test('keeps data whose refetch failed offline', async () => {
  queryClient.setQueryData(jobKey, {});

  await failRefetch(jobKey, 'offline');

  expect(await listPersistedKeys()).toEqual([jobKey]);
});

test('drops data that the server no longer shares', async () => {
  queryClient.setQueryData(jobKey, {});

  await failRefetch(jobKey, 'not_found');

  expect(await listPersistedKeys()).toEqual([]);
});

test('never stores a town search', async () => {
  queryClient.setQueryData(queryKeys.towns.search('leeds'), {});

  expect(await listPersistedKeys()).toEqual([]);
});

test('drops the oldest queries of a cache that Android could not read', async () => {
  const largeData = 'x'.repeat(600_000);
  queryClient.setQueryData(['older'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], largeData, { updatedAt: 2 });

  expect(await listPersistedKeys()).toEqual([['newer']]);
});

test('stores only the first two pages of a list', async () => {
  queryClient.setQueryData(queryKeys.notifications, {
    pages: [1, 2, 3],
    pageParams: [null, 'a', 'b'],
  });

  await persistQueryClientSave({ queryClient, ...persistOptions });

  const { clientState } = await persistOptions.persister.restoreClient();
  expect(clientState.queries[0].state.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});
