import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { getProfile } from '@/services/profiles';
import type { Profile } from '@/types/api';

export function useProfile(userId: string | undefined): UseQueryResult<Profile> {
  return useQuery({
    queryKey: queryKeys.profiles.detail(userId ?? ''),
    queryFn: userId ? () => getProfile(userId) : skipToken,
  });
}
