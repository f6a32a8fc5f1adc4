import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobCard } from '@/components/JobCard';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScheduleItem } from '@/types/api';
import { getFirstName } from '@/utils/text';
import { formatTime } from '@/utils/times';

import { getScheduleItemHref } from '../scheduleItems';
import { ScheduleBadge } from './ScheduleBadge';

interface ScheduleCardProps {
  item: ScheduleItem;
  showDate?: boolean;
}

export function ScheduleCard({ item, showDate }: ScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const { job, status } = item;
  const hasBothRoles = useCurrentUser().roles.length > 1;

  function getDetail(): string | null {
    if (status === 'open') return t('schedule.applicantCount', { count: item.applicantCount });
    if (item.performerName) {
      return t('schedule.performer', { name: getFirstName(item.performerName) });
    }
    if (item.role === 'booker') return hasBothRoles ? t('schedule.ownJob') : null;
    if (status === 'booked' && job.arrivalTime) {
      return t('schedule.arrival', { time: formatTime(job.arrivalTime) });
    }
    return null;
  }

  return (
    <JobCard
      job={job}
      feeMinor={item.feeMinor}
      showDate={showDate}
      detail={getDetail()}
      badge={<ScheduleBadge status={status} />}
      badgeLabel={t(`schedule.statuses.${status}`)}
      onPress={() => router.navigate(getScheduleItemHref(item))}
    />
  );
}
