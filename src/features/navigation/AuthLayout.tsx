import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

import { ScreenStack } from './components/ScreenStack';

export function AuthLayout(): ReactElement {
  const { token, pendingPath } = useSessionStore();

  if (token) return <Redirect href={pendingPath ?? '/'} withAnchor />;
  return <ScreenStack />;
}
