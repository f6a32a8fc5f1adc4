import type { MessagePage, Thread, ThreadPage, ThreadRequest } from '@/types/api';

import { apiClient } from './client';

const MESSAGE_PAGE_SIZE = 40;

export async function listThreads(cursor?: string): Promise<ThreadPage> {
  return (await apiClient.get<ThreadPage>('/threads', { params: { cursor } })).data;
}

export async function getOrCreateThread(request: ThreadRequest): Promise<Thread> {
  return (await apiClient.post<Thread>('/threads', request)).data;
}

export async function getThread(threadId: string): Promise<Thread> {
  return (await apiClient.get<Thread>(`/threads/${threadId}`)).data;
}

export async function listMessages(threadId: string, cursor: string | null): Promise<MessagePage> {
  const params = { cursor, limit: MESSAGE_PAGE_SIZE };
  return (await apiClient.get<MessagePage>(`/threads/${threadId}/messages`, { params })).data;
}

export async function markThreadRead(threadId: string, sequence: number): Promise<void> {
  await apiClient.post(`/threads/${threadId}/read`, { sequence });
}
