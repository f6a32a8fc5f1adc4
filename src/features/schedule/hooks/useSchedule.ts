import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { listSchedule, listScheduleMonth } from '@/services/schedule';
import type { ScheduleItem } from '@/types/api';
import { toLocalMonth } from '@/utils/dates';

export function useScheduleList(): PagedQuery<ScheduleItem> {
  return usePagedQuery({ queryKey: queryKeys.schedule.list, fetchPage: listSchedule });
}

/** `month` is `YYYY-MM`. */
export function useScheduleMonth(month: string): UseQueryResult<ScheduleItem[]> {
  return useQuery({
    queryKey: queryKeys.schedule.month(month),
    queryFn: () => listScheduleMonth(month),
  });
}

export function useCurrentMonth(): string {
  return toLocalMonth(useNow());
}
