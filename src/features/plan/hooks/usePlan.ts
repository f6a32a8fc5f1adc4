import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useServerConfig } from '@/hooks/useServerConfig';
import type { BillingService, StorePlan } from '@/lib/billing';
import { useDependencies } from '@/lib/dependencies';
import { getPlan } from '@/services/plan';
import type { PlanStatus } from '@/types/api';

export function usePlan(): UseQueryResult<PlanStatus> {
  return useQuery({ queryKey: queryKeys.plan, queryFn: getPlan });
}

/** Returns undefined unless the app can sell a plan and the server can verify its receipt. */
export function useBillingService(): BillingService | undefined {
  const { billingService } = useDependencies();
  return useServerConfig()?.billing === false ? undefined : billingService;
}

export function useStorePlan(): UseQueryResult<StorePlan> {
  const billingService = useBillingService();
  return useQuery({
    queryKey: queryKeys.device.storePlan,
    queryFn: billingService ? () => billingService.getPlan() : skipToken,
  });
}
