import { QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { setCurrentUser } from '@/hooks/useCurrentUser';

import { invalidateJobQueries, queryClient } from '../queryClient';

afterEach(() => queryClient.clear());

test('a job transition refetches a list of several pages without waiting for it', async () => {
  const queryKey = queryKeys.schedule.list;
  queryClient.setQueryData(queryKey, { pages: [1, 2], pageParams: [null, 'a'] });
  const queryFn = jest.fn(() => new Promise(() => undefined));
  new QueryObserver(queryClient, { queryKey, queryFn, staleTime: Infinity }).subscribe(jest.fn());

  await invalidateJobQueries();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('an earlier request does not overwrite the user that a write returned', async () => {
  const queryKey = queryKeys.currentUser;
  queryClient.setQueryData(queryKey, { onStandby: false });
  const request = queryClient.prefetchQuery({
    queryKey,
    queryFn: async () => ({ onStandby: false }),
  });

  setCurrentUser({ onStandby: true });

  await request;
  expect(queryClient.getQueryData(queryKey)).toEqual({ onStandby: true });
});
