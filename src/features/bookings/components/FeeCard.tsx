import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, StepProgress, Text } from '@/components/ui';
import { getPaymentBadge } from '@/features/payments/paymentStatus';
import { useNow } from '@/hooks/useNow';
import type { Booking } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { hasActiveDispute } from '../bookingStatus';
import { getFeeProgress } from '../feeProgress';

export function FeeCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const fee = formatMoney(booking.feeMinor, booking.currency);
  const badge = getPaymentBadge({
    status: booking.paymentStatus,
    settlementType: booking.settlementType,
    disputed: hasActiveDispute(booking),
  });

  return (
    <Card
      accessibilityLabel={t('bookings.fee.label', { fee, status: badge.label })}
      onPress={() => router.navigate(`/payments/${booking.paymentId}`)}
    >
      <Row>
        <Column gap="none" flex>
          <Text variant="overline">{t(`bookings.fee.title.${booking.role}`)}</Text>
          <Text variant="heading">{fee}</Text>
        </Column>
        <Badge {...badge} />
      </Row>
      <StepProgress {...getFeeProgress(booking, now)} tone={badge.tone} />
    </Card>
  );
}
