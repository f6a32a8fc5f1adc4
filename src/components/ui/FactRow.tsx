import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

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

/** A longer first value, such as a large fee, leaves a narrow screen no width for the other facts. */
const MAX_COMPACT_VALUE_LENGTH = 8;

export function FactRow({ facts }: { facts: readonly Fact[] }): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  const firstValueLength = facts[0]?.value.length ?? 0;
  const isStacked = isLargeText || (isCompact && firstValueLength > MAX_COMPACT_VALUE_LENGTH);
  const factStyle = isStacked ? styles.stackedFact : styles.fact;
  const laterFactStyle = isStacked ? styles.laterStackedFact : styles.laterFact;

  return (
    <Row gap="none" align="stretch" wrap={isStacked} style={styles.row}>
      {facts.map((fact, index) => (
        <Column
          key={fact.label}
          accessible
          gap="none"
          style={[factStyle, index > 0 && laterFactStyle]}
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
  fact: { flexGrow: 1, minWidth: '28%', paddingVertical: spacing.md, paddingRight: spacing.xs },
  stackedFact: { width: '100%', paddingVertical: spacing.md },
  laterStackedFact: { borderTopWidth: 1, borderColor: colors.border },
  // Only the later facts shrink, so that a fee never breaks.
  laterFact: {
    flexShrink: 1,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
