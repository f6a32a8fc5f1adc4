import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Column,
  DetailScreen,
  IconButton,
  Notice,
  QueryScreen,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import type { Payment } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { invalidatePaymentQueries, usePayment } from './hooks/usePayments';
import { describePayment, getPaymentBadge, needsPayoutAccount } from './paymentStatus';
import { formatReceiptText, listReceiptDetails } from './receiptDetails';

function ReceiptAction({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();

  if (needsPayoutAccount(payment)) {
    return (
      <Button
        label={t('payments.payoutAccount.add')}
        onPress={() => router.push('/payments/payout-account')}
      />
    );
  }
  // A payment gains its payee when the booking is confirmed.
  const hasBooking = payment.payeeName !== undefined;
  return (
    <Button
      variant="secondary"
      label={t(hasBooking ? 'payments.receipt.viewBooking' : 'payments.receipt.viewJob')}
      onPress={() =>
        router.push(hasBooking ? `/bookings/${payment.bookingId}` : `/jobs/${payment.jobId}`)
      }
    />
  );
}

function Receipt({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useDependencies();
  const badge = getPaymentBadge(payment);

  return (
    <DetailScreen
      title={t('payments.receipt.title')}
      tint={badge.tone}
      onRefresh={invalidatePaymentQueries}
      headerRight={
        <IconButton
          icon={Share}
          accessibilityLabel={t('payments.receipt.share')}
          onPress={() => shareText(formatReceiptText(payment))}
        />
      }
      footer={<ReceiptAction payment={payment} />}
    >
      <Column gap="sm" align="center" style={styles.summary}>
        <Badge {...badge} />
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(payment.amountMinor, payment.currency)}
        </Text>
        <Text color="secondary" align="center">
          {describePayment(payment)}
        </Text>
      </Column>
      <RowGroup>
        {listReceiptDetails(payment).map(({ label, value }) => (
          <Row key={label} accessible align="flex-start" gap="xl" style={styles.detail}>
            <Text color="secondary">{label}</Text>
            <Text selectable align="right" flex>
              {value}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {badge.tone === 'success' && (
        <Notice tone="neutral" icon={ShieldCheck}>
          {t('payments.receipt.noCommission')}
        </Notice>
      )}
    </DetailScreen>
  );
}

export function ReceiptScreen({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePayment(paymentId);

  return (
    <QueryScreen title={t('payments.receipt.title')} query={query}>
      {(payment) => <Receipt payment={payment} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.lg },
  detail: { paddingVertical: spacing.sm },
});
