import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui';

// From iOS 26 a swipe anywhere goes back by default, which competes with dragging a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack(): ReactElement {
  return (
    <SheetHost>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </SheetHost>
  );
}
