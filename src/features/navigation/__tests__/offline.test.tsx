import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createPerformer } from '@test/fixtures';
import { pressButton, reconnect, renderApp, setNetworkCondition } from '@test/jest';

test('cached content opens after a restart while the server is unreachable', async () => {
  const { performer } = await createBooking();
  const { restartApp } = await renderApp({ account: performer, path: '/payments' });
  await screen.findByText('Harbour Hall');
  setNetworkCondition('server_unreachable');

  await restartApp('/payments');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Harbour Hall')).toBeOnTheScreen();
});

test('a launch without cache or server stays signed in and recovers by itself', async () => {
  setNetworkCondition('server_unreachable');
  await renderApp({ account: await createPerformer(), path: '/payments' });
  await screen.findByText('No connection');

  setNetworkCondition('online');

  expect(await screen.findByText('No earnings yet')).toBeOnTheScreen();
});

test('a write is refused offline, and Retry sends it once back online', async () => {
  const { performer } = await createBooking();
  await renderApp({ account: performer, path: '/notifications' });
  await screen.findByRole('button', { name: 'Mark all read' });
  setNetworkCondition('offline');
  await pressButton('Mark all read');
  await screen.findByText("You're offline. Try again when you have signal.");

  await reconnect();
  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen());
});
