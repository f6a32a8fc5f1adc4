import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDependencies } from '@/lib/dependencies';
import {
  saveCalendarEventLink,
  useCalendarEventStore,
  type CalendarEventLink,
} from '@/stores/calendarEventStore';

import { buildCalendarEvent } from '../calendarEvent';
import type { BookingParties } from '../counterparty';

interface CalendarEventState {
  isSaved: boolean;
  /** Adds the booking to the device calendar, or rewrites its existing event. Works offline. */
  saveEvent: () => void;
}

export function useCalendarEvent(booking: BookingParties & { id: string }): CalendarEventState {
  const { t } = useTranslation();
  const { deviceCalendar, openSettings } = useDependencies();
  const userId = useCurrentUser().id;
  const isOwnLink = (link: CalendarEventLink): boolean => link.bookingId === booking.id;
  const isSaved = useCalendarEventStore((state) => state.links.some(isOwnLink));

  const { mutate: saveEvent } = useMutation({
    // Mutations of one scope run in series, so a double tap finds the first tap's event id.
    scope: { id: 'deviceCalendar' },
    mutationFn: async () => {
      if (!(await deviceCalendar.requestPermission())) {
        showToast({
          message: t('bookings.calendar.denied'),
          tone: 'warning',
          action: { label: t('ui.openSettings'), onPress: openSettings },
        });
        return;
      }
      const existingEventId = useCalendarEventStore.getState().links.find(isOwnLink)?.eventId;
      const eventId = await deviceCalendar.saveEvent(buildCalendarEvent(booking), existingEventId);
      saveCalendarEventLink({ userId, bookingId: booking.id, eventId });
      showToast({ message: t('bookings.calendar.saved') });
    },
    onError: () => showToast({ message: t('bookings.calendar.failed'), tone: 'danger' }),
  });

  return { isSaved, saveEvent };
}
