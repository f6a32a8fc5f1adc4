import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup, Skeleton } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getErrorMessage } from '@/lib/errors';
import type { Payment, PaymentDirection } from '@/types/api';

import { usePaymentTotals } from '../hooks/usePayments';
import { needsPayoutAccount } from '../paymentStatus';
import { TotalsCard } from './TotalsCard';

interface PaymentsOverviewProps {
  direction: PaymentDirection;
  payments: Payment[];
}

export function PaymentsOverview({ direction, payments }: PaymentsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { payoutLastFour: lastFour } = useCurrentUser();
  const { data: totals, error, isPending, refetch } = usePaymentTotals();

  return (
    <>
      {isPending && <Skeleton height={220} radius={radii.card} />}
      {!totals && error && payments.length > 0 && (
        <Notice variant="filled" action={{ label: t('ui.retry'), onPress: refetch }}>
          {getErrorMessage(error)}
        </Notice>
      )}
      {totals?.[direction].map((currencyTotals) => (
        <TotalsCard
          key={currencyTotals.currency}
          direction={direction}
          year={totals.year}
          totals={currencyTotals}
        />
      ))}
      {payments.some(needsPayoutAccount) && (
        <Notice variant="filled">{t('payments.payoutAccount.required')}</Notice>
      )}
      {direction === 'earned' && (
        <RowGroup>
          <ListRow
            icon={Landmark}
            label={t('payments.payoutAccount.title')}
            value={
              lastFour
                ? t('payments.payoutAccount.lastFour', { lastFour })
                : t('payments.payoutAccount.missing')
            }
            onPress={() => router.navigate('/payments/payout-account')}
          />
        </RowGroup>
      )}
    </>
  );
}
