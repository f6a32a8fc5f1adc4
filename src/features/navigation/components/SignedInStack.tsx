import type { ReactElement } from 'react';

import { BookingSync } from '@/features/bookings/components/BookingSync';
import { ThreadSync } from '@/features/chat/components/ThreadSync';
import { usePushNotifications } from '@/features/notifications/hooks/usePushNotifications';
import { useRealtime } from '@/features/realtime/hooks/useRealtime';

import { ScreenStack } from './ScreenStack';

export function SignedInStack(): ReactElement {
  useRealtime();
  usePushNotifications();

  return (
    <>
      <ScreenStack />
      <BookingSync />
      <ThreadSync />
    </>
  );
}
