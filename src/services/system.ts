import type { Config } from '@/types/api';

import { apiClient } from './client';

export async function getConfig(): Promise<Config> {
  return (await apiClient.get<Config>('/config')).data;
}

export function isServerReachable(): Promise<boolean> {
  return apiClient.get('/healthz').then(
    () => true,
    () => false,
  );
}
