import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import type { Booking } from '@/types/api';
import { callApi, completeBooking, createBooking, DEFAULT_LOCATION } from '@test/fixtures';
import { createTestDevice, pressButton, renderApp, setNetworkCondition } from '@test/jest';

describe('offline cache', () => {
  const venue = {
    ...DEFAULT_LOCATION,
    name: 'Oak Barn',
    address: '3 Pool Road',
    accessNotes: 'Gate code 4471',
  };

  function waitForCachedAccessNotes(bookingId: string, expectedNotes: string) {
    return waitFor(() => {
      const booking = queryClient.getQueryData<Booking>(queryKeys.bookings.detail(bookingId));
      expect(booking?.job.venueSnapshot.accessNotes).toBe(expectedNotes);
    });
  }

  test('edited access notes replace the cached ones', async () => {
    const { booker, performer, job, booking } = await createBooking({ venue });
    const { restartApp } = await renderApp({ account: performer });
    await waitForCachedAccessNotes(booking.id, 'Gate code 4471');
    const { id, version, title, actKind, date, startTime, endTime, endsNextDay, feeMinor } = job;
    const lockedFields = { title, actKind, date, startTime, endTime, endsNextDay, feeMinor };

    await act(() =>
      callApi(booker, 'PUT', `/jobs/${id}`, {
        ...lockedFields,
        id,
        version,
        venue: { ...venue, accessNotes: 'Gate code 9020' },
      }),
    );
    await waitForCachedAccessNotes(booking.id, 'Gate code 9020');
    setNetworkCondition('offline');
    await restartApp(`/bookings/${booking.id}`);

    expect(await screen.findByText('Gate code 9020')).toBeOnTheScreen();
  });
});

describe('device calendar', () => {
  async function addBookingToCalendar(device = createTestDevice()) {
    const fixture = await createBooking();
    const path = `/bookings/${fixture.booking.id}`;
    await renderApp({ account: fixture.performer, path, device });
    await pressButton('Add to calendar');
    return { ...fixture, device, path };
  }

  test('a double tap adds one event', async () => {
    const { device } = await addBookingToCalendar();

    fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

    await screen.findByRole('button', { name: 'Added to calendar' });
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect([...device.calendarEvents.values()]).toMatchObject([
      { title: 'Drums for a wedding band at Harbour Hall', location: '12 Quay Road, Plymouth' },
    ]);
  });

  test('the event of a booking that was cancelled while the app was closed is deleted on launch', async () => {
    const { booker, job, device } = await addBookingToCalendar();
    await screen.findByRole('button', { name: 'Added to calendar' });
    screen.unmount();
    await callApi(booker, 'POST', `/jobs/${job.id}/cancel`, { expectedSettlement: 'refund' });

    await renderApp({ device });

    await waitFor(() => expect(device.calendarEvents.size).toBe(0));
  });

  test('the event of a completed booking is kept', async () => {
    const { booking, device, path } = await addBookingToCalendar();
    await screen.findByRole('button', { name: 'Added to calendar' });
    screen.unmount();
    await completeBooking(booking);

    await renderApp({ device, path });

    await screen.findByText('Completed');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(device.calendarEvents.size).toBe(1);
  });

  test('a denied permission links to Settings', async () => {
    const { device } = await addBookingToCalendar(
      Object.assign(createTestDevice(), { isCalendarPermitted: false }),
    );

    await pressButton('Settings');

    expect(device.adapters.openSettings).toHaveBeenCalled();
    expect(device.calendarEvents.size).toBe(0);
  });
});
