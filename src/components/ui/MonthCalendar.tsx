import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { addMonths, formatMonth } from '@/utils/dates';

import { CalendarLegend, type LegendEntry } from './CalendarLegend';
import { Card } from './Card';
import { Icon } from './Icon';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { ScreenReaderMonthGrid } from './ScreenReaderMonthGrid';
import { Text } from './Text';

interface MonthCalendarProps extends MonthGridProps {
  onMonthChange: (month: string) => void;
  legend: readonly LegendEntry[];
}

export function MonthCalendar({
  onMonthChange,
  legend,
  ...gridProps
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { month, minimumDate, markers } = gridProps;
  const isFirstMonth = minimumDate?.startsWith(month) ?? false;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    onMonthChange(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
  }

  return (
    <Card gap="none" style={styles.card}>
      <Row>
        <Pressable
          accessibilityLabel={t('ui.previousMonth')}
          disabled={isFirstMonth}
          onPress={() => shiftMonth(-1)}
          style={styles.arrow}
        >
          <Icon icon={ChevronLeft} color={isFirstMonth ? 'borderStrong' : 'text'} />
        </Pressable>
        <Text variant="heading" role="heading" align="center" flex>
          {formatMonth(month)}
        </Text>
        <Pressable
          accessibilityLabel={t('ui.nextMonth')}
          onPress={() => shiftMonth(1)}
          style={styles.arrow}
        >
          <Icon icon={ChevronRight} color="text" />
        </Pressable>
      </Row>
      {isScreenReaderEnabled ? (
        <ScreenReaderMonthGrid {...gridProps} legend={legend} />
      ) : (
        <MonthGrid key={month} {...gridProps} />
      )}
      <CalendarLegend entries={legend} month={month} markers={markers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
