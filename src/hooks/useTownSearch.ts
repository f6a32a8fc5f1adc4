import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';

import { queryKeys } from '@/constants/queryKeys';
import { searchTowns } from '@/services/geography';
import type { Town } from '@/types/api';
import { getDeviceCountry } from '@/utils/locale';

import { CurrentUserContext } from './useCurrentUser';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 200;

/** Towns of the user's country rank first, or of the device's country before sign-up. */
export function useTownSearch(searchText: string): UseQueryResult<Town[]> {
  const country = use(CurrentUserContext)?.country ?? getDeviceCountry();
  const query = useDebouncedValue(searchText, SEARCH_DELAY_MS);

  return useQuery({
    queryKey: queryKeys.towns.search(query, country),
    queryFn: () => searchTowns(query, country),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
