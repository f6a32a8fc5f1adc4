import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import type { ApiMutation } from '@/hooks/useApiMutation';
import { hasErrorCode } from '@/lib/errors';
import { invalidateJobQueries } from '@/lib/queryClient';
import type { Offer } from '@/types/api';
import { getFirstName } from '@/utils/text';

import { useOfferAction } from './useOfferAction';

/** `onSettled` runs after each attempt, whatever its outcome. */
export function usePayOffer(onSettled?: (offerId: string) => void): ApiMutation<Offer, string> {
  const { t } = useTranslation();

  return useOfferAction('pay', {
    onSuccess: (offer) => {
      if (offer.paymentStatus === 'held') {
        showToast({
          message: t('offers.booker.sent', { name: getFirstName(offer.performer.displayName) }),
        });
      }
      onSettled?.(offer.id);
    },
    onError: (error, offerId) => {
      // A declined payment is recorded on the offer, whose screen shows the reason.
      void invalidateJobQueries();
      onSettled?.(offerId);
      if (!hasErrorCode(error, 'payment_failed')) return false;
      showToast({ message: t('errors.codes.payment_failed'), tone: 'danger' });
      return true;
    },
  });
}
