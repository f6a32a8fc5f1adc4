import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { sharedStyles } from './sharedStyles';
import { useSheetStore } from './sheetStore';

/** Draws sheets above `children`. A sheet's content sees only the contexts above this host. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);

  return (
    <BottomSheetModalProvider>
      <View
        // TalkBack ignores the sheet's accessibilityViewIsModal.
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={sharedStyles.screen}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
