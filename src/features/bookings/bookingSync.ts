import type { DeviceCalendar } from '@/lib/device/types';
import { queryClient } from '@/lib/queryClient';
import { removeCalendarEventLink, type CalendarEventLink } from '@/stores/calendarEventStore';
import type { Booking, BookingSummary } from '@/types/api';

import { getBookingQueryOptions } from './bookingQueries';

const MAX_CACHED_BOOKING_COUNT = 50;

/**
 * Caches the details of the soonest of `confirmedBookings` (latest start first) for offline use.
 * A booking is fetched only if it is not cached or its job has been edited.
 */
export function cacheBookings(confirmedBookings: readonly BookingSummary[]): void {
  for (const { id, jobVersion } of confirmedBookings.slice(-MAX_CACHED_BOOKING_COUNT).reverse()) {
    const options = getBookingQueryOptions(id);
    const cachedBooking = queryClient.getQueryData<Booking>(options.queryKey);
    // Rewriting a current entry renews its timestamp: the persisted cache evicts the oldest first.
    if (cachedBooking?.jobVersion === jobVersion) {
      queryClient.setQueryData(options.queryKey, cachedBooking);
    } else void queryClient.prefetchQuery(options);
  }
}

/** Deletes the events of cancelled bookings. A link that fails is kept for the next call. */
export async function deleteCancelledEvents(
  deviceCalendar: DeviceCalendar,
  links: readonly CalendarEventLink[],
  confirmedBookings: readonly BookingSummary[],
): Promise<void> {
  const unconfirmedLinks = links.filter(
    (link) => !confirmedBookings.some(({ id }) => id === link.bookingId),
  );

  await Promise.allSettled(
    unconfirmedLinks.map(async ({ bookingId, eventId }) => {
      const { status } = await queryClient.fetchQuery(getBookingQueryOptions(bookingId));
      if (status === 'cancelled') await deviceCalendar.deleteEvent(eventId);
      if (status !== 'confirmed') removeCalendarEventLink(bookingId);
    }),
  );
}
