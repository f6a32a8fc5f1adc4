import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  callApi,
  createBooker,
  createBooking,
  createFavorite,
  createJob,
  createJobWithApplicant,
  createPaidOffer,
  createPerformer,
  createStandbyPerformer,
} from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

test('lists applicants, then favorites, then performers on standby', async () => {
  const { booker, job } = await createJobWithApplicant({ startOffsetHours: 7 });
  await createStandbyPerformer({ displayName: 'Theo Brandt' });
  await createFavorite(booker, 'Mina Kowal');

  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  const buttons = await screen.findAllByRole('button', { name: /^Make offer to/ });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Make offer to Priya Nair',
    'Make offer to Mina Kowal',
    'Make offer to Theo Brandt',
  ]);
});

test("shows an applicant's cancelled booking count", async () => {
  const { booker, performer, job } = await createJobWithApplicant();
  const { booking } = await createBooking({ performer, startOffsetHours: 200 });
  await callApi(performer, 'POST', `/bookings/${booking.id}/cancel`, {});

  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  expect(await screen.findByText('Musician · 1 cancelled')).toBeOnTheScreen();
});

test('declines a performer on standby', async () => {
  const booker = await createBooker();
  await createStandbyPerformer({ displayName: 'Ana Duarte', actKinds: ['dj'] });
  const job = await createJob(booker, { startOffsetHours: 7, actKind: 'dj' });
  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  await pressButton('Decline Ana Duarte');
  await pressButton('Yes, decline');

  expect(await screen.findByText('You declined Ana')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make offer to Ana Duarte' })).toBeNull();
});

test('marks an applicant whose offer expired, and allows another offer', async () => {
  const { booker, performer, job } = await createJobWithApplicant();
  await createPaidOffer(booker, job, performer);
  await advanceClock({ hours: 2 });

  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  expect(await screen.findByText('Offer expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make offer to Priya Nair' })).toBeEnabled();
});

test('explains why an applicant who is booked elsewhere has no offer button', async () => {
  const { booker, performer, job } = await createJobWithApplicant();
  await createBooking({ performer });

  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  expect(await screen.findByText('No longer free at this time')).toBeOnTheScreen();
});

test('says so when the requested performer cannot receive the offer', async () => {
  const { booker, job } = await createJobWithApplicant();
  const unrelatedPerformer = await createPerformer();

  await renderApp({
    account: booker,
    path: `/jobs/${job.id}/applicants?performerId=${unrelatedPerformer.user.id}`,
  });

  expect(await screen.findByText(/can't be offered this job/)).toBeOnTheScreen();
});

test('opens the offer for a requested favorite of another act', async () => {
  const booker = await createBooker();
  const musician = await createFavorite(booker, 'Mina Kowal');
  const job = await createJob(booker, { actKind: 'dj' });
  await renderApp({
    account: booker,
    path: `/jobs/${job.id}/applicants?performerId=${musician.user.id}`,
  });

  await pressButton('Pay £220 and send offer');

  expect(await screen.findByText('Your offer to Mina Kowal')).toBeOnTheScreen();
});

test('offers to share a job that has no applicants', async () => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const { device } = await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });

  fireEvent.press(await screen.findByText('Share job'));

  expect(device.adapters.shareText).toHaveBeenCalledWith(expect.stringContaining(job.shareUrl));
});
