import { act, renderHook } from '@testing-library/react-native';
import { enableNetworkProviderAsync, getCurrentPositionAsync } from 'expo-location';

import { useDeviceLocation } from '../useDeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  enableNetworkProviderAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test.each([
  [9_999, 'locating'],
  [10_000, 'unavailable'],
])('after %d ms without a position, the status is %s', async (elapsedMs, expected) => {
  jest.useFakeTimers();
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  const { result } = renderHook(useDeviceLocation);

  await act(async () => {
    void result.current.requestLocation();
    await jest.advanceTimersByTimeAsync(elapsedMs);
  });

  expect(result.current.status).toBe(expected);
});

test('the prompt to switch location on does not count toward the timeout', async () => {
  jest.useFakeTimers();
  jest.mocked(enableNetworkProviderAsync).mockReturnValueOnce(new Promise(() => undefined));
  const { result } = renderHook(useDeviceLocation);

  await act(async () => {
    void result.current.requestLocation();
    await jest.advanceTimersByTimeAsync(60_000);
  });

  expect(result.current.status).toBe('locating');
});
