import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row gap="sm" style={styles.heading}>
      <View style={styles.bar} />
      <Text variant="section" role="heading" flex>
        {title}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  // The action's touch target overhangs the heading instead of making it taller.
  action: { marginVertical: -spacing.md },
  bar: {
    width: 3,
    height: 18,
    marginRight: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
