import { act, screen } from '@testing-library/react-native';

import { invalidateJobQueries } from '@/lib/queryClient';
import type { Booking } from '@/types/api';
import { advanceClock, callApi, createBooker, createBooking, createJob } from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

test('an open job is cancelled without a settlement', async () => {
  const booker = await createBooker();
  const job = await createJob(booker);
  await renderApp({ account: booker, path: `/jobs/${job.id}` });

  await pressButton('Cancel job');
  await screen.findByText(/there's no charge/);
  await pressButton('Cancel this job');

  expect(await screen.findByText('This job was cancelled.')).toBeOnTheScreen();
});

test('cancelling within 48 hours of the start releases the fee, as the sheet states', async () => {
  const { booker, job, booking } = await createBooking({ startOffsetHours: 24 });
  await renderApp({ account: booker, path: `/jobs/${job.id}` });

  await pressButton('Cancel job');
  await screen.findByText(/the full fee is still paid to Priya/);
  await pressButton('Cancel job and pay the fee');
  await screen.findByText('This job was cancelled.');

  const { settlementType } = await callApi<Booking>(booker, 'GET', `/bookings/${booking.id}`);
  expect(settlementType).toBe('release');
});

test('when the 48-hour boundary passes with the sheet open, it asks again', async () => {
  const { booker, job, booking } = await createBooking({ startOffsetHours: 49 });
  await renderApp({ account: booker, path: `/jobs/${job.id}` });
  await pressButton('Cancel job');
  await screen.findByText(/refunded in full. We'll tell Priya/);
  await advanceClock({ hours: 2 });
  await act(invalidateJobQueries);

  await pressButton('Cancel this job');

  await screen.findByText(/What happens to the fee has just changed/);
  await screen.findByRole('button', { name: 'Cancel job and pay the fee' });
  const { status } = await callApi<Booking>(booker, 'GET', `/bookings/${booking.id}`);
  expect(status).toBe('confirmed');
});
