import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface CalendarEventLink {
  userId: string;
  bookingId: string;
  /** The event's id in the device calendar. */
  eventId: string;
}

/**
 * The events outlive a session, so their links do too: after signing in again, a booking is still
 * added only once and still removed when it is cancelled. A link holds nothing but ids.
 */
export const useCalendarEventStore = create<{ links: CalendarEventLink[] }>()(
  persist(() => ({ links: [] as CalendarEventLink[] }), {
    name: 'calendarEvents',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function removeCalendarEventLink(bookingId: string): void {
  useCalendarEventStore.setState(({ links }) => ({
    links: links.filter((link) => link.bookingId !== bookingId),
  }));
}

export function saveCalendarEventLink(link: CalendarEventLink): void {
  removeCalendarEventLink(link.bookingId);
  useCalendarEventStore.setState(({ links }) => ({ links: [...links, link] }));
}
