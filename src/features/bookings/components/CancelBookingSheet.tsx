import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice, type SheetControlProps } from '@/components/ui';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { cancelBooking } from '@/services/bookings';
import type { Booking, UserSummary } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { getFirstName } from '@/utils/text';

import { getCounterpartyName } from '../counterparty';
import { ReplacementPicker } from './ReplacementPicker';

export function CancelBookingSheet({
  booking,
  ...sheetProps
}: SheetControlProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [replacement, setReplacement] = useState<UserSummary | null>(null);
  const cancellation = useTransitionMutation({
    mutationFn: () => cancelBooking(booking.id, { suggestedPerformerId: replacement?.id }),
    successMessage: t('bookings.cancel.done'),
    onSuccess: sheetProps.onClose,
  });
  const name = getCounterpartyName(booking);
  const replacementName = replacement && getFirstName(replacement.displayName);

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message', { name })}
      confirmLabel={
        replacementName
          ? t('bookings.cancel.confirmWithSuggestion', { name: replacementName })
          : t('bookings.cancel.confirm')
      }
      cancelLabel={t('bookings.cancel.keep')}
      isDestructive
      isBusy={cancellation.isPending}
      onConfirm={cancellation.mutate}
    >
      <Notice variant="filled" icon={Undo2}>
        {t('bookings.cancel.feeStatement', {
          name,
          fee: formatMoney(booking.feeMinor, booking.currency),
        })}
      </Notice>
      <ReplacementPicker
        bookerId={booking.bookerId}
        value={replacement}
        onChange={setReplacement}
      />
    </ConfirmSheet>
  );
}
