import { screen } from '@testing-library/react-native';

import type { Dashboard, Job } from '@/types/api';
import {
  callApi,
  completeBooking,
  createBooker,
  createBooking,
  createJob,
  createPerformer,
} from '@test/fixtures';
import { pressButton, renderApp, selectOption } from '@test/jest';

async function publishForTomorrow(buttonName = 'Publish') {
  await selectOption('Tomorrow');
  await pressButton(buttonName);
}

async function createCompletedBooking() {
  const { booker, performer, job, booking } = await createBooking();
  await completeBooking(booking);
  return {
    booker,
    performer,
    path: `/jobs/new?duplicateJobId=${job.id}&performerId=${performer.user.id}`,
  };
}

test('a duplicate keeps the details of its source job', async () => {
  const booker = await createBooker();
  const details = {
    title: 'Bass for a soul night',
    skill: 'musician_bass',
    startTime: '21:00',
    endTime: '01:00',
    endsNextDay: true,
    arrivalTime: '18:30',
    feeMinor: 15045,
    bring: 'Own amp',
    notes: 'Two sets',
  } as const;
  const sourceJob = await createJob(booker, details);
  await renderApp({ account: booker, path: `/jobs/new?duplicateJobId=${sourceJob.id}` });

  await publishForTomorrow();
  await screen.findByText('Job published');

  const { activeJobs } = await callApi<Dashboard>(booker, 'GET', '/dashboard');
  const duplicate = activeJobs.find(({ job }) => job.id !== sourceJob.id);
  expect(await callApi<Job>(booker, 'GET', `/jobs/${duplicate?.job.id}`)).toMatchObject(details);
});

test('a duplicate with a candidate leads on to the applicants', async () => {
  const booker = await createBooker();
  const performer = await createPerformer();
  await callApi(booker, 'PUT', `/favorites/${performer.user.id}`);
  const sourceJob = await createJob(booker);
  await renderApp({ account: booker, path: `/jobs/new?duplicateJobId=${sourceJob.id}` });

  await publishForTomorrow();

  expect(await screen.findByRole('button', { name: /^Make offer/ })).toBeOnTheScreen();
});

test('Book again leads on to an offer to the same performer', async () => {
  const { booker, path } = await createCompletedBooking();
  await renderApp({ account: booker, path });

  await publishForTomorrow('Publish and make offer');

  expect(await screen.findByText('Offer to Priya')).toBeOnTheScreen();
});

test('Book again says when the performer can no longer be booked', async () => {
  const { booker, performer, path } = await createCompletedBooking();
  await callApi(performer, 'POST', '/blocks', { userId: booker.user.id });

  await renderApp({ account: booker, path });

  expect(await screen.findByText(/This performer can't be booked any more/)).toBeOnTheScreen();
});
