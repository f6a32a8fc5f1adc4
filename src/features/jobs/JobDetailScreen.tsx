import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { BookerJobDetail } from './components/BookerJobDetail';
import { PerformerJobDetail } from './components/PerformerJobDetail';
import { useJob } from './hooks/useJob';

export function JobDetailScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useJob(jobId);

  return (
    <QueryScreen
      query={query}
      title={t('jobs.title')}
      goneTitle={t('jobs.goneTitle')}
      goneMessage={t('jobs.goneMessage')}
    >
      {(job) =>
        job.bookerId === user.id ? (
          <BookerJobDetail key={job.id} job={job} onRefresh={query.refetch} />
        ) : (
          <PerformerJobDetail key={job.id} job={job} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
