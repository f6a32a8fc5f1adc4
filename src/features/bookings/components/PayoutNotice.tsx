import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Booking } from '@/types/api';

import { getCounterpartyName } from '../counterparty';

/** Prompts the performer for payout details from the confirmation on, so that no release has to wait. */
export function PayoutNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { payoutAccountId } = useCurrentUser();
  const isReleaseExpected = booking.paymentStatus === 'held' && booking.settlementType !== 'refund';

  if (booking.role === 'performer' && isReleaseExpected && !payoutAccountId) {
    const action = {
      label: t('bookings.fee.payoutAction'),
      onPress: () => router.navigate('/payments/payout-account'),
    };
    return (
      <Notice variant="filled" icon={Landmark} action={action}>
        {t('bookings.fee.payoutPrompt')}
      </Notice>
    );
  }
  if (booking.role === 'booker' && booking.awaitingPayoutAccount) {
    return (
      <Notice tone="neutral" icon={Landmark}>
        {t('bookings.fee.awaitingPayout', { name: getCounterpartyName(booking) })}
      </Notice>
    );
  }
  return null;
}
