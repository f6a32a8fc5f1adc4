import { router } from 'expo-router';

import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { invalidateQueries } from '@/lib/queryClient';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/services/notifications';
import type { Notification } from '@/types/api';

import { getNotificationHref, type NotificationTarget } from '../notificationHref';

function invalidateNotificationQueries(): Promise<void> {
  return invalidateQueries(queryKeys.notifications, queryKeys.unreadCounts);
}

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({ queryKey: queryKeys.notifications, fetchPage: listNotifications });
}

export function useMarkAllNotificationsRead(): ApiMutation<void> {
  return useApiMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: invalidateNotificationQueries,
  });
}

export function useOpenNotification(): (target: NotificationTarget) => void {
  const markRead = useApiMutation({
    mutationFn: markNotificationRead,
    onSuccess: invalidateNotificationQueries,
    // Offline, the screen still opens and the notification stays unread.
    onError: () => true,
  });

  return (target) => {
    markRead.mutate(target.notificationId);
    router.navigate(getNotificationHref(target));
  };
}
