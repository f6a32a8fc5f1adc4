import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailScreen,
  MonthCalendar,
  QueryBoundary,
  RowGroup,
  SectionHeading,
  showToast,
  Text,
} from '@/components/ui';
import { useCurrentMonth, useScheduleMonth } from '@/features/schedule/hooks/useSchedule';
import { buildMarkers, UNAVAILABLE_DATE_TONE } from '@/features/schedule/scheduleItems';
import { scheduleStatusVisuals } from '@/features/schedule/scheduleStatus';
import { useNow } from '@/hooks/useNow';
import { formatDate, toLocalDate } from '@/utils/dates';

import { DateRangeRow } from './components/DateRangeRow';
import { groupConsecutiveDates } from './dateRanges';
import { useSetUnavailableDates, useUnavailableDates } from './hooks/useUnavailableDates';

export function UnavailableDatesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(useNow());
  const currentMonth = useCurrentMonth();
  const [month = currentMonth, setMonth] = useState<string>();
  const query = useUnavailableDates();
  const { mutate } = useSetUnavailableDates();
  const bookedItems =
    useScheduleMonth(month).data?.filter(
      ({ role, status }) => role === 'performer' && status === 'booked',
    ) ?? [];

  function toggleDate(date: string): void {
    const isUnavailable = !query.data?.includes(date);
    if (isUnavailable && bookedItems.some(({ job }) => job.date === date)) {
      showToast({
        message: t('availability.bookingConflict', { date: formatDate(date) }),
        tone: 'warning',
      });
    }
    mutate({ dates: [date], isUnavailable });
  }

  return (
    <DetailScreen title={t('availability.title')} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {(dates) => (
          <>
            <Text color="secondary">{t('availability.introduction')}</Text>
            <MonthCalendar
              month={month}
              onMonthChange={setMonth}
              minimumDate={today}
              selectedDates={dates}
              onDayPress={toggleDate}
              markers={buildMarkers(bookedItems, dates)}
              legend={[
                { tone: UNAVAILABLE_DATE_TONE, label: t('schedule.legend.unavailable') },
                { tone: scheduleStatusVisuals.booked.tone, label: t('schedule.statuses.booked') },
              ]}
            />
            <SectionHeading title={t('availability.upcoming')} />
            {dates.length === 0 && <Text color="secondary">{t('availability.empty')}</Text>}
            <RowGroup>
              {groupConsecutiveDates(dates).map((range) => (
                <DateRangeRow
                  key={range.firstDate}
                  range={range}
                  onRemove={() => mutate({ dates: range.dates, isUnavailable: false })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
