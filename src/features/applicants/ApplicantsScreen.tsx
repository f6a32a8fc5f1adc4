import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSkeleton,
  DetailScreen,
  EmptyState,
  IconButton,
  PagedList,
  QueryScreen,
} from '@/components/ui';
import { useJob } from '@/features/jobs/hooks/useJob';
import { useShareJob } from '@/features/jobs/hooks/useShareJob';
import { OfferSheet } from '@/features/offers/components/OfferSheet';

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
  const { draft, openDraft, closeDraft, isRecipientUnavailable } = useOfferDraft(
    applicants,
    isFresh ? requestedPerformerId : undefined,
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
          ? { label: t('applicants.share'), onPress: () => shareJob(job) }
          : undefined;
        return (
          <DetailScreen
            title={t('applicants.title')}
            isScrollable={false}
            headerRight={
              shareAction && (
                <IconButton
                  icon={Share}
                  accessibilityLabel={shareAction.label}
                  onPress={shareAction.onPress}
                />
              )
            }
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
