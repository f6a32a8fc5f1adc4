import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { hideToast, ToastHost } from '@/components/ui';
import { startPhotoCleanup } from '@/features/chat/photoCleanup';
import { useDependencies } from '@/lib/dependencies';
import { onSessionEnd } from '@/stores/sessionStore';

import { useConnectivity } from '../hooks/useConnectivity';
import { useStartup } from '../hooks/useStartup';

export function RootStack(): ReactElement | null {
  const { Overlay, photoStore } = useDependencies();
  const isReady = useStartup();
  useConnectivity();
  useEffect(() => startPhotoCleanup(photoStore), [photoStore]);
  // A toast's Retry would repeat the write as the next account.
  useEffect(() => onSessionEnd(hideToast), []);

  if (!isReady) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'fade', gestureEnabled: false }} />
      {Overlay && <Overlay />}
      <ToastHost />
    </>
  );
}
