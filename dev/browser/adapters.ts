import { AccessibilityInfo, TextInput } from 'react-native';

import { showToast } from '@/components/ui';
import { createId } from '@/lib/createId';
import type {
  DeviceAdapters,
  DeviceCalendar,
  PushPermission,
  PushService,
  TextFile,
  TokenStore,
} from '@/lib/device/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const TOKEN_KEY = 'sessionToken';
const PUSH_PERMISSION_KEY = 'pushPermission';
const CALENDAR_EVENT_KEY_PREFIX = 'calendarEvent:';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) =>
    token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY),
};

const deviceCalendar: DeviceCalendar = {
  requestPermission: async () => true,
  async saveEvent(event, eventId = createId()) {
    localStorage.setItem(CALENDAR_EVENT_KEY_PREFIX + eventId, JSON.stringify(event));
    return eventId;
  },
  deleteEvent: async (eventId) => localStorage.removeItem(CALENDAR_EVENT_KEY_PREFIX + eventId),
};

const pushService: PushService = {
  getPermission: async () =>
    (localStorage.getItem(PUSH_PERMISSION_KEY) ?? 'undetermined') as PushPermission,
  async requestPermission() {
    localStorage.setItem(PUSH_PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getToken: async () => ({ token: `browser-${createId()}`, platform: 'android' }),
  subscribeToTaps: () => () => undefined,
  unregister: async () => undefined,
};

async function downloadFile({ name, mimeType, contents }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function copyText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  showToast({ message: 'Copied. A phone opens its share sheet here.', tone: 'info' });
}

export function createBrowserAdapters(): DeviceAdapters {
  // BottomSheetTextInput calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // react-native-web always reports a screen reader, and returns no subscription for that event.
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => false,
    addEventListener: () => ({ remove: () => undefined }),
  });
  // A multiline input grows with its text on a phone.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

  return {
    tokenStore,
    DateTimePicker: BrowserDateTimePicker,
    deviceCalendar,
    pushService,
    photoStore: {
      savePhoto: () => undefined,
      getPhotoUri: ({ uri }) => uri,
      deletePhoto: () => undefined,
    },
    shareFile: downloadFile,
    shareText: copyText,
    openSettings: async () =>
      showToast({ message: 'A phone opens its Settings here.', tone: 'info' }),
  };
}
