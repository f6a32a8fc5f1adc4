import type { UserSummaryPage } from '@/types/api';

import { apiClient } from './client';

export async function listFavorites(cursor?: string): Promise<UserSummaryPage> {
  return (await apiClient.get<UserSummaryPage>('/favorites', { params: { cursor } })).data;
}

export async function addFavorite(userId: string): Promise<void> {
  await apiClient.put(`/favorites/${userId}`);
}

export async function removeFavorite(userId: string): Promise<void> {
  await apiClient.delete(`/favorites/${userId}`);
}
