import type { Offer, OfferAction, OfferRequest } from '@/types/api';

import { apiClient } from './client';

export async function createOffer(jobId: string, request: OfferRequest): Promise<Offer> {
  return (await apiClient.post<Offer>(`/jobs/${jobId}/offers`, request)).data;
}

export async function getOffer(offerId: string): Promise<Offer> {
  return (await apiClient.get<Offer>(`/offers/${offerId}`)).data;
}

export async function runOfferAction(offerId: string, action: OfferAction): Promise<Offer> {
  return (await apiClient.post<Offer>(`/offers/${offerId}/${action}`)).data;
}
