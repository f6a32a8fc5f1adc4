import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, showToast } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Offer } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { getFirstName } from '@/utils/text';

import { useOfferAction } from '../hooks/useOfferAction';
import { usePayOffer } from '../hooks/usePayOffer';

export function SentOfferActions({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();

  if (offer.allowedActions.length > 0) return <PendingOfferActions offer={offer} />;
  if (offer.status === 'accepted') {
    return (
      <Button
        label={t('offers.viewBooking')}
        onPress={() => router.replace(`/bookings/${offer.bookingId}`)}
      />
    );
  }
  if (offer.job.allowedActions.includes('offer')) {
    return (
      <Button
        label={t('offers.booker.offerAgain')}
        onPress={() => router.dismissTo(`/jobs/${offer.jobId}/applicants`)}
      />
    );
  }
  return (
    <Button
      label={t('offers.viewJob')}
      variant="secondary"
      onPress={() => router.dismissTo(`/jobs/${offer.jobId}`)}
    />
  );
}

function PendingOfferActions({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const cancelSheet = useDisclosure();
  const payment = usePayOffer();
  const cancellation = useOfferAction('cancel', {
    onSuccess: () => showToast({ message: t('offers.booker.cancel.done') }),
  });
  const name = getFirstName(offer.performer.displayName);
  const fee = formatMoney(offer.feeMinor, offer.currency);
  const canPay = offer.allowedActions.includes('pay');
  const scope = offer.queue ? 'queue' : 'single';

  return (
    <>
      {canPay && (
        <>
          {offer.paymentFailureReason ? (
            <Notice variant="filled" tone="danger">
              {t('offers.booker.paymentFailed', { name, reason: offer.paymentFailureReason })}
            </Notice>
          ) : (
            <Notice>{t('offers.booker.unpaid', { name })}</Notice>
          )}
          <Button
            label={
              offer.paymentStatus === 'failed'
                ? t('offers.booker.retryPayment')
                : t('offers.booker.pay', { fee })
            }
            isBusy={payment.isPending}
            onPress={() => payment.mutate(offer.id)}
          />
        </>
      )}
      {offer.allowedActions.includes('cancel') && (
        <Button
          label={t(`offers.booker.cancel.${scope}.action`)}
          variant={canPay ? 'ghost' : 'secondary'}
          onPress={cancelSheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t(`offers.booker.cancel.${scope}.title`)}
        message={t('offers.booker.cancel.message', { name })}
        confirmLabel={t(`offers.booker.cancel.${scope}.confirm`)}
        cancelLabel={t('offers.booker.cancel.keep')}
        isDestructive
        isBusy={cancellation.isPending}
        onConfirm={() => cancellation.mutate(offer.id)}
      >
        <Notice variant="filled" tone="success" icon={Undo2}>
          {offer.paymentStatus === 'held'
            ? t('offers.booker.cancel.refund', { fee })
            : t('offers.booker.cancel.noCharge')}
        </Notice>
      </ConfirmSheet>
    </>
  );
}
