import {
  callApi,
  createBooker,
  createFavorite,
  createPerformer,
  createVenue,
  setServerTime,
} from '@test/fixtures';

import { fillJob, fillVenue, publishJob } from './support/jobForm';
import { expect, pickDateTime, test } from './support/test';

test('a venue saved with a first job prefills the address and what to bring on the next', async ({
  openApp,
}) => {
  const page = await openApp(await createBooker());
  await page.getByRole('button', { name: 'Post a job' }).click();
  await fillVenue(page);
  await fillJob(page);
  await page.getByRole('textbox', { name: 'What to bring' }).fill('Own kit and cymbals');
  await publishJob(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Post a job' }).click();
  await page.getByRole('radio', { name: 'Harbour Hall' }).click();

  await expect(page.getByText('12 Quay Road, Plymouth')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'What to bring' })).toHaveValue(
    'Own kit and cymbals',
  );
});

test('an end before the start disables Publish and shows an error under the times', async ({
  openApp,
}) => {
  const page = await openApp(await createBooker(), '/jobs/new');
  await fillVenue(page);
  await fillJob(page, { startTime: '20:00' });
  await expect(page.getByRole('button', { name: 'Publish' })).toBeEnabled();

  await pickDateTime(page, 'Ends', '19:00');

  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  const errorBox = await page.getByText('End time must be after the start.').boundingBox();
  const endTimeBox = await page.getByRole('button', { name: /^Ends/ }).boundingBox();
  expect(errorBox!.y).toBeGreaterThan(endTimeBox!.y + endTimeBox!.height);
});

test('an overnight job can be published only with Ends next day', async ({ openApp }) => {
  await setServerTime('2027-06-11T14:00:00+01:00');
  const page = await openApp(await createBooker(), '/jobs/new');
  await fillVenue(page);
  await fillJob(page, { date: '2027-06-12', startTime: '21:00', endTime: '01:00' });
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await page.getByRole('switch', { name: 'Ends next day' }).click();
  const job = await publishJob(page);

  expect(new Date(job.startsAt)).toEqual(new Date('2027-06-12T20:00:00Z'));
  expect(new Date(job.endsAt)).toEqual(new Date('2027-06-13T00:00:00Z'));
});

test('a job that starts just after midnight is listed under its local date', async ({
  openApp,
}) => {
  await setServerTime('2027-06-10T14:00:00+01:00');
  const bookerPage = await openApp(await createBooker(), '/jobs/new');
  await fillVenue(bookerPage);
  await fillJob(bookerPage, { date: '2027-06-13', startTime: '00:30', endTime: '03:00' });
  await publishJob(bookerPage);
  const page = await openApp(await createPerformer());

  await page.getByRole('button', { name: 'Filters' }).click();
  await pickDateTime(page, 'From', '2027-06-13');
  await pickDateTime(page, 'To', '2027-06-13');
  await page.getByRole('button', { name: 'Show jobs' }).click();

  await expect(page.getByRole('button', { name: 'Filters, 1 on' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sun 13 June' })).toBeVisible();
});

test("a job in another zone shows the venue's time with a zone label", async ({ openApp }) => {
  await setServerTime('2027-06-10T14:00:00Z');
  const page = await openApp(await createBooker(), '/jobs/new', { timezoneId: 'America/New_York' });
  await fillVenue(page, { town: 'Austin' });
  await fillJob(page, { date: '2027-06-11', startTime: '19:00', endTime: '22:00' });

  const job = await publishJob(page);

  await expect(page.getByText('19:00–22:00 CDT')).toBeVisible();
  expect(new Date(job.startsAt)).toEqual(new Date('2027-06-12T00:00:00Z'));
});

for (const { fee, town, expected } of [
  { fee: '150,45', town: 'Plymouth', expected: { feeMinor: 15045, currency: 'GBP' } },
  { fee: '15000', town: 'Tokyo', expected: { feeMinor: 15000, currency: 'JPY' } },
]) {
  test(`a fee typed as ${fee} in ${town} is ${expected.feeMinor} minor units`, async ({
    openApp,
  }) => {
    const page = await openApp(await createBooker(), '/jobs/new');
    await fillVenue(page, { town });
    await fillJob(page, { fee });

    expect(await publishJob(page)).toMatchObject(expected);
  });
}

test('after publishing, the booker sees how many people were alerted', async ({ openApp }) => {
  const booker = await createBooker();
  const performer = await createPerformer();
  await createVenue(booker);
  await callApi(booker, 'PUT', `/favorites/${performer.user.id}`);
  const page = await openApp(booker, '/jobs/new');
  await page.getByRole('radio', { name: 'Harbour Hall' }).click();
  await fillJob(page);

  await publishJob(page);

  await expect(page.getByText('1 person alerted')).toBeVisible();
});

test("a job posted from a favorite's profile leads on to an offer to them", async ({ openApp }) => {
  const booker = await createBooker();
  await createVenue(booker);
  const performer = await createFavorite(booker, 'Priya Nair');
  const page = await openApp(booker, `/users/${performer.user.id}`);

  await page.getByRole('button', { name: 'Book Priya' }).click();
  await page.getByRole('radio', { name: 'Harbour Hall' }).click();
  await fillJob(page);
  await page.getByRole('button', { name: 'Publish and make offer' }).click();

  await expect(page.getByRole('dialog', { name: 'Offer to Priya' })).toBeVisible();
});
