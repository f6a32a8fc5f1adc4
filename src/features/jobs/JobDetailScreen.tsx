import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, DetailScreen, QueryBoundary, QueryScreen } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import { useApplicants } from '@/features/applicants/hooks/useApplicants';
import { useActiveRole } from '@/hooks/useActiveRole';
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
  const bookerId = (query.data ?? summary)?.bookerId;
  const isOwnJob = bookerId === user.id;
  // These requests run in parallel with the job's, so an unknown job is presumed to be a booker's own.
  const isBooker = useActiveRole() === 'booker';
  const applicantsResult = useApplicants(jobId, { enabled: bookerId ? isOwnJob : isBooker });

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
