import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DateList } from '@/types/api';
import { addDays, addMonths, toLocalDate } from '@/utils/dates';
import {
  callApi,
  createBooking,
  createPerformer,
  getServerTime,
  type TestAccount,
} from '@test/fixtures';
import { pressButton, renderApp, setNetworkCondition } from '@test/jest';

let date: string;

beforeAll(async () => {
  date = `${addMonths(toLocalDate(await getServerTime()).slice(0, 7), 1)}-12`;
});

async function openNextMonth(account: TestAccount) {
  await renderApp({ account, path: '/unavailable-dates' });
  await pressButton('Next month');
}

function waitForStoredDates(account: TestAccount, expectedDates: string[]) {
  return waitFor(async () => {
    expect((await callApi<DateList>(account, 'GET', '/me/unavailable-dates')).items).toEqual(
      expectedDates,
    );
  });
}

test('tapping a day stores it as unavailable', async () => {
  const performer = await createPerformer();
  await openNextMonth(performer);

  fireEvent.press(screen.getByTestId(`calendar-day-${date}`));

  await waitForStoredDates(performer, [date]);
});

test('removing a range removes each of its dates', async () => {
  const performer = await createPerformer();
  for (const dayOffset of [0, 1, 5]) {
    await callApi(performer, 'PUT', `/me/unavailable-dates/${addDays(date, dayOffset)}`);
  }
  await openNextMonth(performer);

  await pressButton(/^Remove 12 .* – 13 /);

  await waitForStoredDates(performer, [addDays(date, 5)]);
});

test('marking a booked day warns that the booking stands', async () => {
  const { performer } = await createBooking({ date, startTime: '19:00', endTime: '22:00' });
  await openNextMonth(performer);
  await waitFor(() => expect(screen.getAllByTestId('calendar-marker-success')).toHaveLength(2));

  fireEvent.press(screen.getByTestId(`calendar-day-${date}`));

  expect(await screen.findByText(/A day off doesn't cancel it/)).toBeOnTheScreen();
});

test('a job that the user posted is not marked as their booking', async () => {
  const account = await createPerformer({ roles: ['performer', 'booker'] });
  const times = { startTime: '19:00', endTime: '22:00' };
  await createBooking({ booker: account, date, ...times });
  await createBooking({ performer: account, date: addDays(date, 1), ...times });

  await openNextMonth(account);

  expect(await screen.findByLabelText(/^Booked, 13 \w+$/)).toBeOnTheScreen();
});

test('a failed write is reported and reverted', async () => {
  await openNextMonth(await createPerformer());
  setNetworkCondition('responses_lost');
  fireEvent.press(screen.getByTestId(`calendar-day-${date}`));
  await screen.findByRole('button', { name: /^Remove/ });

  setNetworkCondition('server_unreachable');

  expect(await screen.findByText(/Try again when you have signal/)).toBeOnTheScreen();
  expect(await screen.findByText(/No days off yet/)).toBeOnTheScreen();
});
