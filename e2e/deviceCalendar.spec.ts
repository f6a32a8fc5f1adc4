import type { Page } from '@playwright/test';

import { callApi, createBooking, setServerTime } from '@test/fixtures';

import { expect, test } from './support/test';

/** Reads the events that the browser's stand-in for the device calendar has stored. */
function listCalendarEvents(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('calendarEvent:'))
      .map(([, event]) => JSON.parse(event)),
  );
}

async function addToCalendar(page: Page, buttonName = 'Add to calendar') {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText("It's in your calendar")).toBeVisible();
}

test('adding a booking again after a restart keeps one calendar event', async ({ openApp }) => {
  const { performer, booking } = await createBooking();
  const page = await openApp(performer, `/bookings/${booking.id}`);
  await addToCalendar(page);
  await page.reload();

  await addToCalendar(page, 'Added to calendar');

  expect(await listCalendarEvents(page)).toHaveLength(1);
});

test('cancelling the job deletes its calendar event', async ({ openApp }) => {
  const { booker, performer, job, booking } = await createBooking();
  const page = await openApp(performer, `/bookings/${booking.id}`);
  await addToCalendar(page);

  await callApi(booker, 'POST', `/jobs/${job.id}/cancel`, { expectedSettlement: 'refund' });

  await expect.poll(() => listCalendarEvents(page)).toEqual([]);
});

test("a booking in another zone shows the venue's time and is saved at the right instant", async ({
  openApp,
}) => {
  await setServerTime('2027-06-01T12:00:00Z');
  const { performer, booking } = await createBooking({
    venue: { name: 'The Tin Roof', address: '600 Congress Avenue', lat: 30.27, lng: -97.74 },
    date: '2027-06-11',
    startTime: '19:00',
    endTime: '22:00',
  });
  const page = await openApp(performer, `/bookings/${booking.id}`, {
    timezoneId: 'America/New_York',
  });

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByText('19:00 CDT')).toBeVisible();
  await expect
    .poll(() => listCalendarEvents(page))
    .toMatchObject([{ startDate: '2027-06-12T00:00:00.000Z', timeZone: 'America/Chicago' }]);
});
