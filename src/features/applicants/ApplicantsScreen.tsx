import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, DetailScreen, EmptyState, PagedList, QueryScreen } from '@/components/ui';
import { ShareJobButton } from '@/features/jobs/components/ShareJobButton';
import { useJob } from '@/features/jobs/hooks/useJob';
import { useShareJob } from '@/features/jobs/hooks/useShareJob';
import { OfferSheet } from '@/features/offers/components/OfferSheet';
import { useProfile } from '@/features/profile/hooks/useProfile';

import type { Applicant } from './applicantList';
import { ApplicantCard } from './components/ApplicantCard';
import { ApplicantsHeader } from './components/ApplicantsHeader';
import { useApplicants } from './hooks/useApplicants';
import { useOfferDraft } from './hooks/useOfferDraft';

interface ApplicantsScreenProps {
  jobId: string;
  /** Opens the offer sheet for this performer once the list has loaded. */
  requestedPerformerId?: string;
}

export function ApplicantsScreen({
  jobId,
  requestedPerformerId,
}: ApplicantsScreenProps): ReactElement {
  const { t } = useTranslation();
  const shareJob = useShareJob();
  const jobQuery = useJob(jobId);
  const { query, applicants, isFresh } = useApplicants(jobId);
  const profileQuery = useProfile(requestedPerformerId);
  const canOffer = jobQuery.data?.allowedActions.includes('offer');
  const isLoaded = isFresh && profileQuery.isFetchedAfterMount && !jobQuery.isPending;
  const { draft, openDraft, closeDraft, isRecipientUnavailable } = useOfferDraft(
    applicants,
    requestedPerformerId && isLoaded
      ? { id: requestedPerformerId, profile: canOffer ? profileQuery.data : undefined }
      : undefined,
  );

  function getSectionTitle({ group }: Applicant): string {
    const count = applicants.filter((applicant) => applicant.group === group).length;
    return t(`applicants.groups.${group}`, { count });
  }

  return (
    <QueryScreen
      query={jobQuery}
      title={t('applicants.title')}
      goneTitle={t('applicants.goneTitle')}
      skeleton={<CardSkeleton />}
    >
      {(job) => {
        const shareAction = job.allowedActions.includes('share')
          ? { label: t('jobs.share'), onPress: () => shareJob(job) }
          : undefined;
        return (
          <DetailScreen
            title={t('applicants.title')}
            isScrollable={false}
            headerRight={<ShareJobButton job={job} />}
          >
            <PagedList
              query={{
                ...query,
                refetch: () => Promise.all([query.refetch(), jobQuery.refetch()]),
              }}
              items={applicants}
              keyExtractor={({ performer }) => performer.id}
              getSectionTitle={getSectionTitle}
              header={
                <ApplicantsHeader job={job} isRecipientUnavailable={isRecipientUnavailable} />
              }
              renderItem={(applicant) => (
                <ApplicantCard
                  job={job}
                  applicant={applicant}
                  onOffer={() => openDraft(applicant.performer.id)}
                />
              )}
              emptyState={
                job.status === 'open' ? (
                  <EmptyState
                    icon={Users}
                    title={t('applicants.empty.title')}
                    message={t('applicants.empty.message')}
                    action={shareAction}
                  />
                ) : (
                  <EmptyState
                    icon={Users}
                    tone="neutral"
                    title={t('applicants.empty.closedTitle')}
                    message={t('applicants.empty.closedMessage')}
                  />
                )
              }
            />
            {draft && (
              <OfferSheet key={draft.recipient.id} job={job} {...draft} onClose={closeDraft} />
            )}
          </DetailScreen>
        );
      }}
    </QueryScreen>
  );
}
