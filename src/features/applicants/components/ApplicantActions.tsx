import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Text } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Job } from '@/types/api';

import type { Applicant } from '../applicantList';
import { DeclineButton } from './DeclineButton';
import { useOpenThread } from '../hooks/useOpenThread';

export interface ApplicantProps {
  job: Job;
  applicant: Applicant;
  onOffer: () => void;
}

export function ApplicantActions({ job, applicant, onOffer }: ApplicantProps): ReactElement {
  const { t } = useTranslation();
  const { openThread, isOpening } = useOpenThread();
  const isCompact = useIsCompactLayout();
  const { performer, application, group, allowedActions } = applicant;
  const name = performer.displayName;
  const canOffer = allowedActions.includes('offer');
  const isAnotherOfferPending = job.status === 'offered' && group !== 'offered';
  const isUnavailable = group === 'applied' && job.allowedActions.includes('offer') && !canOffer;

  return (
    <Row gap="sm" wrap>
      <IconButton
        icon={MessageCircle}
        accessibilityLabel={t('applicants.message', { name })}
        isBusy={isOpening}
        onPress={() =>
          openThread(
            application
              ? { threadId: application.threadId }
              : { jobId: job.id, performerId: performer.id },
          )
        }
      />
      {allowedActions.includes('decline') && <DeclineButton jobId={job.id} applicant={applicant} />}
      {(canOffer || isAnotherOfferPending) && (
        <Button
          label={isCompact ? t('applicants.compactOffer') : t('applicants.offer')}
          accessibilityLabel={t('applicants.offerLabel', { name })}
          size="small"
          flex
          disabled={!canOffer}
          onPress={onOffer}
        />
      )}
      {isUnavailable && (
        <Text variant="caption" align="right" style={{ flexGrow: 1 }}>
          {t('applicants.unavailable')}
        </Text>
      )}
      {group === 'offered' && job.offerId && (
        <Button
          label={t('applicants.viewOffer')}
          size="small"
          flex
          onPress={() => router.navigate(`/offers/${job.offerId}`)}
        />
      )}
      {group === 'booked' && job.bookingId && (
        <Button
          label={t('applicants.viewBooking')}
          size="small"
          flex
          onPress={() => router.navigate(`/bookings/${job.bookingId}`)}
        />
      )}
    </Row>
  );
}
