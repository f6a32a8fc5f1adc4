import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, QueryScreen } from '@/components/ui';
import { useJob } from '@/features/jobs/hooks/useJob';
import type { Job, JobAction } from '@/types/api';

interface JobActionScreenProps {
  jobId: string;
  title: string;
  actions: readonly JobAction[];
  refusalTitle: string;
  refusalMessage: string;
  children: (job: Job) => ReactElement;
}

/** Loads a job, and renders `children` if it allows one of `actions`. */
export function JobActionScreen({
  jobId,
  title,
  actions,
  refusalTitle,
  refusalMessage,
  children,
}: JobActionScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useJob(jobId)}
      title={title}
      navigationIcon="close"
      goneTitle={t('jobs.goneTitle')}
      goneMessage={t('jobs.goneMessage')}
    >
      {(job) =>
        actions.some((action) => job.allowedActions.includes(action)) ? (
          children(job)
        ) : (
          <DetailScreen title={title} navigationIcon="close">
            <EmptyState
              icon={Lock}
              tone="neutral"
              title={refusalTitle}
              message={refusalMessage}
              action={{
                label: t('posting.viewJob'),
                onPress: () => router.dismissTo(`/jobs/${jobId}`),
              }}
            />
          </DetailScreen>
        )
      }
    </QueryScreen>
  );
}
