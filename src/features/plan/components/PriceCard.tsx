import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Notice, Row, Text } from '@/components/ui';
import type { PlanStatus } from '@/types/api';
import { formatLongDate, toLocalDate } from '@/utils/dates';

import { useStorePlan } from '../hooks/usePlan';

export function PriceCard({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  const storePlan = useStorePlan();
  const isPro = status.plan === 'pro';
  const paidUntil = isPro && status.expiresAt && formatLongDate(toLocalDate(status.expiresAt));

  return (
    <Card variant="highlighted">
      <Row>
        <Column gap="none" flex>
          <Text variant="bodyStrong">{t('plan.priceTitle')}</Text>
          <Text variant="caption">
            {paidUntil ? t('plan.proPeriod', { date: paidUntil }) : t('plan.priceCaption')}
          </Text>
        </Column>
        {isPro ? (
          <Badge tone="success" label={t('plan.active')} />
        ) : (
          <Text variant="heading">{storePlan.data?.displayPrice}</Text>
        )}
      </Row>
      {!isPro && storePlan.isError && (
        <Notice action={{ label: t('ui.retry'), onPress: storePlan.refetch }}>
          {t('plan.priceUnavailable')}
        </Notice>
      )}
    </Card>
  );
}
