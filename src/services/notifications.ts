import type { NotificationPage, PushTokenRequest, UnreadCounts } from '@/types/api';

import { apiClient } from './client';

export async function listNotifications(cursor?: string): Promise<NotificationPage> {
  return (await apiClient.get<NotificationPage>('/notifications', { params: { cursor } })).data;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(): Promise<void> {
  await apiClient.post('/notifications/read');
}

export async function getUnreadCounts(): Promise<UnreadCounts> {
  return (await apiClient.get<UnreadCounts>('/me/unread-counts')).data;
}

export async function setPushToken(request: PushTokenRequest): Promise<void> {
  await apiClient.put('/me/push-token', request);
}
