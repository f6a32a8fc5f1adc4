import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { DeviceCalendar } from './types';

async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id;

  // Android has no default calendar.
  const calendars = await Calendar.getCalendarsAsync();
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const calendar = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (!calendar) throw new Error('The device has no writable calendar');
  return calendar.id;
}

/** Rejects without calendar access, where a failed lookup does not mean a missing event. */
async function hasEvent(eventId: string): Promise<boolean> {
  const { granted } = await Calendar.getCalendarPermissionsAsync();
  if (!granted) throw new Error(`No calendar permission to look up event ${eventId}`);
  return Calendar.getEventAsync(eventId).then(
    () => true,
    () => false,
  );
}

export const deviceCalendar: DeviceCalendar = {
  async requestPermission() {
    return (await Calendar.requestCalendarPermissionsAsync()).granted;
  },

  async saveEvent(event, eventId) {
    if (eventId && (await hasEvent(eventId))) return Calendar.updateEventAsync(eventId, event);
    return Calendar.createEventAsync(await getWritableCalendarId(), event);
  },

  async deleteEvent(eventId) {
    if (await hasEvent(eventId)) await Calendar.deleteEventAsync(eventId);
  },
};
