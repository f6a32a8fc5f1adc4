import type { User } from '@/types/api';

import { apiClient } from './client';

export async function getCurrentUser(): Promise<User> {
  return (await apiClient.get<User>('/me')).data;
}

export async function logOut(token: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
