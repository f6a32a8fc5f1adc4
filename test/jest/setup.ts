import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import '@/lib/i18n';

declare const nodeNetworkGlobals: object;

Object.assign(globalThis, nodeNetworkGlobals);
configure({ asyncUtilTimeout: 20_000 });
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The test renderer has no native view handles, and the bottom sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ]),
  getCalendars: jest.fn(() => [
    { timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 },
  ]),
}));
