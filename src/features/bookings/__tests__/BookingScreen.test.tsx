import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { callApi, createBooking, getSentCode } from '@test/fixtures';
import { pressButton, renderApp, setNetworkCondition } from '@test/jest';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

test("Directions opens the platform's maps app at the street address", async () => {
  const { performer, booking } = await createBooking();
  await renderApp({ account: performer, path: `/bookings/${booking.id}` });

  await pressButton('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('12%20Quay%20Road'));
});

test('Call dials the number that the other party shares', async () => {
  const { booker, performer, booking } = await createBooking();
  const phone = '+447400123456';
  await callApi(null, 'POST', '/auth/code/request', { phone });
  await callApi(booker, 'PUT', '/me/phone', { phone, code: await getSentCode(phone) });
  await callApi(booker, 'PATCH', '/me', { sharePhone: true });
  await renderApp({ account: performer, path: `/bookings/${booking.id}` });

  await pressButton('Call');

  expect(openUrl).toHaveBeenLastCalledWith(`tel:${phone}`);
});

test('the performer reports being en route', async () => {
  const { performer, booking } = await createBooking({ startOffsetHours: 3 });
  await renderApp({ account: performer, path: `/bookings/${booking.id}` });

  await pressButton("I'm on my way");

  expect(await screen.findByText(/You told Ben you're on your way/)).toBeOnTheScreen();
});

test('cancelling is refused while offline', async () => {
  const { performer, booking } = await createBooking();
  await renderApp({ account: performer, path: `/bookings/${booking.id}` });
  await pressButton("I can't make it");
  await screen.findByText(/No one to suggest yet/);
  setNetworkCondition('offline');

  await pressButton('Cancel booking');

  expect(
    await screen.findByText(/You're offline. Try again/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test.each([
  { startOffsetHours: 72, expectedSettlement: 'refund', expectedText: /the fee goes back to them/ },
  { startOffsetHours: 24, expectedSettlement: 'release', expectedText: /you keep the full fee/ },
])(
  "the booker's cancellation $startOffsetHours hours ahead tells the performer of the $expectedSettlement",
  async ({ startOffsetHours, expectedSettlement, expectedText }) => {
    const { booker, performer, job, booking } = await createBooking({ startOffsetHours });
    await callApi(booker, 'POST', `/jobs/${job.id}/cancel`, { expectedSettlement });

    await renderApp({ account: performer, path: `/bookings/${booking.id}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the booker cancels the job from the menu', async () => {
  const { booker, booking } = await createBooking();
  await renderApp({ account: booker, path: `/bookings/${booking.id}` });

  await pressButton('More options');
  await pressButton('Cancel job');
  await pressButton('Cancel this job');

  expect(
    await screen.findByRole('button', { name: '£220, Refunded. View receipt' }),
  ).toBeOnTheScreen();
});

test("the performer's cancellation leads the booker to the applicants", async () => {
  const { booker, performer, booking } = await createBooking();
  await callApi(performer, 'POST', `/bookings/${booking.id}/cancel`, {});
  await renderApp({ account: booker, path: `/bookings/${booking.id}` });

  await pressButton('Find new cover');

  expect(await screen.findByRole('heading', { name: 'Applicants' })).toBeOnTheScreen();
});

test('a performer without payout details is prompted for them', async () => {
  const { performer, booking } = await createBooking();

  await renderApp({ account: performer, path: `/bookings/${booking.id}` });

  expect(await screen.findByText(/Add your bank details/)).toBeOnTheScreen();
});
