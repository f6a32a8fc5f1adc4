import type { Booking, UserSummary } from '@/types/api';
import { getFirstName } from '@/utils/text';

export type BookingParties = Pick<Booking, 'role' | 'performer' | 'job'>;

/** Returns the party to the booking who is not the signed-in user. */
export function getCounterparty({ role, performer, job }: BookingParties): UserSummary {
  return role === 'booker' ? performer : job.booker;
}

export function getCounterpartyName(booking: BookingParties): string {
  const { displayName, deleted } = getCounterparty(booking);
  return deleted ? displayName : getFirstName(displayName);
}
