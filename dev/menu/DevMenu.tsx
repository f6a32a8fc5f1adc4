import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ModalPanel } from '../ModalPanel';
import { ClockControls } from './ClockControls';
import { OutcomeControls } from './OutcomeControls';
import { TestLoginList } from './TestLoginList';

/** Opens from a handle in the screen's right margin, where no screen has content. */
export function DevMenu(): ReactElement {
  const menu = useDisclosure();

  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel="Dev menu"
        onPress={menu.open}
        style={styles.launcher}
      >
        <View style={styles.handle} />
      </Pressable>
      {menu.isOpen && (
        <ModalPanel title="Dev menu" onClose={menu.close}>
          <TestLoginList onSignIn={menu.close} />
          <ClockControls />
          <OutcomeControls onSelect={menu.close} />
        </ModalPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  launcher: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.xl,
    alignItems: 'flex-end',
    paddingVertical: spacing.lg,
    paddingRight: spacing.xxs,
  },
  handle: { width: 4, height: 40, borderRadius: radii.full, backgroundColor: colors.borderStrong },
});
