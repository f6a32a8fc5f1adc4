import type { PlanStatus } from '@/types/api';

import { apiClient } from './client';

export async function getPlan(): Promise<PlanStatus> {
  return (await apiClient.get<PlanStatus>('/me/plan')).data;
}

export async function submitReceipt(receipt: string): Promise<PlanStatus> {
  return (await apiClient.post<PlanStatus>('/me/plan/receipts', { receipt })).data;
}
