import type { Profile } from '@/types/api';

import { apiClient } from './client';

export async function getProfile(userId: string): Promise<Profile> {
  return (await apiClient.get<Profile>(`/users/${userId}`)).data;
}
