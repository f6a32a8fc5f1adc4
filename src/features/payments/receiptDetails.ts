import { t } from '@/lib/i18n';
import type { Payment } from '@/types/api';
import { formatLongDate, toLocalDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { getPaymentBadge } from './paymentStatus';

interface ReceiptDetail {
  label: string;
  value: string | undefined;
}

/** Returns the lines of a receipt that have a value for `payment`. */
export function listReceiptDetails(payment: Payment): ReceiptDetail[] {
  const { settledAt, settlementType = 'release' } = payment;
  const details = [
    { label: t('payments.receipt.job'), value: payment.jobTitle },
    { label: t('payments.receipt.venue'), value: payment.venueName },
    { label: t('payments.receipt.jobDate'), value: formatLongDate(payment.jobDate) },
    { label: t('payments.receipt.payer'), value: payment.payerName },
    { label: t('payments.receipt.payee'), value: payment.payeeName },
    {
      label: t('payments.receipt.createdAt'),
      value: formatLongDate(toLocalDate(payment.createdAt)),
    },
    {
      label: t(`payments.receipt.settledAt.${settlementType}`),
      value: settledAt && formatLongDate(toLocalDate(settledAt)),
    },
    { label: t('payments.receipt.reference'), value: payment.providerRef },
  ];
  return details.filter(({ value }) => value);
}

export function formatReceiptText(payment: Payment): string {
  const heading = t('payments.receipt.shareHeading', {
    amount: formatMoney(payment.amountMinor, payment.currency),
    status: getPaymentBadge(payment).label,
  });
  const lines = listReceiptDetails(payment).map(({ label, value }) => `${label}: ${value}`);
  return [heading, ...lines].join('\n');
}
