import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { listCountries } from '@/services/geography';
import type { Country } from '@/types/api';

export function useCountries(): UseQueryResult<Country[]> {
  return useQuery({ queryKey: queryKeys.countries, queryFn: listCountries, staleTime: Infinity });
}
