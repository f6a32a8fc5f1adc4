import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceCalendar } from '../calendar';

jest.mock('expo-calendar/legacy', () => ({
  getCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarAsync: jest.fn(async () => ({ id: 'default' })),
  getCalendarsAsync: jest.fn(async () => [
    { id: 'holidays', allowsModifications: false, isPrimary: true },
    { id: 'shared', allowsModifications: true },
    { id: 'personal', allowsModifications: true, isPrimary: true },
  ]),
  getEventAsync: jest.fn(async (id) => {
    if (id !== 'existing') throw new Error(`Event ${id} not found`);
  }),
  createEventAsync: jest.fn(async () => 'created'),
  updateEventAsync: jest.fn(async (id) => id),
  deleteEventAsync: jest.fn(),
}));

const event = {
  title: 'Bass for a blues set',
  startDate: new Date('2027-06-12T00:00:00Z'),
  endDate: new Date('2027-06-12T03:00:00Z'),
  timeZone: 'America/Chicago',
};

afterEach(() => jest.clearAllMocks());

test('creates an event in the default calendar on iOS and a writable one on Android', async () => {
  await deviceCalendar.saveEvent(event);

  const expectedCalendarId = Platform.select({ ios: 'default', android: 'personal' });
  expect(Calendar.createEventAsync).toHaveBeenCalledWith(expectedCalendarId, event);
});

test('updates an existing event instead of adding a second', async () => {
  expect(await deviceCalendar.saveEvent(event, 'existing')).toBe('existing');
  expect(Calendar.createEventAsync).not.toHaveBeenCalled();
});

test('creates the event again after the user deleted it', async () => {
  expect(await deviceCalendar.saveEvent(event, 'deleted')).toBe('created');
});

test('deletes only an event that still exists', async () => {
  await deviceCalendar.deleteEvent('existing');
  await deviceCalendar.deleteEvent('deleted');

  expect(jest.mocked(Calendar.deleteEventAsync).mock.calls).toEqual([['existing']]);
});

test('deleting rejects after calendar access is revoked', async () => {
  jest.mocked(Calendar.getCalendarPermissionsAsync).mockResolvedValueOnce({ granted: false });

  await expect(deviceCalendar.deleteEvent('existing')).rejects.toThrow('No calendar permission');
});
