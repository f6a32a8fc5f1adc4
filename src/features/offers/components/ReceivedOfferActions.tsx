import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, Row, showToast } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { Offer } from '@/types/api';
import { openFeed } from '@/utils/navigation';
import { getFirstName } from '@/utils/text';

import { useOfferAction } from '../hooks/useOfferAction';

interface ReceivedOfferActionsProps {
  offer: Offer;
  isAccepting: boolean;
  onAccept: () => void;
}

export function ReceivedOfferActions({
  offer,
  isAccepting,
  onAccept,
}: ReceivedOfferActionsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const declineSheet = useDisclosure();
  const decline = useOfferAction('decline', {
    onSuccess: () => showToast({ message: t('offers.performer.declined') }),
  });
  const name = getFirstName(offer.job.booker.displayName);
  const canAccept = offer.allowedActions.includes('accept');

  if (offer.status === 'accepted') {
    return (
      <Button
        label={t('offers.viewBooking')}
        onPress={() => router.replace(`/bookings/${offer.bookingId}`)}
      />
    );
  }
  if (offer.status !== 'pending') {
    return <Button label={t('offers.performer.findWork')} onPress={openFeed} />;
  }

  return (
    <>
      {offer.paymentStatus !== 'held' && <Notice>{t('offers.performer.unpaid', { name })}</Notice>}
      <Row gap="sm" align="stretch" wrap>
        {offer.allowedActions.includes('decline') && (
          <Button
            label={t('offers.performer.decline')}
            variant="secondary"
            flex={isLargeText}
            disabled={isAccepting}
            onPress={declineSheet.open}
          />
        )}
        <Button
          label={t('offers.performer.accept')}
          icon={Check}
          flex
          disabled={!canAccept}
          isBusy={isAccepting}
          onPress={onAccept}
        />
      </Row>
      <ConfirmSheet
        isOpen={declineSheet.isOpen}
        onClose={declineSheet.close}
        title={t('offers.performer.declineTitle')}
        message={t('offers.performer.declineMessage', { name })}
        confirmLabel={t('offers.performer.confirmDecline')}
        cancelLabel={t('offers.performer.keep')}
        isDestructive
        isBusy={decline.isPending}
        onConfirm={() => decline.mutate(offer.id)}
      />
    </>
  );
}
