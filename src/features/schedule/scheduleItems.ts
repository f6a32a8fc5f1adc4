import type { Href } from 'expo-router';

import type { Tone } from '@/constants/theme';
import type { ScheduleItem } from '@/types/api';

import { scheduleStatusVisuals } from './scheduleStatus';

export const UNAVAILABLE_DATE_TONE: Tone = 'danger';

/** Returns the screen of the item's current stage: its offer, its booking or the job. */
export function getScheduleItemHref({ job, status, offerId, bookingId }: ScheduleItem): Href {
  if (offerId) return `/offers/${offerId}`;
  // A reopened job may still refer to its cancelled booking.
  if (bookingId && status !== 'open' && status !== 'applied') return `/bookings/${bookingId}`;
  return `/jobs/${job.id}`;
}

export function isBookingItem({ status }: ScheduleItem): boolean {
  return status === 'booked' || status === 'disputed' || status === 'completed';
}

/** Maps dates to marker tones. An item is marked on its venue-local start date only. */
export function buildMarkers(
  items: readonly ScheduleItem[],
  unavailableDates: readonly string[] = [],
): Record<string, Tone[]> {
  const markers: Record<string, Tone[]> = {};
  for (const { job, status } of items) {
    const { tone } = scheduleStatusVisuals[status === 'disputed' ? 'booked' : status];
    (markers[job.date] ??= []).push(tone);
  }
  for (const date of unavailableDates) (markers[date] ??= []).push(UNAVAILABLE_DATE_TONE);
  return markers;
}
