import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { getConfig } from '@/services/system';
import type { Config } from '@/types/api';

const CONFIG_STALE_TIME_MS = 5 * 60 * 1000;

/** Returns which capabilities have a provider, or undefined until that is known. */
export function useServerConfig(): Config | undefined {
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: getConfig,
    staleTime: CONFIG_STALE_TIME_MS,
  }).data;
}
