import dayjs from 'dayjs';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import DatePicker, { type CalendarComponents } from 'react-native-ui-datepicker';

import type { Tone } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';
import { useNow } from '@/hooks/useNow';
import { formatWeekdayInitial, parseLocalDate, toLocalDate } from '@/utils/dates';
import { getFirstDayOfWeek } from '@/utils/locale';

import { CalendarDay } from './CalendarDay';
import { Text } from './Text';

/** `month` is `YYYY-MM`, and every date is `YYYY-MM-DD`. */
export interface MonthGridProps {
  month: string;
  selectedDates: readonly string[];
  onDayPress: (date: string) => void;
  markers: Partial<Record<string, readonly Tone[]>>;
  minimumDate?: string;
}

export const DAY_HEIGHT = 46;
const WEEKDAYS_HEIGHT = 28;

/** Counts the cells before the first day of `month` in its week. */
export function countLeadingDays(month: string, firstDayOfWeek: number): number {
  return (dayjs(`${month}-01`).day() - firstDayOfWeek + 7) % 7;
}

function countWeeks(month: string, firstDayOfWeek: number): number {
  const dayCount = dayjs(`${month}-01`).daysInMonth();
  return Math.ceil((countLeadingDays(month, firstDayOfWeek) + dayCount) / 7);
}

export function MonthGrid({
  month,
  selectedDates,
  onDayPress,
  markers,
  minimumDate,
}: MonthGridProps): ReactElement {
  const today = toLocalDate(useNow());
  const firstDayOfWeek = getFirstDayOfWeek();
  // `dates` only selects the month to show. CalendarDay draws the selection.
  const monthAnchor = useMemo(() => [parseLocalDate(`${month}-15`)], [month]);

  // The library keeps the `onChange` of its first render.
  const onDayPressRef = useRef(onDayPress);
  useEffect(() => {
    onDayPressRef.current = onDayPress;
  });

  const components: CalendarComponents = {
    Weekday: (weekday) => (
      <Text variant="overline" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
        {formatWeekdayInitial(weekday.index)}
      </Text>
    ),
    Day: (day) => {
      const date = toLocalDate(day.date);
      return (
        <CalendarDay
          date={date}
          today={today}
          label={day.text}
          isSelected={selectedDates.includes(date)}
          markers={markers[date]}
        />
      );
    },
  };

  return (
    <DatePicker
      // Only this mode reports the pressed day without dayjs's timezone plugin, which is unreliable on Hermes.
      mode="multiple"
      dates={monthAnchor}
      onChange={({ datePressed }) =>
        onDayPressRef.current(toLocalDate(dayjs(datePressed).toDate()))
      }
      minDate={minimumDate}
      hideHeader
      firstDayOfWeek={firstDayOfWeek}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={WEEKDAYS_HEIGHT + countWeeks(month, firstDayOfWeek) * DAY_HEIGHT}
      styles={{ day_cell: { minHeight: DAY_HEIGHT } }}
      components={components}
    />
  );
}
