import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceClock,
  createApplication,
  createBooker,
  createJob,
  createPerformer,
} from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

async function createNotifiedBooker() {
  const booker = await createBooker();
  const job = await createJob(booker, { startOffsetHours: 240 });
  await createApplication(await createPerformer(), job);
  return { booker, job };
}

test('an empty feed says what will appear', async () => {
  await renderApp({ account: await createPerformer(), path: '/notifications' });

  expect(await screen.findByText(/Offers, messages and changes/)).toBeOnTheScreen();
});

test("groups notifications by day on the server's clock", async () => {
  const { booker, job } = await createNotifiedBooker();
  await advanceClock({ hours: 73 });
  await createApplication(await createPerformer({ displayName: 'Sam Reed' }), job);

  await renderApp({ account: booker, path: '/notifications' });

  await screen.findByText('Earlier');
  const rows = screen.getAllByText(/^(Today|Earlier|Now|3d)$/).map((node) => node.props.children);
  expect(rows).toEqual(['Today', 'Now', 'Earlier', '3d']);
});

test('opening a notification shows its screen and marks it read', async () => {
  const { booker } = await createNotifiedBooker();
  await renderApp({ account: booker, path: '/notifications' });

  await pressButton(/^Unread.*Priya Nair/);

  await screen.findByRole('button', { name: 'Make offer to Priya Nair' });
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Priya Nair.* · Now$/ })).toBeOnTheScreen();
});

test("Mark all read clears the bell's count", async () => {
  const { booker } = await createNotifiedBooker();
  await renderApp({ account: booker });
  await pressButton('Notifications, 1 unread');

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen());
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
