import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { queryKeys } from '@/constants/queryKeys';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDependencies } from '@/lib/dependencies';
import { setPushToken } from '@/services/notifications';
import { onSessionEnd } from '@/stores/sessionStore';
import type { PushData } from '@/types/api';

import { useOpenNotification } from './useNotifications';
import { usePushPermission } from './usePushPermission';

const REGISTRATION_STALE_TIME_MS = 60 * 60 * 1000;

/** Keeps the device registered for push during the session, and opens each tapped push. */
export function usePushNotifications(): void {
  const { pushService } = useDependencies();
  const { permission } = usePushPermission();
  const user = useCurrentUser();
  const openNotification = useOpenNotification();

  // As a query, a failed registration or a rotated token is sent again on reconnect or foreground.
  useQuery({
    queryKey: queryKeys.device.pushRegistration,
    queryFn: async () => {
      const request = await pushService.getToken();
      await setPushToken(request);
      return request;
    },
    enabled: permission === 'granted',
    staleTime: REGISTRATION_STALE_TIME_MS,
  });

  // After an offline sign-out the server still holds the token, so the device invalidates it.
  useEffect(
    () => onSessionEnd(() => void pushService.unregister().catch(() => undefined)),
    [pushService],
  );

  const handleTap = useEffectEvent((data: PushData) => {
    if (data.userId === user.id) openNotification(data);
  });
  useEffect(() => pushService.subscribeToTaps((data) => handleTap(data)), [pushService]);
}
