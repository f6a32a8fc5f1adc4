import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { getUnreadCounts } from '@/services/notifications';
import type { UnreadCounts } from '@/types/api';

export function useUnreadCounts(): UnreadCounts {
  const { data } = useQuery({ queryKey: queryKeys.unreadCounts, queryFn: getUnreadCounts });
  return data ?? { notificationCount: 0, messageCount: 0 };
}
