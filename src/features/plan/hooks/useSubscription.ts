import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import type { BillingService } from '@/lib/billing';
import { ApiError, isRetryableError } from '@/lib/errors';
import { invalidateQueries, queryClient } from '@/lib/queryClient';
import { submitReceipt } from '@/services/plan';
import { resumeAfterUpgrade } from '@/stores/upgradeStore';
import type { PlanStatus } from '@/types/api';

type SubscriptionIssue =
  | 'purchase_cancelled'
  | 'purchase_failed'
  | 'store_failed'
  | 'no_subscription'
  | 'receipt_unconfirmed';

interface Subscription {
  issue: SubscriptionIssue | null;
  purchase: ApiMutation<unknown>;
  restore: ApiMutation<unknown>;
  manage: ApiMutation<unknown>;
  confirmReceipt: ApiMutation<PlanStatus, string>;
}

/** The store call and the receipt check are separate writes, so a retried check never buys again. */
export function useSubscription(billingService: BillingService): Subscription {
  const { t } = useTranslation();
  const [issue, setIssue] = useState<SubscriptionIssue | null>(null);

  /** Returns whether the issue is shown. An `ApiError` here is the offline refusal. */
  function showStoreIssue(error: Error, storeIssue: SubscriptionIssue): boolean {
    if (error instanceof ApiError) return false;
    setIssue(storeIssue);
    return true;
  }

  const confirmReceipt = useApiMutation({
    mutationFn: submitReceipt,
    onSuccess: (status) => {
      const previousPlan = queryClient.getQueryData<PlanStatus>(queryKeys.plan)?.plan;
      queryClient.setQueryData(queryKeys.plan, status);
      void invalidateQueries(queryKeys.currentUser);
      if (status.plan === 'free') return setIssue('no_subscription');

      setIssue(null);
      if (previousPlan !== 'pro') showToast({ message: t('plan.upgraded') });
      resumeAfterUpgrade();
    },
    onError: (error) => {
      setIssue(isRetryableError(error) ? 'receipt_unconfirmed' : null);
      return isRetryableError(error);
    },
  });

  const purchase = useApiMutation({
    mutationFn: () => billingService.purchase('pro'),
    onSuccess: (result) =>
      result.status === 'purchased'
        ? confirmReceipt.mutate(result.receipt)
        : setIssue('purchase_cancelled'),
    onError: (error) => showStoreIssue(error, 'purchase_failed'),
  });

  const receiptHandlers = {
    onSuccess: (receipt: string | null) =>
      receipt ? confirmReceipt.mutate(receipt) : setIssue('no_subscription'),
    onError: (error: Error) => showStoreIssue(error, 'store_failed'),
  };
  const restore = useApiMutation({
    mutationFn: () => billingService.restore(),
    ...receiptHandlers,
  });
  const manage = useApiMutation({
    mutationFn: async () => {
      await billingService.manage();
      return (await billingService.getPlan()).receipt;
    },
    ...receiptHandlers,
  });

  return { issue, purchase, restore, manage, confirmReceipt };
}
