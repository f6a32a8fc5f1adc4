import { queryKeys } from '@/constants/queryKeys';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { listFavorites } from '@/services/favorites';
import type { UserSummary } from '@/types/api';

export function useFavorites(): PagedQuery<UserSummary> {
  return usePagedQuery({ queryKey: queryKeys.favorites, fetchPage: listFavorites });
}
