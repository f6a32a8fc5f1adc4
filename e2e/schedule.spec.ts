import {
  createBooker,
  createBooking,
  createFavorite,
  createJob,
  setServerTime,
} from '@test/fixtures';

import { openCalendarDay } from './support/schedule';
import { expect, test } from './support/test';

test.beforeEach(() => setServerTime('2027-06-01T12:00:00Z'));

test('an overnight booking is marked on its start date only', async ({ openApp }) => {
  const { performer } = await createBooking({
    date: '2027-06-12',
    startTime: '21:00',
    endTime: '01:00',
    endsNextDay: true,
  });
  const page = await openApp(performer);

  const startDay = await openCalendarDay(page, '2027-06-12');

  await expect(startDay.getByTestId('calendar-marker-success')).toBeVisible();
  await expect(
    page.getByTestId('calendar-day-2027-06-13').getByTestId(/calendar-marker/),
  ).toHaveCount(0);
});

test('a booking at 00:30 is listed and marked on its local date, not its UTC date', async ({
  openApp,
}) => {
  const { performer } = await createBooking({
    date: '2027-06-13',
    startTime: '00:30',
    endTime: '03:00',
  });
  const page = await openApp(performer, '/schedule');

  await expect(page.getByRole('button', { name: /Sun 13 Jun.*00:30–03:00/ })).toBeVisible();
  const localDay = await openCalendarDay(page, '2027-06-13');

  await expect(localDay.getByTestId('calendar-marker-success')).toBeVisible();
  await expect(
    page.getByTestId('calendar-day-2027-06-12').getByTestId(/calendar-marker/),
  ).toHaveCount(0);
});

test("an unavailable date removes a favorite from that day's candidates", async ({ openApp }) => {
  const date = '2027-06-19';
  const booker = await createBooker();
  const performer = await createFavorite(booker, 'Priya Nair');
  const job = await createJob(booker, { date, startTime: '19:00', endTime: '22:00' });
  const bookerPage = await openApp(booker, `/jobs/${job.id}/applicants`);
  await expect(bookerPage.getByRole('button', { name: 'Make offer to Priya Nair' })).toBeVisible();
  const performerPage = await openApp(performer, '/unavailable-dates');

  const saveResponse = performerPage.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await performerPage.getByTestId(`calendar-day-${date}`).click();
  await saveResponse;
  await bookerPage.reload();

  await expect(performerPage.getByRole('button', { name: /Remove .*19 June/ })).toBeVisible();
  await expect(bookerPage.getByRole('heading', { name: 'No one yet' })).toBeVisible();
});
