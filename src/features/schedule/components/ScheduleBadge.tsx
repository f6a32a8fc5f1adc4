import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ScheduleStatus } from '@/types/api';

import { scheduleStatusVisuals } from '../scheduleStatus';

/** Every `JobStatus` is also a `ScheduleStatus`. */
export function ScheduleBadge({ status }: { status: ScheduleStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`schedule.statuses.${status}`)} {...scheduleStatusVisuals[status]} />;
}
