import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';

import { Receipt } from './components/Receipt';
import { usePayment } from './hooks/usePayments';

export function ReceiptScreen({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePayment(paymentId);

  return (
    <QueryScreen title={t('payments.receipt.title')} query={query}>
      {(payment) => <Receipt payment={payment} />}
    </QueryScreen>
  );
}
