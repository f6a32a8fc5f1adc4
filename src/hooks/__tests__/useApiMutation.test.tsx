import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useToastStore } from '@/components/ui/toastStore';
import { createId } from '@/lib/createId';
import { queryClient } from '@/lib/queryClient';
import { apiClient } from '@/services/client';
import { endSession, startSession, useSessionStore } from '@/stores/sessionStore';
import { callApi, createBooker, DEFAULT_LOCATION, upgradeToPro, waitUntil } from '@test/fixtures';
import { setNetworkCondition } from '@test/jest';

import { useApiMutation } from '../useApiMutation';

const SHORT_TIMEOUT_MS = 2000;

function renderMutation(options) {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  return renderHook(() => useApiMutation(options), { wrapper }).result;
}

test('Retry after a timeout repeats the request without creating twice', async () => {
  const booker = await createBooker();
  const countVenues = async () => (await callApi(booker, 'GET', '/venues')).items.length;
  await upgradeToPro(booker);
  startSession(booker);
  const mutation = renderMutation({
    mutationFn: (venue) => apiClient.post('/venues', venue, { timeout: SHORT_TIMEOUT_MS }),
  });
  setNetworkCondition('responses_lost');
  act(() =>
    mutation.current.mutate({
      id: createId(),
      name: 'Oak Barn',
      address: '1 Mill Lane',
      ...DEFAULT_LOCATION,
    }),
  );
  await waitFor(() => expect(mutation.current.error).toMatchObject({ code: 'timeout' }));
  setNetworkCondition('online');
  await waitUntil(countVenues);

  act(() => useToastStore.getState().toast.action.onPress());

  await waitFor(() => expect(mutation.current.isSuccess).toBe(true));
  expect(await countVenues()).toBe(1);
});

test('a response that arrives after sign-out runs no callback', async () => {
  startSession(await createBooker());
  const onSuccess = jest.fn();
  const mutation = renderMutation({ mutationFn: async () => endSession(), onSuccess });

  act(() => mutation.current.mutate());

  await waitFor(() => expect(mutation.current.isSuccess).toBe(true));
  expect(onSuccess).not.toHaveBeenCalled();
});

test('a 401 for an earlier session does not end the current one', async () => {
  const booker = await createBooker();
  startSession(booker);
  const headers = { Authorization: 'Bearer earlier-token' };
  const mutation = renderMutation({ mutationFn: () => apiClient.get('/me', { headers }) });

  act(() => mutation.current.mutate());

  await waitFor(() => expect(mutation.current.error).toMatchObject({ status: 401 }));
  expect(useSessionStore.getState().token).toBe(booker.token);
});
