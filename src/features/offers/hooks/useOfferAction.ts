import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { invalidateJobQueries, queryClient } from '@/lib/queryClient';
import { runOfferAction } from '@/services/offers';
import type { Offer, OfferAction } from '@/types/api';

interface OfferActionCallbacks {
  onSuccess?: (offer: Offer) => void;
  /** Return true to suppress the error toast. */
  onError?: (error: Error, offerId: string) => boolean;
}

/** Returns a mutation that runs `action` on an offer id and caches the resulting offer. */
export function useOfferAction(
  action: OfferAction,
  { onSuccess, onError }: OfferActionCallbacks = {},
): ApiMutation<Offer, string> {
  return useApiMutation({
    mutationFn: (offerId) => runOfferAction(offerId, action),
    onSuccess: (offer) => {
      queryClient.setQueryData(queryKeys.offers.detail(offer.id), offer);
      void invalidateJobQueries();
      onSuccess?.(offer);
    },
    onError,
  });
}
