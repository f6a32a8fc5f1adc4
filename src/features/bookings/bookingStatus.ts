import type { Booking, ScheduleStatus } from '@/types/api';

export function hasActiveDispute({ dispute }: Booking): boolean {
  return dispute?.status === 'open' || dispute?.status === 'contested';
}

/** Returns the status under which the schedule lists `booking`. */
export function getBookingScheduleStatus(booking: Booking): ScheduleStatus {
  if (booking.status !== 'confirmed') return booking.status;
  return hasActiveDispute(booking) ? 'disputed' : 'booked';
}
