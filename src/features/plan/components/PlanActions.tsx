import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type LabeledAction } from '@/components/ui';
import type { BillingService } from '@/lib/billing';
import type { Plan } from '@/types/api';

import { useSubscription } from '../hooks/useSubscription';

interface PlanActionsProps {
  billingService: BillingService;
  plan: Plan;
  upgradeLabel: string;
}

const issueTones = {
  purchase_cancelled: 'neutral',
  no_subscription: 'neutral',
  receipt_unconfirmed: 'warning',
  purchase_failed: 'danger',
  store_failed: 'danger',
} as const;

export function PlanActions({
  billingService,
  plan,
  upgradeLabel,
}: PlanActionsProps): ReactElement {
  const { t } = useTranslation();
  const { issue, purchase, restore, manage, confirmReceipt } = useSubscription(billingService);
  const isBusy = [purchase, restore, manage, confirmReceipt].some(({ isPending }) => isPending);

  function getPrimaryAction(): LabeledAction {
    const receipt = confirmReceipt.variables;
    if (issue === 'receipt_unconfirmed' && receipt) {
      return { label: t('plan.confirmPurchase'), onPress: () => confirmReceipt.mutate(receipt) };
    }
    if (plan === 'pro') return { label: t('plan.manage'), onPress: manage.mutate };
    return { label: upgradeLabel, onPress: purchase.mutate };
  }

  return (
    <>
      {issue && !isBusy && (
        <Notice variant="filled" tone={issueTones[issue]}>
          {t(`plan.issues.${issue}`)}
        </Notice>
      )}
      <Button
        variant={plan === 'pro' ? 'secondary' : 'primary'}
        isBusy={isBusy}
        {...getPrimaryAction()}
      />
      {plan === 'free' && (
        <Button
          variant="ghost"
          label={t('plan.restore')}
          disabled={isBusy}
          onPress={restore.mutate}
        />
      )}
    </>
  );
}
