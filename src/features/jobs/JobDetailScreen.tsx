import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, DetailScreen, QueryBoundary, QueryScreen } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import { useApplicants } from '@/features/applicants/hooks/useApplicants';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { findCachedJobSummary } from './cachedJobSummary';
import { BookerJobDetail } from './components/BookerJobDetail';
import { JobHeader } from './components/JobHeader';
import { PerformerJobDetail } from './components/PerformerJobDetail';
import { useJob } from './hooks/useJob';

export function JobDetailScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useJob(jobId);
  const boundaryProps = {
    query,
    goneTitle: t('jobs.goneTitle'),
    goneMessage: t('jobs.goneMessage'),
  };
  const summary = query.data ? undefined : findCachedJobSummary(jobId);
  const isOwnJob = (query.data ?? summary)?.bookerId === user.id;
  // With a cached summary, these requests run in parallel with the job's.
  const applicantsResult = useApplicants(jobId, { enabled: isOwnJob });

  if (summary) {
    return (
      <DetailScreen title={t('jobs.title')} tint={actKindVisuals[summary.actKind].tone}>
        <JobHeader job={summary} />
        <QueryBoundary {...boundaryProps} skeleton={<CardSkeleton count={2} />}>
          {() => null}
        </QueryBoundary>
      </DetailScreen>
    );
  }

  return (
    <QueryScreen {...boundaryProps} title={t('jobs.title')}>
      {(job) =>
        isOwnJob ? (
          <BookerJobDetail
            key={job.id}
            job={job}
            applicantsResult={applicantsResult}
            onRefresh={query.refetch}
          />
        ) : (
          <PerformerJobDetail key={job.id} job={job} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
