import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Row } from './Row';

export type ChipLayout = 'wrap' | 'scroll';

interface ChipRowProps {
  layout?: ChipLayout;
  children: ReactNode;
}

export function ChipRow({ layout = 'wrap', children }: ChipRowProps): ReactElement {
  if (layout === 'wrap') {
    return (
      <Row wrap gap="sm" style={styles.wrap}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

// The negative vertical margins cancel the padding that extends each chip's touch target.
const styles = StyleSheet.create({
  wrap: { rowGap: spacing.none, marginVertical: -spacing.xs },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.xl,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
