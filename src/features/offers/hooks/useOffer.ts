import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useNow } from '@/hooks/useNow';
import { getOffer } from '@/services/offers';
import type { Offer } from '@/types/api';

export const COUNTDOWN_INTERVAL_MS = 5000;

/** Presents the offer as expired at its deadline, also offline and before the server's sweep. */
function applyExpiry(offer: Offer, now: Date): Offer {
  const isOverdue = offer.status === 'pending' && now >= new Date(offer.expiresAt);
  return isOverdue ? { ...offer, status: 'expired', allowedActions: [] } : offer;
}

function useOfferQuery(offerId: string): UseQueryResult<Offer> {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  return useQuery({
    queryKey: queryKeys.offers.detail(offerId),
    queryFn: () => getOffer(offerId),
    select: (offer) => applyExpiry(offer, now),
    placeholderData: keepPreviousData,
  });
}

/** Queries an offer. For the booker of an offer queue, it follows the queue to its latest offer. */
export function useOffer(offerId: string): UseQueryResult<Offer> {
  const requestedQuery = useOfferQuery(offerId);
  const latestOfferId = requestedQuery.data?.queue?.findLast((entry) => entry.offerId)?.offerId;
  const latestQuery = useOfferQuery(latestOfferId ?? offerId);
  return latestQuery.data ? latestQuery : requestedQuery;
}
