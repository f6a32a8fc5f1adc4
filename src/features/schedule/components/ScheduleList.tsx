import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';
import { getFirstStepAction } from '@/utils/firstStepAction';

import { useScheduleList } from '../hooks/useSchedule';
import { getScheduleGroup } from '../scheduleStatus';
import { ScheduleCard } from './ScheduleCard';

export function ScheduleList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const role = useActiveRole();
  const query = useScheduleList();

  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      keyExtractor={({ job }) => job.id}
      getSectionTitle={({ status }) => t(`schedule.groups.${getScheduleGroup(status)}`)}
      renderItem={(item) => <ScheduleCard item={item} showDate />}
      header={header}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.emptyTitle')}
          message={t(`schedule.emptyMessage.${role}`)}
          action={getFirstStepAction(role)}
        />
      }
    />
  );
}
