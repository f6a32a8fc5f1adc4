import type { CalendarEvent } from '@/lib/device/types';
import { t } from '@/lib/i18n';
import { formatTime } from '@/utils/times';
import { formatVenueAddress } from '@/utils/venueAddress';

import { getCounterparty, type BookingParties } from './counterparty';

/**
 * The event holds only fields that are locked once a job is booked, so it needs no updates. Access
 * notes are also left out because calendars are often shared.
 */
export function buildCalendarEvent(booking: BookingParties): CalendarEvent {
  const { job, role } = booking;
  const noteLines = [
    job.arrivalTime && t('bookings.calendar.eventArrival', { time: formatTime(job.arrivalTime) }),
    t(`bookings.calendar.eventCounterparty.${role}`, {
      name: getCounterparty(booking).displayName,
    }),
    t('bookings.calendar.eventFooter'),
  ];

  return {
    title: t('bookings.calendar.eventTitle', { title: job.title, venue: job.venueSnapshot.name }),
    startDate: new Date(job.startsAt),
    endDate: new Date(job.endsAt),
    timeZone: job.timeZone,
    location: formatVenueAddress(job.venueSnapshot),
    notes: noteLines.filter(Boolean).join('\n'),
  };
}
