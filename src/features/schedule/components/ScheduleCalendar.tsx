import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthCalendar, Overline, PagedList, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { UnavailableDateSwitch } from '@/features/availability/components/UnavailableDateSwitch';
import { useUnavailableDates } from '@/features/availability/hooks/useUnavailableDates';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { formatDayHeading, toLocalDate, toLocalMonth } from '@/utils/dates';

import { useScheduleMonth } from '../hooks/useSchedule';
import { buildMarkers, UNAVAILABLE_DATE_TONE } from '../scheduleItems';
import { scheduleStatusVisuals } from '../scheduleStatus';
import { ScheduleCard } from './ScheduleCard';

const LEGEND_STATUSES = ['booked', 'offered', 'applied', 'open'] as const;

export function ScheduleCalendar({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = toLocalDate(now);
  const [selectedDate = today, setSelectedDate] = useState<string>();
  const month = toLocalMonth(selectedDate);
  const isPerformer = useCurrentUser().roles.includes('performer');
  const query = useScheduleMonth(month);
  const unavailableDates = useUnavailableDates().data?.filter((date) => date.startsWith(month));

  const items = query.data ?? [];
  const selectedItems = items.filter(({ job }) => job.date === selectedDate);
  const isBooked = selectedItems.some(
    ({ role, status }) => role === 'performer' && status === 'booked',
  );
  const canSetUnavailable = isPerformer && selectedDate >= today && !isBooked;
  const markers = buildMarkers(items, unavailableDates);
  const visibleTones = Object.values(markers).flat();
  const legend: { tone: Tone; label: string }[] = [
    ...LEGEND_STATUSES.map((status) => ({
      tone: scheduleStatusVisuals[status].tone,
      label: t(`schedule.statuses.${status}`),
    })),
    { tone: 'neutral', label: t('schedule.legend.closed') },
    { tone: UNAVAILABLE_DATE_TONE, label: t('schedule.legend.unavailable') },
  ];

  function changeMonth(nextMonth: string): void {
    setSelectedDate(today.startsWith(nextMonth) ? undefined : `${nextMonth}-01`);
  }

  return (
    <PagedList
      query={query}
      items={selectedItems}
      keyExtractor={({ job }) => job.id}
      renderItem={(item) => <ScheduleCard item={item} />}
      header={
        <>
          {header}
          <MonthCalendar
            month={month}
            onMonthChange={changeMonth}
            selectedDates={[selectedDate]}
            onDayPress={setSelectedDate}
            markers={markers}
            legend={legend.filter(({ tone }) => visibleTones.includes(tone))}
          />
          <Overline>{formatDayHeading(selectedDate, now)}</Overline>
        </>
      }
      emptyState={
        <Text color="secondary" style={styles.emptyDay}>
          {t('schedule.emptyDay')}
        </Text>
      }
      footer={canSetUnavailable && <UnavailableDateSwitch date={selectedDate} />}
    />
  );
}

const styles = StyleSheet.create({
  emptyDay: { marginBottom: spacing.md },
});
