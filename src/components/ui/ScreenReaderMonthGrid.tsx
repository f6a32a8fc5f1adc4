import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { addDays, formatDate, toLocalDate } from '@/utils/dates';
import { getFirstDayOfWeek } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

import { CalendarDay } from './CalendarDay';
import type { LegendEntry } from './CalendarLegend';
import { countLeadingDays, DAY_HEIGHT, type MonthGridProps } from './MonthGrid';
import { Pressable } from './Pressable';
import { Row } from './Row';

interface ScreenReaderMonthGridProps extends MonthGridProps {
  legend: readonly LegendEntry[];
}

const DAY_WIDTH_PERCENT = 14.28;

/** Replaces `MonthGrid`, whose library gives a day no accessible name but its number, and no state. */
export function ScreenReaderMonthGrid({
  month,
  selectedDates,
  onDayPress,
  markers,
  minimumDate = '',
  legend,
}: ScreenReaderMonthGridProps): ReactElement {
  const today = toLocalDate(useNow());
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: dayjs(firstDate).daysInMonth() }, (_, index) =>
    addDays(firstDate, index),
  );
  const leadingDayCount = countLeadingDays(month, getFirstDayOfWeek());

  return (
    <Row wrap gap="none">
      {dates.map((date, index) => (
        <Pressable
          key={date}
          accessibilityLabel={joinDetails([
            formatDate(date),
            ...legend.map(({ tone, label }) => markers[date]?.includes(tone) && label),
          ])}
          aria-selected={selectedDates.includes(date)}
          disabled={date < minimumDate}
          onPress={() => onDayPress(date)}
          style={[
            styles.day,
            index === 0 && { marginLeft: `${leadingDayCount * DAY_WIDTH_PERCENT}%` },
          ]}
        >
          <CalendarDay
            date={date}
            today={today}
            label={String(index + 1)}
            isSelected={selectedDates.includes(date)}
            markers={markers[date]}
          />
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: `${DAY_WIDTH_PERCENT}%`, minWidth: 0, height: DAY_HEIGHT },
});
