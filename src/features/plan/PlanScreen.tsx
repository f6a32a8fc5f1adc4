import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DetailScreen, Notice, QueryBoundary } from '@/components/ui';
import { clearResumeAction, useUpgradeStore } from '@/stores/upgradeStore';

import { PlanActions } from './components/PlanActions';
import { PlanComparison } from './components/PlanComparison';
import { PlanHeadline } from './components/PlanHeadline';
import { PriceCard } from './components/PriceCard';
import { useBillingService, usePlan } from './hooks/usePlan';

/** On a shorter screen the price comes first, so that it is visible with the purchase button. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

export function PlanScreen({ limitName }: { limitName?: string }): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const query = usePlan();
  const billingService = useBillingService();
  const isResumable = useUpgradeStore((state) => state.resumeAction !== null);
  const reachedLimit = query.data?.limits.find((limit) => limit.name === limitName);

  useEffect(() => clearResumeAction, []);

  function getFreePlanMessage(): string {
    if (!reachedLimit) return t('plan.freeMessage');
    const { name, freeLimit } = reachedLimit;
    const nextStep = billingService && isResumable ? 'resume' : 'alternative';
    return `${t(`plan.limits.${name}.reached`, { count: freeLimit })} ${t(`plan.limits.${name}.${nextStep}`)}`;
  }

  return (
    <DetailScreen
      title={t('plan.title')}
      navigationIcon={limitName ? 'close' : 'back'}
      tint="accent"
      footer={
        query.data &&
        billingService && (
          <PlanActions
            billingService={billingService}
            plan={query.data.plan}
            upgradeLabel={t(
              reachedLimit && isResumable
                ? `plan.limits.${reachedLimit.name}.upgrade`
                : 'plan.upgrade',
            )}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(status) => (
          <>
            <PlanHeadline plan={status.plan} freePlanMessage={getFreePlanMessage()} />
            {!isShortScreen && <PlanComparison limits={status.limits} />}
            {billingService || status.plan === 'pro' ? (
              <PriceCard status={status} />
            ) : (
              <Notice variant="filled">{t('plan.unavailable')}</Notice>
            )}
            {isShortScreen && <PlanComparison limits={status.limits} />}
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
