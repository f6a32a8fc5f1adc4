import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/lib/device/DateTimePicker';
import { photoStore } from '@/lib/device/photoStore';
import type { CalendarEvent, DeviceAdapters, PushPermission } from '@/lib/device/types';
import type { PushData } from '@/types/api';

import { pressButton } from './actions';

/** Returns an in-memory phone. A test sets its fields before a render and reads them after. */
export function createTestDevice() {
  let tapListener: ((data: PushData) => void) | null = null;
  let launchTap: PushData | null = null;

  const device = {
    token: null as string | null,
    pushPermission: 'granted' as PushPermission,
    pushPromptAnswer: 'granted' as PushPermission,
    pushToken: null as string | null,
    isCalendarPermitted: true,
    calendarEvents: new Map<string, CalendarEvent>(),
    /** Before a render, this is the tap that launches the app. */
    tapPush(data: PushData) {
      if (tapListener) act(() => tapListener?.(data));
      else launchTap = data;
    },
  };

  const adapters = {
    DateTimePicker,
    photoStore,
    tokenStore: {
      getToken: async () => device.token,
      setToken: async (token) => void (device.token = token),
    },
    deviceCalendar: {
      requestPermission: async () => device.isCalendarPermitted,
      async saveEvent(event, eventId = randomUUID()) {
        device.calendarEvents.set(eventId, event);
        return eventId;
      },
      deleteEvent: async (eventId) => void device.calendarEvents.delete(eventId),
    },
    pushService: {
      getPermission: async () => device.pushPermission,
      requestPermission: async () => (device.pushPermission = device.pushPromptAnswer),
      getToken: async () => ({ token: (device.pushToken ??= randomUUID()), platform: 'ios' }),
      subscribeToTaps(listener) {
        tapListener = listener;
        if (launchTap) listener(launchTap);
        launchTap = null;
        return () => void (tapListener = null);
      },
      unregister: async () => void (device.pushToken = null),
    },
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies DeviceAdapters;

  return Object.assign(device, { adapters });
}

export function getNativePicker() {
  return screen.UNSAFE_root.find((node) => node.type === 'NativeDateTimePicker');
}

export function confirmPickerValue(value: Date) {
  act(() => getNativePicker().props.onValueChange({}, value));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

/** Opens the date or time field named `label` and picks `value` in the platform's picker. */
export async function pickDateTime(label: string, value: Date) {
  await pressButton(new RegExp(`^${label}($|,)`));
  confirmPickerValue(value);
}
