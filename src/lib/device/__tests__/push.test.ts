import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const data = { refType: 'offer', refId: 'offer-id' };
const response = { notification: { request: { content: { data } } } };

afterEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValueOnce(status);

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

test('creates a notification channel on Android only', async () => {
  await pushService.requestPermission();

  expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('returns the device token with its platform', async () => {
  expect(await pushService.getToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});

test('reports and clears the tap that launched the app', () => {
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  pushService.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  pushService.subscribeToTaps(listener);

  const [emitResponse] = nativeModule.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[data]]);
});

test('ignores the tap of a push without data', () => {
  nativeModule.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: null } } },
  });
  const listener = jest.fn();

  pushService.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
