import type { Dashboard } from '@/types/api';

import { apiClient } from './client';

export async function getDashboard(): Promise<Dashboard> {
  return (await apiClient.get<Dashboard>('/dashboard')).data;
}
