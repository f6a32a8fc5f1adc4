import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, Button, DetailScreen, Notice, Row } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import type { ApplicantsResult } from '@/features/applicants/hooks/useApplicants';
import { PushPermissionPrompt } from '@/features/notifications/components/PushPermissionPrompt';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import type { Job } from '@/types/api';
import { getFirstName } from '@/utils/text';

import { getEngagementAction } from '../engagementAction';
import { useShareJob } from '../hooks/useShareJob';
import { getBookerState } from '../jobState';
import { ApplicantsPreview } from './ApplicantsPreview';
import { CancelJobSheet } from './CancelJobSheet';
import { JobAddress } from './JobAddress';
import { JobBriefing } from './JobBriefing';
import { JobHeader } from './JobHeader';
import { ShareJobButton } from './ShareJobButton';

interface BookerJobDetailProps {
  job: Job;
  applicantsResult: ApplicantsResult;
  onRefresh: () => unknown;
}

export function BookerJobDetail({
  job,
  applicantsResult,
  onRefresh,
}: BookerJobDetailProps): ReactElement {
  const { t } = useTranslation();
  const shareJob = useShareJob();
  const cancelSheet = useDisclosure();
  const { query, applicants } = applicantsResult;
  const state = getBookerState(job, useNow());
  const { allowedActions } = job;
  const canEdit = allowedActions.includes('edit') || allowedActions.includes('edit_notes');
  const bookedPerformer = applicants.find(({ group }) => group === 'booked')?.performer;

  const duplicateAction = {
    label: t('jobs.duplicate'),
    onPress: () => router.navigate({ pathname: '/jobs/new', params: { duplicateJobId: job.id } }),
  };
  const hiringAction = applicants.some((applicant) => applicant.allowedActions.includes('offer'))
    ? { label: t('jobs.chooseCover'), onPress: () => router.navigate(`/jobs/${job.id}/applicants`) }
    : allowedActions.includes('share') && {
        label: t('jobs.sharePrompt'),
        onPress: () => shareJob(job),
      };
  const primaryAction = getEngagementAction(job) || hiringAction || duplicateAction;

  return (
    <DetailScreen
      title={t('jobs.title')}
      tint={actKindVisuals[job.actKind].tone}
      headerRight={<ShareJobButton job={job} />}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      footer={<Button {...primaryAction} />}
    >
      <JobHeader job={job} status={job.status} />
      {state && (
        <Notice variant="filled" tone={state === 'offered' ? 'warning' : 'neutral'}>
          {t(`jobs.bookerStates.${state}`)}
        </Notice>
      )}
      {(canEdit || primaryAction !== duplicateAction) && (
        <Row gap="sm">
          {canEdit && (
            <ActionTile
              icon={Pencil}
              label={t('jobs.edit')}
              onPress={() => router.navigate(`/jobs/${job.id}/edit`)}
            />
          )}
          {primaryAction !== duplicateAction && <ActionTile icon={Repeat} {...duplicateAction} />}
          {allowedActions.includes('cancel') && (
            <ActionTile icon={CircleX} label={t('jobs.cancel.action')} onPress={cancelSheet.open} />
          )}
        </Row>
      )}
      <ApplicantsPreview job={job} query={query} applicants={applicants} />
      {job.status === 'open' && <PushPermissionPrompt />}
      <JobBriefing job={job} />
      <JobAddress venue={job.venueSnapshot} />

      <CancelJobSheet
        job={job}
        performerName={bookedPerformer && getFirstName(bookedPerformer.displayName)}
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
      />
    </DetailScreen>
  );
}
