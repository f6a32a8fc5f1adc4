import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getDashboard } from '@/services/dashboard';
import type { Dashboard } from '@/types/api';

export function useDashboard(): UseQueryResult<Dashboard> {
  const query = useQuery({ queryKey: queryKeys.dashboard, queryFn: getDashboard });
  useRefetchOnFocus(query.refetch);
  return query;
}
