import { fireEvent, screen, within } from '@testing-library/react-native';

import { addMonths, toLocalDate } from '@/utils/dates';
import {
  callApi,
  createApplication,
  createBooker,
  createBooking,
  createJob,
  createJobWithApplicant,
  createPaidOffer,
  getServerTime,
} from '@test/fixtures';
import { pressButton, renderApp, selectTab } from '@test/jest';

test('groups the list by status, with offers first', async () => {
  const { booker, performer, job } = await createJobWithApplicant({ startOffsetHours: 300 });
  await createPaidOffer(booker, job, performer);
  await createApplication(performer, await createJob(booker, { startOffsetHours: 100 }));
  await createBooking({ performer, startOffsetHours: 200 });
  const { booking } = await createBooking({ performer });
  await callApi(performer, 'POST', `/bookings/${booking.id}/cancel`, {});

  await renderApp({ account: performer, path: '/schedule' });

  const headings = await screen.findAllByText(
    /^(Offers waiting for a reply|Bookings|Applications|Past and closed)$/,
  );
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Offers waiting for a reply',
    'Bookings',
    'Applications',
    'Past and closed',
  ]);
});

test("counts the applicants of a booker's open job", async () => {
  const { booker } = await createJobWithApplicant();

  await renderApp({ account: booker, path: '/schedule' });

  expect(await screen.findByRole('button', { name: /1 applicant,.*Open/ })).toBeOnTheScreen();
});

test('an empty list leads a booker to Post a job', async () => {
  await renderApp({ account: await createBooker(), path: '/schedule' });

  fireEvent.press(await screen.findByText('Post a job'));

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

describe('calendar', () => {
  async function openMonthWithTwoItems() {
    const date = `${addMonths(toLocalDate(await getServerTime()).slice(0, 7), 1)}-12`;
    const { performer } = await createJobWithApplicant({
      title: 'Jazz brunch',
      date,
      startTime: '11:00',
      endTime: '13:00',
    });
    await createBooking({
      performer,
      date,
      startTime: '21:00',
      endTime: '01:00',
      endsNextDay: true,
    });
    await renderApp({ account: performer, path: '/schedule' });
    await selectTab('Calendar');
    await pressButton('Next month');
    await screen.findAllByTestId('calendar-marker-success');
    return screen.getByTestId(`calendar-day-${date}`);
  }

  test('marks a booking and an application on one day differently', async () => {
    const day = await openMonthWithTwoItems();

    expect(
      within(day)
        .getAllByTestId(/calendar-marker/)
        .map((marker) => marker.props.testID),
    ).toEqual(['calendar-marker-info', 'calendar-marker-success']);
  });

  test("lists a day's items when it is tapped", async () => {
    const day = await openMonthWithTwoItems();
    expect(screen.queryByText('Jazz brunch')).toBeNull();

    fireEvent.press(day);

    expect(await screen.findByText('Jazz brunch')).toBeOnTheScreen();
    expect(screen.getByText('Drums for a wedding band')).toBeOnTheScreen();
  });
});
