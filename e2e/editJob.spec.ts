import type { Job } from '@/types/api';
import {
  callApi,
  createApplication,
  createBooker,
  createBooking,
  createJob,
  createPaidOffer,
  createPerformer,
  setServerTime,
} from '@test/fixtures';

import { expect, test } from './support/test';

test('an edited fee shows on the job', async ({ openApp }) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const page = await openApp(booker, `/jobs/${job.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Total fee' }).fill('260');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('£260', { exact: true })).toBeVisible();
});

test('an edit of a stale version is refused once and then merged with the newer one', async ({
  openApp,
}) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const page = await openApp(booker);
  // Without its socket, this device does not learn of the other device's edit.
  await page.routeWebSocket(/\/ws$/, () => undefined);
  await page.goto(`/jobs/${job.id}/edit`);
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Two sets');
  const otherPage = await openApp(booker, `/jobs/${job.id}/edit`);
  await otherPage.getByRole('textbox', { name: 'Total fee' }).fill('260');
  await otherPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(otherPage.getByText('Changes saved')).toBeVisible();

  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('This job changed while you were editing.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Total fee' })).toHaveValue('260');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();

  expect(await callApi<Job>(booker, 'GET', `/jobs/${job.id}`)).toMatchObject({
    feeMinor: 26000,
    notes: 'Two sets',
  });
});

test('an offer made during an edit locks the fee and keeps the typed notes', async ({
  openApp,
}) => {
  const booker = await createBooker();
  const performer = await createPerformer();
  const job = await createJob(booker);
  await createApplication(performer, job);
  const page = await openApp(booker, `/jobs/${job.id}/edit`);
  await page.getByRole('textbox', { name: 'Total fee' }).fill('100');
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Two sets');

  await createPaidOffer(booker, job, performer);
  await expect(page.getByRole('textbox', { name: 'Total fee' })).toBeHidden();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();

  expect(await callApi<Job>(booker, 'GET', `/jobs/${job.id}`)).toMatchObject({
    feeMinor: 22000,
    notes: 'Two sets',
  });
});

test('the notes of a booked overnight job can be edited after midnight', async ({ openApp }) => {
  await setServerTime('2027-06-11T14:00:00+01:00');
  const { booker, job } = await createBooking({
    date: '2027-06-12',
    startTime: '21:00',
    endTime: '01:00',
    endsNextDay: true,
  });
  await setServerTime('2027-06-13T00:10:00+01:00');
  const page = await openApp(booker, `/jobs/${job.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Load out by the side gate');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page).toHaveURL(`/jobs/${job.id}`);
  await expect(page.getByText('Load out by the side gate')).toBeVisible();
});
