import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Job } from '@/types/api';

export function ConflictNotice({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  if (!job.scheduleConflict) return null;
  return (
    <Notice variant="filled" icon={CalendarX}>
      {t(`jobs.conflicts.${job.scheduleConflict}`)}
    </Notice>
  );
}
