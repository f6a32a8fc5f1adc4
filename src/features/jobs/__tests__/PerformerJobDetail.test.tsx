import { screen } from '@testing-library/react-native';

import type { Job } from '@/types/api';
import {
  callApi,
  createApplication,
  createBooker,
  createBooking,
  createJob,
  createPaidOffer,
  createPerformer,
} from '@test/fixtures';
import { fillField, pressButton, renderApp, setNetworkCondition } from '@test/jest';

async function createScenario(jobOptions?: Parameters<typeof createJob>[1]) {
  const booker = await createBooker();
  const performer = await createPerformer();
  const job = await createJob(booker, jobOptions);
  const path = `/jobs/${job.id}`;
  return { booker, performer, job, path, openJob: () => renderApp({ account: performer, path }) };
}

test('the terms of a job are visible before applying', async () => {
  const terms = {
    paymentTerms: 'Travel included',
    bring: 'Own kit',
    notes: 'Two sets of an hour',
    dressCode: 'Black suit',
  };
  const { openJob } = await createScenario(terms);

  await openJob();

  for (const text of Object.values(terms)) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('applying sends the message', async () => {
  const { performer, path, openJob } = await createScenario();
  await openJob();

  await pressButton('Apply');
  await fillField('Message to Ben (optional)', ' The kit is in the car. ');
  await pressButton('Send application');
  await screen.findByText(/You've applied/);

  const { application } = await callApi<Job>(performer, 'GET', path);
  expect(application?.message).toBe('The kit is in the car.');
});

test('applying offline is refused and keeps the message', async () => {
  const { openJob } = await createScenario();
  await openJob();
  await pressButton('Apply');
  await fillField('Message to Ben (optional)', 'Free tonight');
  setNetworkCondition('offline');

  await pressButton('Send application');

  await screen.findByText(/You're offline. Try again/, { includeHiddenElements: true });
  expect(screen.getByDisplayValue('Free tonight')).toBeOnTheScreen();
});

test('a performer can apply again after withdrawing', async () => {
  const { performer, job, openJob } = await createScenario();
  await createApplication(performer, job);
  await openJob();

  await pressButton('Withdraw');
  await pressButton('Withdraw application');

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('a job on an unavailable date shows a warning', async () => {
  const { performer, job, openJob } = await createScenario();
  await callApi(performer, 'PUT', `/me/unavailable-dates/${job.date}`);

  await openJob();

  expect(await screen.findByText('This is on one of your days off.')).toBeOnTheScreen();
});

test('a job that overlaps a booking shows a warning', async () => {
  const { performer, openJob } = await createScenario();
  await createBooking({ performer });

  await openJob();

  expect(await screen.findByText(/clashes with one of your bookings/)).toBeOnTheScreen();
});

test('a pending offer replaces Apply with a link to the offer', async () => {
  const { booker, performer, job, openJob } = await createScenario();
  await createApplication(performer, job);
  await createPaidOffer(booker, job, performer);
  await openJob();

  await pressButton('View offer');

  expect(await screen.findByRole('button', { name: 'Accept offer' })).toBeOnTheScreen();
});

test('a cancelled job leads back to Find work', async () => {
  const { booker, path, openJob } = await createScenario();
  await callApi(booker, 'POST', `${path}/cancel`);
  await openJob();
  await screen.findByText('This job was cancelled.');

  await pressButton('Find more work');

  expect(await screen.findByRole('heading', { name: 'Find work' })).toBeOnTheScreen();
});

test('a job booked by someone else shows as filled', async () => {
  const { job } = await createBooking();

  await renderApp({ account: await createPerformer(), path: `/jobs/${job.id}` });

  expect(await screen.findByText('This job has been filled.')).toBeOnTheScreen();
});

test('the job of a booker who blocked the performer shows as unavailable', async () => {
  const { booker, performer, openJob } = await createScenario();
  await callApi(booker, 'POST', '/blocks', { userId: performer.user.id });

  await openJob();

  expect(await screen.findByText("This job isn't available")).toBeOnTheScreen();
});

test('the shared text has the link and no venue details', async () => {
  const { job, openJob } = await createScenario();
  const { device } = await openJob();

  await pressButton('Share job');

  const [sharedText] = device.adapters.shareText.mock.lastCall;
  expect(sharedText).toContain(job.shareUrl);
  expect(sharedText).not.toMatch(/Harbour Hall|Quay Road/);
});
