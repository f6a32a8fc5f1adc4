import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
  caption?: string | null;
  icon?: LucideIcon;
}

export function FactRow({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Row gap="none" align="stretch" style={styles.row}>
      {facts.map((fact, index) => (
        <Column
          key={fact.label}
          accessible
          gap="none"
          style={[styles.fact, index > 0 && styles.dividedFact]}
        >
          <Text variant="overline" numberOfLines={1} adjustsFontSizeToFit>
            {fact.label}
          </Text>
          <Row gap="xs">
            {fact.icon && <Icon icon={fact.icon} size={14} color="warning" isFilled />}
            <Text variant="bodyStrong">{fact.value}</Text>
          </Row>
          {fact.caption ? <Text variant="caption">{fact.caption}</Text> : null}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  fact: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  dividedFact: { paddingLeft: spacing.md, borderLeftWidth: 1, borderColor: colors.border },
});
