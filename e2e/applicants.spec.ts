import {
  callApi,
  createBooker,
  createFavorite,
  createJob,
  createJobWithApplicant,
  createPaidOffer,
  createPerformer,
  createStandbyPerformer,
} from '@test/fixtures';

import { expect, test } from './support/test';

test('an applicant appears in Applicants and the booker is notified', async ({ openApp }) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const performerPage = await openApp(await createPerformer(), `/jobs/${job.id}`);

  await performerPage.getByRole('button', { name: 'Apply', exact: true }).click();
  await performerPage.getByRole('textbox').fill('Free tonight and the kit is in the car.');
  await performerPage.getByRole('button', { name: 'Send application' }).click();
  await expect(performerPage.getByRole('dialog')).toBeHidden();
  const bookerPage = await openApp(booker, `/jobs/${job.id}/applicants`);

  await expect(bookerPage.getByText('Priya Nair')).toBeVisible();
  await expect(bookerPage.getByText('Free tonight and the kit is in the car.')).toBeVisible();
  await bookerPage.goto('/notifications');
  await expect(bookerPage.getByText(/Priya Nair applied/)).toBeVisible();
});

test('a declined applicant shows as declined and cannot be offered the job', async ({
  openApp,
}) => {
  const { booker, job } = await createJobWithApplicant();
  const page = await openApp(booker, `/jobs/${job.id}/applicants`);

  await page.getByRole('button', { name: 'Decline Priya Nair' }).click();
  await page.getByRole('button', { name: 'Yes, decline' }).click();

  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make offer to Priya Nair' })).toBeHidden();
});

test('a performer on standby can be offered the job without applying', async ({ openApp }) => {
  await createStandbyPerformer();
  const booker = await createBooker();
  const job = await createJob(booker, { startOffsetHours: 7 });
  const page = await openApp(booker, `/jobs/${job.id}/applicants`);

  await expect(page.getByText('On standby nearby · 1')).toBeVisible();
  await page.getByRole('button', { name: 'Make offer to Priya Nair' }).click();
  await page.getByRole('button', { name: 'Pay £220 and send offer' }).click();

  await expect(page.getByText('Your offer to Priya Nair')).toBeVisible();
  await expect(page.getByText('Fee held', { exact: true })).toBeVisible();
});

test('a favorite who declined the offer is marked', async ({ openApp }) => {
  const booker = await createBooker();
  const performer = await createFavorite(booker, 'Priya Nair');
  const job = await createJob(booker);
  const offer = await createPaidOffer(booker, job, performer);
  await callApi(performer, 'POST', `/offers/${offer.id}/decline`);

  const page = await openApp(booker, `/jobs/${job.id}/applicants`);

  await expect(page.getByText('Turned it down')).toBeVisible();
});
