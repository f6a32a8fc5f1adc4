import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { addMonths, formatDate, formatMonth } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CalendarLegend, type LegendEntry } from './CalendarLegend';
import { Card } from './Card';
import { Icon } from './Icon';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Text } from './Text';

interface MonthCalendarProps extends MonthGridProps {
  onMonthChange: (month: string) => void;
  legend: readonly LegendEntry[];
}

export function MonthCalendar({
  onMonthChange,
  onDayPress,
  legend,
  ...gridProps
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { month, minimumDate, markers, selectedDates } = gridProps;
  const isFirstMonth = minimumDate?.startsWith(month) ?? false;
  const [pressedDate, setPressedDate] = useState<string>();
  const announcement = pressedDate && describeDay(pressedDate);

  // The grid's library gives a day no accessible name but its number, and no selected state.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function describeDay(date: string): string {
    return joinDetails([
      formatDate(date),
      ...legend.map(({ tone, label }) => markers[date]?.includes(tone) && label),
      t(selectedDates.includes(date) ? 'ui.selected' : 'ui.unselected'),
    ]);
  }

  function handleDayPress(date: string): void {
    setPressedDate(date);
    onDayPress(date);
  }

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setPressedDate(undefined);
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
      <MonthGrid key={month} {...gridProps} onDayPress={handleDayPress} />
      <CalendarLegend entries={legend} month={month} markers={markers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
