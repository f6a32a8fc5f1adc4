import type { DeviceCalendar } from '@/lib/device/types';
import { queryClient } from '@/lib/queryClient';
import { removeCalendarEventLink, type CalendarEventLink } from '@/stores/calendarEventStore';
import type { BookingSummary } from '@/types/api';

import { getBookingQueryOptions } from './bookingQueries';

const MAX_CACHED_BOOKING_COUNT = 50;

/**
 * Caches the details of the soonest of `confirmedBookings` (latest start first) for offline use.
 */
export function cacheBookings(confirmedBookings: readonly BookingSummary[]): void {
  for (const { id } of confirmedBookings.slice(-MAX_CACHED_BOOKING_COUNT).reverse()) {
    void queryClient.prefetchQuery(getBookingQueryOptions(id));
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
