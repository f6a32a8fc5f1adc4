import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, TabScreen } from '@/components/ui';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';

import { ScheduleCalendar } from './components/ScheduleCalendar';
import { ScheduleList } from './components/ScheduleList';
import { useCurrentMonth, useScheduleMonth } from './hooks/useSchedule';
import { isBookingItem } from './scheduleItems';

const VIEWS = ['list', 'calendar'] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const bookingCount = useScheduleMonth(useCurrentMonth()).data?.filter(isBookingItem).length;
  const viewControl = (
    <SegmentedControl
      accessibilityLabel={t('schedule.viewLabel')}
      options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <TabScreen
      overline={
        bookingCount
          ? t('schedule.bookedThisMonth', { count: bookingCount })
          : t('schedule.overline')
      }
      title={t('schedule.title')}
      headerRight={<NotificationBell />}
      isScrollable={false}
    >
      {view === 'list' ? (
        <ScheduleList header={viewControl} />
      ) : (
        <ScheduleCalendar header={viewControl} />
      )}
    </TabScreen>
  );
}
