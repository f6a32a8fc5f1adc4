import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { isServerReachable } from '@/services/system';

const PROBE_INTERVAL_MS = 3000;

// Reachability means our server. By default NetInfo would poll a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function probeServer(): Promise<void> {
  if (!onlineManager.isOnline() && (await isServerReachable())) onlineManager.setOnline(true);
}

/** Tells React Query when the app is in the foreground and when the server can be reached. */
export function useConnectivity(): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Suspension fails the requests in flight, which marks the app as offline.
      if (state === 'active') void probeServer();
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) onlineManager.setOnline(false);
        else void probeServer();
      }),
    [],
  );

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}
