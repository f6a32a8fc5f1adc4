import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePushNotifications } from '@/features/notifications/hooks/usePushNotifications';

export function SignedInStack(): ReactElement {
  usePushNotifications();

  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </BottomSheetModalProvider>
  );
}
