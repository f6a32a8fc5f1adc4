import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Payment } from '@/types/api';

import { needsPayoutAccount } from '../paymentStatus';

export function ReceiptAction({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();

  if (needsPayoutAccount(payment)) {
    return (
      <Button
        label={t('payments.payoutAccount.add')}
        onPress={() => router.navigate('/payments/payout-account')}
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
        router.navigate(hasBooking ? `/bookings/${payment.bookingId}` : `/jobs/${payment.jobId}`)
      }
    />
  );
}
