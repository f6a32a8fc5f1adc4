import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { registerOpenSheet } from './sheetStore';

interface SheetModalProps {
  /** Called when the user drags the sheet down, taps outside it or presses Android's Back. */
  onDismiss: () => void;
}

const ANIMATION_CONFIG = { duration: 250 };

/** Slides in when mounted, and out when unmounted. */
export function SheetModal({
  onDismiss,
  children,
}: PropsWithChildren<SheetModalProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(), []);
  useAndroidBack(onDismiss);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the end of the slide-out after an unmount, when the ref is null.
      onDismiss={() => modalRef.current && onDismiss()}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // Leaves horizontal drags to sliders and chip rows.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      failOffsetX={[-spacing.sm, spacing.sm]}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {children}
    </BottomSheetModal>
  );
}

function Container({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        accessible={false}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.md },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
});
