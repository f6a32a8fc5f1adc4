import type { Venue, VenuePage, VenueRequest } from '@/types/api';

import { apiClient } from './client';

export async function listVenues(cursor?: string): Promise<VenuePage> {
  return (await apiClient.get<VenuePage>('/venues', { params: { cursor } })).data;
}

export async function getVenue(venueId: string): Promise<Venue> {
  return (await apiClient.get<Venue>(`/venues/${venueId}`)).data;
}

export async function createVenue(request: VenueRequest): Promise<Venue> {
  return (await apiClient.post<Venue>('/venues', request)).data;
}

export async function updateVenue(request: VenueRequest): Promise<Venue> {
  return (await apiClient.put<Venue>(`/venues/${request.id}`, request)).data;
}

export async function deleteVenue(venueId: string): Promise<void> {
  await apiClient.delete(`/venues/${venueId}`);
}
