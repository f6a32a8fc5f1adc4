import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// Fast Refresh needs require.context in a module that exports only components.
export function AppRouter(): ReactElement {
  return <ExpoRoot context={require.context('../../app')} />;
}
