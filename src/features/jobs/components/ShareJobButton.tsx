import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import type { Job } from '@/types/api';

import { useShareJob } from '../hooks/useShareJob';

export function ShareJobButton({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const shareJob = useShareJob();
  if (!job.allowedActions.includes('share')) return null;
  return (
    <IconButton icon={Share} accessibilityLabel={t('jobs.share')} onPress={() => shareJob(job)} />
  );
}
