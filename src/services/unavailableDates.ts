import type { DateList } from '@/types/api';

import { apiClient } from './client';

export async function listUnavailableDates(): Promise<string[]> {
  return (await apiClient.get<DateList>('/me/unavailable-dates')).data.items;
}

export async function addUnavailableDate(date: string): Promise<void> {
  await apiClient.put(`/me/unavailable-dates/${date}`);
}

export async function removeUnavailableDate(date: string): Promise<void> {
  await apiClient.delete(`/me/unavailable-dates/${date}`);
}
