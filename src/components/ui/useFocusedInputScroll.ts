import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** On Android a sheet starts to move at `keyboardDidShow`, and cannot scroll until it stops. */
const SCROLL_DELAY_MS = 350;
const LABEL_CLEARANCE = 56;

/** Scrolls a sheet's focused input to the top when the keyboard leaves too little height for it all. */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scrollToFocusedInput(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - LABEL_CLEARANCE }),
      );
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timer);
      timer = setTimeout(scrollToFocusedInput, SCROLL_DELAY_MS);
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [scrollViewRef, contentRef]);
}
