import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BookingSync } from '@/features/bookings/components/BookingSync';
import { ThreadSync } from '@/features/chat/components/ThreadSync';
import { usePushNotifications } from '@/features/notifications/hooks/usePushNotifications';
import { useRealtime } from '@/features/realtime/hooks/useRealtime';

export function SignedInStack(): ReactElement {
  useRealtime();
  usePushNotifications();

  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false }} />
      <BookingSync />
      <ThreadSync />
    </BottomSheetModalProvider>
  );
}
