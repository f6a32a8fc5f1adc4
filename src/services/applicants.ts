import type { ApplicationPage, CandidatePage } from '@/types/api';

import { apiClient } from './client';

export async function listApplications(jobId: string, cursor?: string): Promise<ApplicationPage> {
  const path = `/jobs/${jobId}/applications`;
  return (await apiClient.get<ApplicationPage>(path, { params: { cursor } })).data;
}

export async function declineApplication(applicationId: string): Promise<void> {
  await apiClient.post(`/applications/${applicationId}/decline`);
}

export async function listCandidates(jobId: string, cursor?: string): Promise<CandidatePage> {
  const path = `/jobs/${jobId}/candidates`;
  return (await apiClient.get<CandidatePage>(path, { params: { cursor } })).data;
}

export async function declineCandidate(jobId: string, userId: string): Promise<void> {
  await apiClient.post(`/jobs/${jobId}/candidates/${userId}/decline`);
}
