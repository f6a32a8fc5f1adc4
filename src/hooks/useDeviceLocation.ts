import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useCallback, useState } from 'react';

import type { Coordinates } from '@/utils/distance';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface DeviceLocation {
  status: LocationStatus;
  /** Resolves to null when permission is denied or no position arrives within 10 seconds. */
  requestLocation: () => Promise<Coordinates | null>;
}

const POSITION_TIMEOUT_MS = 10_000;

function getPositionWithTimeout(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useDeviceLocation(): DeviceLocation {
  const [status, setStatus] = useState<LocationStatus>('idle');

  const requestLocation = useCallback(async (): Promise<Coordinates | null> => {
    setStatus('locating');
    try {
      const permission = await requestForegroundPermissionsAsync();
      if (!permission.granted) {
        setStatus('denied');
        return null;
      }
      // Android may ask to switch location on, which must not count toward the timeout.
      await enableNetworkProviderAsync();
      const position = await getPositionWithTimeout();
      setStatus('idle');
      return position;
    } catch {
      setStatus('unavailable');
      return null;
    }
  }, []);

  return { status, requestLocation };
}
