import type {
  Application,
  ApplicationRequest,
  CancelJobRequest,
  Job,
  JobRequest,
  JobSummaryPage,
  operations,
} from '@/types/api';

import { apiClient } from './client';

export type JobSearchParams = NonNullable<operations['searchJobs']['parameters']['query']>;

export async function searchJobs(params: JobSearchParams): Promise<JobSummaryPage> {
  return (await apiClient.get<JobSummaryPage>('/jobs', { params })).data;
}

export async function getJob(jobId: string): Promise<Job> {
  return (await apiClient.get<Job>(`/jobs/${jobId}`)).data;
}

export async function createJob(request: JobRequest): Promise<Job> {
  return (await apiClient.post<Job>('/jobs', request)).data;
}

export async function updateJob(request: JobRequest): Promise<Job> {
  return (await apiClient.put<Job>(`/jobs/${request.id}`, request)).data;
}

export async function cancelJob(jobId: string, request: CancelJobRequest): Promise<Job> {
  return (await apiClient.post<Job>(`/jobs/${jobId}/cancel`, request)).data;
}

export async function createApplication(
  jobId: string,
  request: ApplicationRequest,
): Promise<Application> {
  return (await apiClient.post<Application>(`/jobs/${jobId}/applications`, request)).data;
}

export async function withdrawApplication(applicationId: string): Promise<Application> {
  return (await apiClient.post<Application>(`/applications/${applicationId}/withdraw`)).data;
}
