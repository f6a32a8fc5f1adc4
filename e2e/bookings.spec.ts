import {
  addPayoutAccount,
  advanceClock,
  completeBooking,
  createBooking,
  createFavorite,
  DEFAULT_LOCATION,
} from '@test/fixtures';

import { restartOffline } from './support/offline';
import { expect, test } from './support/test';

test('a performer cancels with a replacement, whom the booker offers the job from the notification', async ({
  openApp,
}) => {
  const { booker, performer, booking } = await createBooking();
  await createFavorite(performer, 'Theo Brandt');
  const performerPage = await openApp(performer, `/bookings/${booking.id}`);

  await performerPage.getByRole('button', { name: "I can't make it" }).click();
  await expect(performerPage.getByText('The £220 goes back to Ben.')).toBeVisible();
  await performerPage.getByRole('checkbox', { name: 'Theo Brandt' }).click();
  await performerPage.getByRole('button', { name: 'Cancel and suggest Theo' }).click();
  await expect(performerPage.getByText('You cancelled this booking.')).toBeVisible();
  const bookerPage = await openApp(booker, '/notifications');
  await bookerPage.getByRole('button', { name: /Theo Brandt/ }).click();
  await bookerPage.getByRole('button', { name: 'Pay £220 and send offer' }).click();

  await expect(bookerPage.getByText('Your offer to Theo Brandt')).toBeVisible();
});

test('a dispute that is contested and then withdrawn releases the fee', async ({ openApp }) => {
  const { booker, performer, booking } = await createBooking({ startOffsetHours: 5 });
  await addPayoutAccount(performer);
  await advanceClock({ hours: 9 });
  const bookerPage = await openApp(booker, `/bookings/${booking.id}`);
  const performerPage = await openApp(performer, `/bookings/${booking.id}`);

  await bookerPage.getByRole('button', { name: 'Report a problem' }).click();
  await bookerPage.getByRole('radio', { name: 'Arrived late' }).click();
  await bookerPage.getByRole('textbox', { name: 'Details' }).fill('Missed the first dance.');
  await bookerPage.getByRole('button', { name: 'Send report' }).click();
  await expect(performerPage.getByText('Missed the first dance.')).toBeVisible();
  await performerPage.getByRole('button', { name: 'I disagree' }).click();
  await performerPage.getByRole('textbox', { name: 'What happened?' }).fill('The gate was locked.');
  await performerPage.getByRole('button', { name: 'Send reply' }).click();
  await expect(bookerPage.getByText('The gate was locked.')).toBeVisible();
  await bookerPage.getByRole('button', { name: 'Withdraw report' }).click();
  await bookerPage.getByRole('button', { name: 'Withdraw and pay £220' }).click();

  await expect(
    performerPage.getByRole('button', { name: '£220, Paid. View receipt' }),
  ).toBeVisible();
});

test("a rating of a completed booking counts towards the performer's average", async ({
  openApp,
}) => {
  const { booker, booking } = await createBooking();
  await completeBooking(booking);
  const page = await openApp(booker, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Rate Priya' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();

  await expect(page.getByText('4.0 (1)')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate Priya' })).toBeHidden();
});

test('a booking that was never opened shows its address offline after a restart', async ({
  openApp,
  apiUrl,
}) => {
  const venue = {
    ...DEFAULT_LOCATION,
    name: 'Oak Barn',
    address: '3 Pool Road',
    accessNotes: 'Gate code 4471',
  };
  const { performer } = await createBooking({ venue });
  const page = await openApp(performer);

  await restartOffline(page, apiUrl, 'Gate code 4471');
  await page.getByRole('tab', { name: 'My stuff' }).click();
  await page.getByRole('button', { name: /Drums for a wedding band/ }).click();

  await expect(page.getByText('These details are saved on your phone.')).toBeVisible();
  await expect(page.getByText('3 Pool Road, Plymouth')).toBeVisible();
  await expect(page.getByText('Gate code 4471')).toBeVisible();
});
