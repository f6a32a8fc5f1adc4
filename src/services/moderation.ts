import type { ReportRequest, UserSummaryPage } from '@/types/api';

import { apiClient } from './client';

export async function listBlocks(cursor?: string): Promise<UserSummaryPage> {
  return (await apiClient.get<UserSummaryPage>('/blocks', { params: { cursor } })).data;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.post('/blocks', { userId });
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}

export async function createReport(request: ReportRequest): Promise<void> {
  await apiClient.post('/reports', request);
}
