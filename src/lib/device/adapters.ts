import { openSettings } from 'expo-linking';

import { deviceCalendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { photoStore } from './photoStore';
import { pushService } from './push';
import { shareFile, shareText } from './sharing';
import { tokenStore } from './tokenStore';
import type { DeviceAdapters } from './types';

export const deviceAdapters: DeviceAdapters = {
  tokenStore,
  DateTimePicker,
  deviceCalendar,
  pushService,
  photoStore,
  shareFile,
  shareText,
  openSettings,
};
