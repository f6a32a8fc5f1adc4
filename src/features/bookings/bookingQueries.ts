import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { getBooking, listBookings } from '@/services/bookings';
import type { Booking, BookingSummary } from '@/types/api';

async function listAllConfirmedBookings(cursor?: string): Promise<BookingSummary[]> {
  const { items, nextCursor } = await listBookings('confirmed', cursor);
  return nextCursor ? [...items, ...(await listAllConfirmedBookings(nextCursor))] : items;
}

/** Every confirmed booking of the user, latest start first. */
export const confirmedBookingsQueryOptions = {
  queryKey: queryKeys.bookings.list('confirmed'),
  queryFn: (): Promise<BookingSummary[]> => listAllConfirmedBookings(),
};

export function getBookingQueryOptions(bookingId: string): {
  queryKey: QueryKey;
  queryFn: () => Promise<Booking>;
} {
  return { queryKey: queryKeys.bookings.detail(bookingId), queryFn: () => getBooking(bookingId) };
}
