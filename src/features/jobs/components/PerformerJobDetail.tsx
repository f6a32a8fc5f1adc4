import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, Notice } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import type { Tone } from '@/constants/theme';
import { ModerationSheet } from '@/features/moderation/components/ModerationSheet';
import { PushPermissionPrompt } from '@/features/notifications/components/PushPermissionPrompt';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Job, ScheduleStatus } from '@/types/api';
import { goBack } from '@/utils/navigation';
import { getFirstName } from '@/utils/text';

import { getPerformerState, type PerformerState } from '../jobState';
import { ApplySheet } from './ApplySheet';
import { BookerCard } from './BookerCard';
import { ConflictNotice } from './ConflictNotice';
import { JobAddress } from './JobAddress';
import { JobBriefing } from './JobBriefing';
import { JobHeader } from './JobHeader';
import { PerformerFooter } from './PerformerFooter';
import { ShareJobButton } from './ShareJobButton';
import { WithdrawSheet } from './WithdrawSheet';

interface PerformerJobDetailProps {
  job: Job;
  onRefresh: () => unknown;
}

const stateVisuals: Record<PerformerState, { tone: Tone; status?: ScheduleStatus }> = {
  applied: { tone: 'info', status: 'applied' },
  offered: { tone: 'warning', status: 'offered' },
  booked: { tone: 'success', status: 'booked' },
  completed: { tone: 'success', status: 'completed' },
  declined: { tone: 'neutral', status: 'declined' },
  filled: { tone: 'neutral' },
  cancelled: { tone: 'neutral', status: 'cancelled' },
  expired: { tone: 'neutral', status: 'expired' },
  closed: { tone: 'neutral' },
};

export function PerformerJobDetail({ job, onRefresh }: PerformerJobDetailProps): ReactElement {
  const { t } = useTranslation();
  const applySheet = useDisclosure();
  const withdrawSheet = useDisclosure();
  const moderationSheet = useDisclosure();
  const { booker, application } = job;
  const state = getPerformerState(job);
  const visual = state ? stateVisuals[state] : undefined;
  const isDeclinedByOtherBooking = state === 'filled' && application?.status === 'declined';

  return (
    <DetailScreen
      title={t('jobs.title')}
      tint={visual?.tone ?? actKindVisuals[job.actKind].tone}
      headerRight={<ShareJobButton job={job} />}
      onRefresh={onRefresh}
      footer={
        <PerformerFooter job={job} onApply={applySheet.open} onWithdraw={withdrawSheet.open} />
      }
    >
      <JobHeader job={job} status={isDeclinedByOtherBooking ? 'declined' : visual?.status} />
      {state ? (
        <Notice variant="filled" tone={visual?.tone}>
          {t(`jobs.performerStates.${state}`, { name: getFirstName(booker.displayName) })}
        </Notice>
      ) : (
        <ConflictNotice job={job} />
      )}
      {state === 'applied' && <PushPermissionPrompt />}
      <BookerCard booker={booker} />
      <JobBriefing job={job} />
      <JobAddress venue={job.venueSnapshot} />
      {!booker.deleted && (
        <Button
          variant="ghost"
          icon={Flag}
          label={t('jobs.moderate')}
          onPress={moderationSheet.open}
        />
      )}

      <ApplySheet job={job} isOpen={applySheet.isOpen} onClose={applySheet.close} />
      {application && (
        <WithdrawSheet
          applicationId={application.id}
          bookerName={getFirstName(booker.displayName)}
          isOpen={withdrawSheet.isOpen}
          onClose={withdrawSheet.close}
        />
      )}
      <ModerationSheet
        user={booker}
        jobId={job.id}
        isOpen={moderationSheet.isOpen}
        onClose={moderationSheet.close}
        onBlocked={job.bookingId ? undefined : goBack}
      />
    </DetailScreen>
  );
}
