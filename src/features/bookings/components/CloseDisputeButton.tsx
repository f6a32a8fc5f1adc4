import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { concedeDispute, withdrawDispute } from '@/services/bookings';
import type { Booking } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { getCounterpartyName } from '../counterparty';

const requestsByAction = { concede: concedeDispute, withdraw: withdrawDispute };

interface CloseDisputeButtonProps {
  booking: Booking;
  action: keyof typeof requestsByAction;
}

/** Closes the dispute in the other party's favor, after a confirmation. */
export function CloseDisputeButton({ booking, action }: CloseDisputeButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const mutation = useTransitionMutation({
    mutationFn: () => requestsByAction[action](booking.id),
    successMessage: t(`bookings.dispute.${action}.done`),
    onSuccess: sheet.close,
  });
  const name = getCounterpartyName(booking);
  const fee = formatMoney(booking.feeMinor, booking.currency);

  return (
    <>
      <Button
        label={t(`bookings.dispute.${action}.action`)}
        variant="secondary"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`bookings.dispute.${action}.title`, { name })}
        message={t(`bookings.dispute.${action}.message`, { name, fee })}
        confirmLabel={t(`bookings.dispute.${action}.confirm`, { fee })}
        isDestructive={action === 'concede'}
        isBusy={mutation.isPending}
        onConfirm={mutation.mutate}
      />
    </>
  );
}
