import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Pressable, Row, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';
import type { CurrencyTotals, MonthlyTotal } from '@/types/api';
import { formatMonth } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

/** A bar for each month. The selected month's total is stated under the bars. */
export function MonthlyChart({
  months,
  currency,
}: Pick<CurrencyTotals, 'months' | 'currency'>): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selectedTotal = months[selectedIndex];
  const maxAmountMinor = Math.max(1, ...months.map((total) => total.amountMinor));

  function describeTotal({ month, amountMinor }: MonthlyTotal): string {
    return joinDetails([formatMonth(month), formatMoney(amountMinor, currency)]);
  }

  return (
    <Column gap="sm">
      <Row gap="none" align="stretch" role="radiogroup" style={styles.chart}>
        {months.map((total, index) => {
          const isSelected = index === selectedIndex;
          const height = MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * total.amountMinor) / maxAmountMinor;
          return (
            <Pressable
              key={total.month}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={describeTotal(total)}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            >
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
              <Text
                variant="overline"
                maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
                color={isSelected ? 'text' : 'muted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatMonth(total.month, 'short')}
              </Text>
            </Pressable>
          );
        })}
      </Row>
      {selectedTotal && (
        <Text variant="caption" align="center">
          {describeTotal(selectedTotal)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.sm },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
  bar: {
    marginHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.borderStrong,
  },
  selectedBar: { backgroundColor: colors.accent },
});
