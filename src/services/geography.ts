import type { Country, CountryList, Town, TownList } from '@/types/api';
import type { Coordinates } from '@/utils/distance';

import { apiClient } from './client';

export async function searchTowns(query: string, country?: string): Promise<Town[]> {
  return (await apiClient.get<TownList>('/towns', { params: { query, country } })).data.items;
}

export async function getNearestTown(position: Coordinates): Promise<Town> {
  return (await apiClient.get<Town>('/towns/nearest', { params: position })).data;
}

export async function listCountries(): Promise<Country[]> {
  return (await apiClient.get<CountryList>('/countries')).data.items;
}
