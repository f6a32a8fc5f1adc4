import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Column } from './Column';
import { Text } from './Text';

interface ScreenIntroProps {
  title: string;
  subtitle: string;
}

export function ScreenIntro({ title, subtitle }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="secondary">{subtitle}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
