import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Divider, Notice, Overline, Row, Text } from '@/components/ui';
import type { Booking, Dispute } from '@/types/api';
import { formatDate, toLocalDate } from '@/utils/dates';
import { formatInstantTime } from '@/utils/times';

import { hasActiveDispute } from '../bookingStatus';
import { getCounterpartyName } from '../counterparty';
import { CloseDisputeButton } from './CloseDisputeButton';
import { ContestDisputeButton } from './ContestDisputeButton';

interface DisputeCardProps {
  booking: Booking;
  dispute: Dispute;
}

export function DisputeCard({ booking, dispute }: DisputeCardProps): ReactElement {
  const { t } = useTranslation();
  const { role, allowedActions } = booking;
  const isActive = hasActiveDispute(booking);
  const tone = isActive ? 'warning' : 'neutral';
  const name = getCounterpartyName(booking);
  const deadline = t('bookings.dispute.deadline', {
    date: formatDate(toLocalDate(dispute.deadlineAt)),
    time: formatInstantTime(dispute.deadlineAt),
  });

  return (
    <Card variant={isActive ? 'highlighted' : 'plain'}>
      <Row wrap justify="space-between">
        <Overline>{t(`bookings.dispute.title.${role}`, { name })}</Overline>
        <Badge label={t(`bookings.dispute.statuses.${dispute.status}`)} tone={tone} />
      </Row>
      <Column gap="xs">
        <Text variant="heading">{t(`bookings.dispute.reasons.${dispute.reason}`)}</Text>
        {dispute.description ? <Text color="secondary">{dispute.description}</Text> : null}
      </Column>
      {dispute.response ? (
        <Column gap="xs">
          <Text variant="label">{t(`bookings.dispute.response.${role}`, { name })}</Text>
          <Text color="secondary">{dispute.response}</Text>
        </Column>
      ) : null}
      <Divider />
      <Notice tone={tone} icon={isActive ? Clock : CircleCheck}>
        {t(`bookings.dispute.outcomes.${role}.${dispute.status}`, { name, deadline })}
      </Notice>
      {allowedActions.includes('contest_dispute') && <ContestDisputeButton booking={booking} />}
      {allowedActions.includes('concede_dispute') && (
        <CloseDisputeButton booking={booking} action="concede" />
      )}
      {allowedActions.includes('withdraw_dispute') && (
        <CloseDisputeButton booking={booking} action="withdraw" />
      )}
    </Card>
  );
}
