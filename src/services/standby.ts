import type { StandbyRequest, User } from '@/types/api';

import { apiClient } from './client';

export async function startStandby(request: StandbyRequest): Promise<User> {
  return (await apiClient.put<User>('/me/standby', request)).data;
}

export async function stopStandby(): Promise<User> {
  return (await apiClient.delete<User>('/me/standby')).data;
}
