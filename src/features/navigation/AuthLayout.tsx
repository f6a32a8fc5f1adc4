import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

export function AuthLayout(): ReactElement {
  const { token, pendingPath } = useSessionStore();

  if (token) return <Redirect href={pendingPath ?? '/'} withAnchor />;
  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </BottomSheetModalProvider>
  );
}
