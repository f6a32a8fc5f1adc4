import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetModal } from './SheetModal';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet whose children are mounted only while it is visible. Sheets are drawn above the
 * navigator, so an open one is hidden while another screen covers its own.
 */
export function Sheet({
  isOpen,
  ...contentProps
}: SheetControlProps & SheetContentProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;

  return (
    <SheetModal onDismiss={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}
