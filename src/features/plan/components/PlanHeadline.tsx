import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useActiveRole } from '@/hooks/useActiveRole';
import type { Plan } from '@/types/api';

interface PlanHeadlineProps {
  plan: Plan;
  freePlanMessage: string;
}

export function PlanHeadline({ plan, freePlanMessage }: PlanHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const role = useActiveRole();
  const isPro = plan === 'pro';

  return (
    <Column style={{ paddingVertical: spacing.sm }}>
      <Text variant="overline" color="accent">
        {t('plan.productName')}
      </Text>
      <Text variant="display" role="heading">
        {t(isPro ? 'plan.proHeadline' : `plan.headline.${role}`)}
      </Text>
      <Text color="secondary">{isPro ? t('plan.proMessage') : freePlanMessage}</Text>
    </Column>
  );
}
