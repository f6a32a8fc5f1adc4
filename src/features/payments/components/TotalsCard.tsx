import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '@/components/ui';
import type { CurrencyTotals, PaymentDirection } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { MonthlyChart } from './MonthlyChart';

interface TotalsCardProps {
  direction: PaymentDirection;
  year: number;
  totals: CurrencyTotals;
}

export function TotalsCard({ direction, year, totals }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { currency, releasedMinor, heldMinor, months } = totals;

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-start">
        <Column accessible gap="xxs" style={{ flexShrink: 1 }}>
          <Text variant="overline">{t(`payments.released.${direction}`, { year })}</Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(releasedMinor, currency)}
          </Text>
        </Column>
        {heldMinor > 0 && (
          <Column accessible gap="xxs" align="flex-end" style={{ marginLeft: 'auto' }}>
            <Text variant="overline">{t(`payments.held.${direction}`)}</Text>
            <Text variant="heading" color="success">
              {formatMoney(heldMinor, currency)}
            </Text>
          </Column>
        )}
      </Row>
      {months.some((total) => total.amountMinor > 0) && (
        <MonthlyChart months={months} currency={currency} />
      )}
    </Card>
  );
}
