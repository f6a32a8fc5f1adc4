import { screen } from '@testing-library/react-native';

import { advanceClock, callApi, createBooking } from '@test/fixtures';
import { pressButton, renderApp, selectOption } from '@test/jest';

async function createStartedBooking() {
  const fixture = await createBooking({ startOffsetHours: 3 });
  await advanceClock({ hours: 4 });
  return { ...fixture, path: `/bookings/${fixture.booking.id}` };
}

async function createDisputedBooking() {
  const fixture = await createStartedBooking();
  await callApi(fixture.booker, 'POST', `${fixture.path}/dispute`, { reason: 'no_show' });
  return fixture;
}

test('a dispute needs a reason', async () => {
  const { booker, path } = await createStartedBooking();
  await renderApp({ account: booker, path });

  await pressButton('Report a problem');
  await pressButton('Send report');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
});

test('the reason `other` needs a description', async () => {
  const { booker, path } = await createStartedBooking();
  await renderApp({ account: booker, path });

  await pressButton('Report a problem');
  await selectOption('Something else');
  await pressButton('Send report');

  expect(await screen.findByText('Say what happened, so that they can reply.')).toBeOnTheScreen();
});

test('an open dispute shows the performer its deadline', async () => {
  const { performer, path } = await createDisputedBooking();

  await renderApp({ account: performer, path });

  expect(
    await screen.findByText(/^Reply by \d\d:\d\d on .+, or the fee goes back to Ben/),
  ).toBeOnTheScreen();
});

test('conceding refunds the fee', async () => {
  const { performer, path } = await createDisputedBooking();
  await renderApp({ account: performer, path });

  await pressButton('Agree to a refund');
  await pressButton('Refund £220');

  expect(
    await screen.findByRole('button', { name: '£220, Refunded. View receipt' }),
  ).toBeOnTheScreen();
});

test('a dispute without a reply for 7 days shows as refunded', async () => {
  const { booker, path } = await createDisputedBooking();
  await advanceClock({ hours: 7 * 24 });

  await renderApp({ account: booker, path });

  expect(await screen.findByText('Your fee is refunded in full.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Withdraw report' })).toBeNull();
});
