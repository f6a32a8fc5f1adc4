import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserRow } from '@/components/UserRow';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useOpenThread } from '@/features/chat/hooks/useOpenThread';
import type { Job } from '@/types/api';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

import type { Applicant } from '../applicantList';
import { ApplicantBadge } from './ApplicantBadge';
import { DeclineButton } from './DeclineButton';

interface ApplicantCardProps {
  job: Job;
  applicant: Applicant;
  onOffer: () => void;
}

export function ApplicantCard({ job, applicant, onOffer }: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const { openThread, isOpening } = useOpenThread();
  const { performer, application, group, allowedActions } = applicant;
  const name = performer.displayName;
  const isUnavailable =
    group === 'applied' &&
    job.allowedActions.includes('offer') &&
    !allowedActions.includes('offer');
  const identity = (
    <UserRow
      user={performer}
      trailing={<ApplicantBadge applicant={applicant} />}
      onPress={() => router.push(`/users/${performer.id}`)}
    />
  );

  if (group === 'closed') return <Card>{identity}</Card>;

  return (
    <Card variant={group === 'offered' ? 'highlighted' : 'plain'}>
      {identity}
      <Column gap="xs">
        {application?.message ? (
          <Text color="secondary" numberOfLines={6}>
            {application.message}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {joinDetails([
            formatActs(performer),
            t('applicants.completedCount', { count: performer.completedBookingCount }),
            t('applicants.cancelledCount', { count: performer.cancelledBookingCount }),
          ])}
        </Text>
      </Column>
      <Row gap="sm">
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
        {allowedActions.includes('decline') && (
          <DeclineButton jobId={job.id} applicant={applicant} />
        )}
        {allowedActions.includes('offer') && (
          <Button
            label={t('applicants.offer')}
            accessibilityLabel={t('applicants.offerLabel', { name })}
            size="small"
            flex
            onPress={onOffer}
          />
        )}
        {isUnavailable && (
          <Text variant="caption" align="right" flex>
            {t('applicants.unavailable')}
          </Text>
        )}
        {group === 'offered' && job.offerId && (
          <Button
            label={t('applicants.viewOffer')}
            size="small"
            flex
            onPress={() => router.push(`/offers/${job.offerId}`)}
          />
        )}
        {group === 'booked' && job.bookingId && (
          <Button
            label={t('applicants.viewBooking')}
            size="small"
            flex
            onPress={() => router.push(`/bookings/${job.bookingId}`)}
          />
        )}
      </Row>
    </Card>
  );
}
