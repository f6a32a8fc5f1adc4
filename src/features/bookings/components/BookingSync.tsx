import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  useCurrentMonth,
  useScheduleList,
  useScheduleMonth,
} from '@/features/schedule/hooks/useSchedule';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDependencies } from '@/lib/dependencies';
import { useCalendarEventStore } from '@/stores/calendarEventStore';

import { confirmedBookingsQueryOptions } from '../bookingQueries';
import { cacheBookings, deleteCancelledEvents } from '../bookingSync';

/**
 * Updates the offline cache and the device calendar after each fetch of the confirmed bookings: on
 * launch, foreground, reconnect and `job.updated`. As a component, it re-renders nothing else.
 */
export function BookingSync(): null {
  const { deviceCalendar } = useDependencies();
  const userId = useCurrentUser().id;
  const links = useCalendarEventStore((state) => state.links);
  const { data: confirmedBookings, dataUpdatedAt } = useQuery(confirmedBookingsQueryOptions);

  // The schedule is the way to a booking, so it is cached before its tab is first opened.
  useScheduleList();
  useScheduleMonth(useCurrentMonth());

  useEffect(() => {
    if (!confirmedBookings) return;
    cacheBookings(confirmedBookings);
    const ownLinks = links.filter((link) => link.userId === userId);
    void deleteCancelledEvents(deviceCalendar, ownLinks, confirmedBookings);
  }, [confirmedBookings, dataUpdatedAt, deviceCalendar, links, userId]);

  return null;
}
